import { correctedMs } from "./job/clock";
import type { Stamp } from "./job/events";
import type { JobProgress } from "./job/progress";
import { HOUR_MS, type Instant, SECOND_MS, toInstant } from "./time";

export const PING_INTERVAL_MS = 60 * SECOND_MS;
/** Duty ends by itself after this long, and so does the tracking of an unfinished job. */
export const TRACKING_MAX_MS = 12 * HOUR_MS;
export const DEFAULT_PING_RETENTION_DAYS = 365;

/** A stretch of time in which location may be collected, both ends included. */
export interface TrackingWindow {
  from: number;
  to: number;
}

function windowFrom(start: Instant, ends: (Instant | null)[]): TrackingWindow {
  const from = Date.parse(start);
  const endsMs = ends.flatMap((end) => (end ? [Date.parse(end)] : []));
  return { from, to: Math.min(from + TRACKING_MAX_MS, ...endsMs) };
}

export interface DutySpan {
  startAt: Instant;
  endAt: Instant | null;
}

export const dutyWindow = (duty: DutySpan): TrackingWindow =>
  windowFrom(duty.startAt, [duty.endAt]);

/** Null until the partner has arrived. */
export const jobWindow = (
  job: Pick<JobProgress, "arrivedAt" | "completedAt" | "endedAt" | "cannotDoAt">,
): TrackingWindow | null =>
  job.arrivedAt ? windowFrom(job.arrivedAt, [job.completedAt, job.endedAt, job.cannotDoAt]) : null;

export const covers = (window: TrackingWindow | null, ms: number): boolean =>
  window !== null && window.from <= ms && ms <= window.to;

/** The duty as it stands at `nowMs`: ended, if its 12 hours are up. */
export function asOf<Span extends DutySpan>(span: Span, nowMs: number): Span {
  const { to } = dutyWindow(span);
  return span.endAt || to > nowMs ? span : { ...span, endAt: toInstant(to) };
}

/** A record of duty, newest first, with changes that the server has yet to receive. */
export function withChanges(
  record: DutySpan[],
  changes: ({ onDuty: boolean } & Stamp)[],
  nowMs: number,
): DutySpan[] {
  const changed = changes.reduce((spans, change) => {
    const atMs = correctedMs(change, { receivedMs: nowMs });
    const at = toInstant(atMs);
    const current = spans.map((span) => asOf(span, atMs));
    if (!change.onDuty) return current.map((span) => ({ ...span, endAt: span.endAt ?? at }));
    const isKnown = current.some(({ endAt }) => !endAt || endAt > at);
    return isKnown ? current : [{ startAt: at, endAt: null }, ...current];
  }, record);
  return changed.map((span) => asOf(span, nowMs));
}
