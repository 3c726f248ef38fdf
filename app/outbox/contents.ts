import type { DutyEnd } from "core/api/duty";
import type { Job } from "core/api/job";
import type { JobEvent, Stamp } from "core/job/events";
import type { Trail } from "core/job/trail";
import type { PingInput } from "core/schemas/duty";
import type { Instant } from "core/time";
import type { JobView, Link, OutboxState } from "./types";

/** All that the phone holds of one assignment. */
export interface Lane {
  snapshot: Job;
  /** In the order in which they are sent. */
  waiting: JobEvent[];
  /** What the server has acknowledged, kept for some days in case it is restored from a backup. */
  sent: JobEvent[];
  stuck: JobView["stuck"];
  /** The photos whose bytes are on the phone, sent or not. */
  photoIds: string[];
  /** Whether the snapshot is from before a restore, so that the server may not know the job. */
  predatesRestore?: boolean;
}

export type DutyChange = { id: string; onDuty: boolean } & Stamp;
export type Ping = PingInput;
export type DutyItem = DutyChange | Ping;

export const isDutyChange = (item: DutyItem): item is DutyChange => "onDuty" in item;

/** The single values in the file. */
export interface Meta {
  lastReply: ReturnType<Link["lastReply"]>;
  /** The server's generation, which the snapshots, `since` and `dutyRev` belong to. */
  generation: string | null;
  /** What to pass to `GET /jobs`. Null until a whole list has come. */
  since: string | null;
  /** Of the newest state of duty that the server gave. */
  dutyRev: number;
  /** The `dutyRev` at which the duty record was last read. */
  dutyRecordRev: number;
  lastSentDutyChange: DutyChange | null;
  dutyEndedBy: DutyEnd | null;
  /** The partner has been told of whatever timed out up to this time. */
  timeoutsSeenMs: number;
  /** On the phone's clock. */
  nextPingMs: number | null;
  lastPingAt: Instant | null;
  lastSentPingAt: Instant | null;
  trail: Trail;
  confirmed: OutboxState["confirmed"];
  readMessageIds: string[];
  unsentReads: string[];
}

/** The file, less the photos' bytes. A change makes a new value and shares what it left alone. */
export interface Contents {
  lanes: ReadonlyMap<string, Lane>;
  dutyLane: DutyItem[];
  kept: OutboxState["kept"];
  meta: Meta;
}

export const EMPTY_META: Meta = {
  lastReply: null,
  generation: null,
  since: null,
  dutyRev: 0,
  dutyRecordRev: 0,
  lastSentDutyChange: null,
  dutyEndedBy: null,
  timeoutsSeenMs: 0,
  nextPingMs: null,
  lastPingAt: null,
  lastSentPingAt: null,
  trail: {},
  confirmed: null,
  readMessageIds: [],
  unsentReads: [],
};

export const lanesOf = (contents: Contents): Lane[] => [...contents.lanes.values()];

export function withLane(contents: Contents, lane: Lane): Contents {
  const { assignmentId } = lane.snapshot;
  if (contents.lanes.get(assignmentId) === lane) return contents;
  return { ...contents, lanes: new Map(contents.lanes).set(assignmentId, lane) };
}

export const withMeta = (contents: Contents, meta: Partial<Meta>): Contents => ({
  ...contents,
  meta: { ...contents.meta, ...meta },
});

/** A job is stuck only for as long as the event that failed still waits. */
export function withWaiting(lane: Lane, waiting: JobEvent[]): Lane {
  const { stuck } = lane;
  const isStillStuck = stuck && waiting.some(({ id }) => id === stuck.eventId);
  return { ...lane, waiting, stuck: isStillStuck ? stuck : null };
}

export function withStuck(contents: Contents, assignmentId: string, stuck: Lane["stuck"]) {
  const lane = contents.lanes.get(assignmentId);
  return lane ? withLane(contents, withWaiting({ ...lane, stuck }, lane.waiting)) : contents;
}
