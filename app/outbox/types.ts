import type { ErrorBody } from "core/api/common";
import type { DutyEnd } from "core/api/duty";
import type { Job } from "core/api/job";
import type { Partner } from "core/api/partner";
import type { Request } from "core/api/request";
import type { Fix, JobEvent, PhotoStep, Refusal, Stamp, Step } from "core/job/events";
import type { Flag } from "core/job/flags";
import type { Instant } from "core/time";

export type SqlValue = string | number | null | Uint8Array;

/**
 * One connection to one account's file. The outbox passes all access through one queue. A call that
 * gets no answer rejects with an error named `TimeoutError`, and may have taken effect all the same.
 */
export interface Database {
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** The phone's own clock, which may be wrong and may jump. */
export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}

export interface Reply {
  status: number;
  /** Parsed if it is JSON. */
  body: unknown;
  /** In lower case. Ours always include `server-time`. */
  headers: Record<string, string | undefined>;
}

/** Bound to one token. Resolves to null when no reply came. */
export type Transport = (call: Request & { timeoutMs: number }) => Promise<Reply | null>;

export type Result<Body> =
  | { kind: "ok"; body: Body }
  /** No reply of ours, and `/health` fails too. */
  | { kind: "offline" }
  /** No reply of ours although `/health` answers, or our own 500. */
  | { kind: "failed"; error: ErrorBody | null }
  /** 429 or 503, or the app was suspended meanwhile. */
  | { kind: "busy"; error: ErrorBody | null; waitMs?: number }
  /** 401 or 403. */
  | { kind: "shut_out"; status: 401 | 403; error: ErrorBody }
  /** Any other 4xx of ours. */
  | { kind: "refused"; status: number; error: ErrorBody };

/** The way to the server for one token. The outbox and every other call share it. */
export interface Link {
  call<Body>(call: Request<Body>): Promise<Result<Body>>;
  isOnline(): boolean;
  /** Server minus phone, and the phone's time, at the last reply. Null before the first. */
  lastReply(): { offsetMs: number; phoneMs: number } | null;
  /** The id that the link was given, or else the first that it heard. */
  serverId(): string | null;
  /** Whether another server now answers at the address. The link then counts as offline. */
  isOtherServer(): boolean;
  /** It changes when the server is restored from a backup. Null before the first reply. */
  generation(): string | null;
  /** Asks `/health` now, as when the system says that the network has changed. */
  probe(): void;
  /** Hears of each change of `isOnline`, `isOtherServer` and `generation`. */
  subscribe(listener: () => void): () => void;
  close(): void;
}

export interface LinkPorts {
  transport: Transport;
  clock: Clock;
  /** The server that the account signed in to. */
  serverId?: string | null;
  onShutOut(status: 401 | 403, error: ErrorBody): void;
}

export interface OutboxPorts {
  database: Database;
  link: Link;
  clock: Clock;
  newId(): string;
  /** Where the duty flag is kept: this account's entry in async-storage. */
  dutyFlag: { read(): Promise<string | null>; write(value: string): Promise<void> };
}

export interface WaitingEvent {
  event: JobEvent;
  state: "waiting" | "sending" | "retry";
}

/** A job that has not changed keeps its identity from one state to the next. */
export interface JobView {
  /**
   * The last snapshot with the waiting events replayed on top. `pay` is always the server's, and a
   * photo's `fileUrl` is empty until it is sent.
   */
  job: Job;
  /** Oldest first. */
  waiting: WaitingEvent[];
  /** Set while the job shows Retry. `permanent` means that the server refused the event's form. */
  stuck: { eventId: string; permanent: boolean; error: ErrorBody | null } | null;
}

