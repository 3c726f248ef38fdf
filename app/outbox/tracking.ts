import type { Job } from "core/api/job";
import { dutyWindow, jobWindow, TRACKING_MAX_MS, type TrackingWindow } from "core/duty";
import { isUnfinished } from "core/job/progress";
import { toInstant } from "core/time";

export interface Watch extends TrackingWindow {
  reason: "duty" | "job";
  bookingId?: string;
}

/** The duty and the active jobs that only the 12-hour limit can end. Duty comes first. */
export function openWatches(dutyStartMs: number | null, jobs: Job[]): Watch[] {
  const watches = jobs.flatMap((job): Watch[] => {
    const window = isUnfinished(job) && !job.cannotDoAt && jobWindow(job);
    return window ? [{ ...window, reason: "job", bookingId: job.id }] : [];
  });
  watches.sort((a, b) => b.from - a.from);
  if (dutyStartMs === null) return watches;
  const window = dutyWindow({ startAt: toInstant(dutyStartMs), endAt: null });
  return [{ ...window, reason: "duty" }, ...watches];
}

export const isRunning = (watch: Watch, nowMs: number): boolean => nowMs < watch.to;

export const hasTimedOut = (startMs: number, nowMs: number): boolean =>
  nowMs >= startMs + TRACKING_MAX_MS;
