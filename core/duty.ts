import type { JobProgress } from "./job/progress";
import { HOUR_MS, type Instant, SECOND_MS } from "./time";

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

export const dutyWindow = (duty: { startAt: Instant; endAt: Instant | null }): TrackingWindow =>
  windowFrom(duty.startAt, [duty.endAt]);

/** Null until the partner has arrived. */
export const jobWindow = (
  job: Pick<JobProgress, "arrivedAt" | "completedAt" | "endedAt" | "cannotDoAt">,
): TrackingWindow | null =>
  job.arrivedAt ? windowFrom(job.arrivedAt, [job.completedAt, job.endedAt, job.cannotDoAt]) : null;

export const covers = (window: TrackingWindow | null, ms: number): boolean =>
  window !== null && window.from <= ms && ms <= window.to;