export interface OutboxState {
  jobs: JobView[];
  /** False until the first list of jobs has ever come, so that an empty Today is known to be empty. */
  loaded: boolean;
  /** Whether the last refresh failed for a reason other than being offline. */
  refreshFailed: boolean;
  unsent: { jobs: number; photos: number; steps: number };
  /** Whether a duty change, a ping or a message's read mark waits. */
  unsentOther: boolean;
  /** When the current duty began, by the server's clock. Null off duty. */
  dutyStartAt: Instant | null;
  /** The changes of duty that wait to be sent, oldest first. */
  dutyChanges: ({ onDuty: boolean } & Stamp)[];
  /** Why location is collected right now. It changes by itself when 12 hours are up. */
  tracking: "duty" | "job" | null;
  /** What ended by itself after 12 hours, until the partner dismisses the news. */
  timedOut: "duty" | "job" | null;
  /** What ended a duty that this phone did not end, until the partner dismisses the news. */
  dutyEndedBy: DutyEnd | null;
  /** The last ping recorded, and the last that the server took. */
  lastPingAt: Instant | null;
  lastSentPingAt: Instant | null;
  /** The latest good fix of unbroken tracking, dated by the phone's clock. */
  lastFix: Fix | null;
  /** How many jobs wait for this phone's next good fix. */
  awaitingGps: number;
  /** The finished cars whose place a fix has confirmed, until dismissed or the next duty. */
  confirmed: { cars: number; paise: number } | null;
  /** The last reply of each read that screens show offline. `readAt` is on the server's clock. */
  kept: Record<string, { value: unknown; readAt: Instant } | undefined>;
  /** The messages last read on this phone, and those of them that the server has yet to hear of. */
  readMessageIds: string[];
  unsentReads: string[];
}

/**
 * A step, a photo or going on duty rejects, and changes nothing, if the phone cannot store it. All
 * else goes on with a full disk.
 */
export interface Outbox {
  getState(): OutboxState;
  subscribe(listener: () => void): () => void;
  /** The server's time, as well as the phone knows it. */
  now(): number;
  /** The present moment, as an event would be dated. */
  stamp(): Stamp;

  /**
   * Resolves once committed: to null, or to why the rules refuse it. A step whose form the server
   * would refuse, such as too long a note, rejects with `InvalidStepError`.
   */
  record(assignmentId: string, step: Step): Promise<Refusal | null>;
  /** `replaces` names a stuck photo, whose place in the queue this one takes. */
  recordPhoto(
    assignmentId: string,
    step: PhotoStep,
    jpeg: Uint8Array,
    replaces?: string,
  ): Promise<Refusal | null>;
  /** The flags that the step would raise if it were recorded now. */
  flagsIfRecorded(assignmentId: string, step: Step): Flag[];
  /** The fix that would let a step of this job await GPS now, if there is one. */
  lastFixFor(assignmentId: string): Fix | null;
  /** Null once the bytes have left the phone, when the photo's `fileUrl` serves. */
  photoBytes(photoId: string): Promise<Uint8Array | null>;
  retry(assignmentId: string): Promise<void>;

  setDuty(onDuty: boolean): Promise<void>;
  /** Call it with every fix. While location may be collected, it makes pings and confirms places. */
  offerFix(fix: Fix): Promise<void>;
  /** Call it on seeing that location is switched off or refused. */
  locationLost(): Promise<void>;
  /** Dismisses `timedOut` and `dutyEndedBy`. */
  dismissTimedOut(): Promise<void>;
  dismissConfirmed(): Promise<void>;

  /** Stores a reply under `kept`. It was read at `phoneMs`, by default now. */
  keep(key: string, value: unknown, phoneMs?: number): Promise<void>;
  markRead(messageId: string): Promise<void>;

  /** Takes in a snapshot that came another way, such as the reply to Accept. */
  absorb(job: Job): Promise<void>;
  /** Takes in the duty state from a `GET /me`. */
  absorbPartner(partner: Partner): Promise<void>;
  /** Reads the jobs that have changed. Resolves to whether that worked. */
  refresh(): Promise<boolean>;
  /**
   * Nothing is sent, and no location collected, until this is called with true: the account is
   * approved. False also ends duty.
   */
  setAllowed(allowed: boolean): void;
  /** Sends all that can go now, waiting on no timer. Resolves to whether nothing is left. */
  drain(): Promise<boolean>;
  /**
   * For a sign-out: erases all but the work that a restored server would need again. Gives the
   * server's time at which that may go too, or null if there is none.
   */
  keepOnlyWork(): number | null;
  close(): Promise<void>;
}
