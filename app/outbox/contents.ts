import type { Job } from "core/api/job";
import type { JobEvent, Stamp } from "core/job/events";
import type { PingInput } from "core/schemas/duty";
import type { Instant } from "core/time";
import type { JobView, Link } from "./types";

/** All that the phone holds of one assignment. */
export interface Lane {
  snapshot: Job;
  /** In the order in which they are sent. */
  waiting: JobEvent[];
  stuck: JobView["stuck"];
  /** The photos whose bytes are on the phone, sent or not. */
  photoIds: string[];
}

export type DutyChange = { id: string; onDuty: boolean } & Stamp;
export type Ping = PingInput;
export type DutyItem = DutyChange | Ping;

export const isDutyChange = (item: DutyItem): item is DutyChange => "onDuty" in item;

export interface Memo {
  lastReply: ReturnType<Link["lastReply"]>;
  /** What to pass to `GET /jobs`. Null until the first list has come. */
  since: string | null;
  /** The server's time when it last confirmed a duty change. Older news of duty is ignored. */
  dutyConfirmedMs: number;
  /** The partner has been told of whatever timed out up to this time. */
  timeoutsSeenMs: number;
  lastPingAt: Instant | null;
  lastSentPingAt: Instant | null;
}

/** The file, less the photos' bytes. A change makes a new value and shares what it left alone. */
export interface Contents {
  lanes: ReadonlyMap<string, Lane>;
  dutyLane: DutyItem[];
  memo: Memo;
}

export const EMPTY_MEMO: Memo = {
  lastReply: null,
  since: null,
  dutyConfirmedMs: 0,
  timeoutsSeenMs: 0,
  lastPingAt: null,
  lastSentPingAt: null,
};

export function withLane(contents: Contents, lane: Lane): Contents {
  const { assignmentId } = lane.snapshot;
  if (contents.lanes.get(assignmentId) === lane) return contents;
  return { ...contents, lanes: new Map(contents.lanes).set(assignmentId, lane) };
}

export const withMemo = (contents: Contents, memo: Partial<Memo>): Contents => ({
  ...contents,
  memo: { ...contents.memo, ...memo },
});

/** A job is stuck only for as long as the event that failed still waits. */
export function withWaiting(lane: Lane, waiting: JobEvent[]): Lane {
  const isStillStuck = waiting.some(({ id }) => id === lane.stuck?.eventId);
  return { ...lane, waiting, stuck: isStillStuck ? lane.stuck : null };
}

export function withStuck(contents: Contents, assignmentId: string, stuck: Lane["stuck"]) {
  const lane = contents.lanes.get(assignmentId);
  return lane ? withLane(contents, withWaiting({ ...lane, stuck }, lane.waiting)) : contents;
}
