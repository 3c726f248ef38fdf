import type { Job } from "core/api/job";
import { dutyWindow, jobWindow, TRACKING_MAX_MS, type TrackingWindow } from "core/duty";
import { isUnfinished } from "core/job/progress";
import { toInstant } from "core/time";

export interface TrackingPeriod extends TrackingWindow {
  reason: "duty" | "job";
  bookingId?: string;
}

/** The duty and the active jobs that only the 12-hour limit can end. Duty comes first. */
export function openPeriods(dutyStartMs: number | null, jobs: Job[]): TrackingPeriod[] {
  const periods = jobs.flatMap((job): TrackingPeriod[] => {
    const window = isUnfinished(job) && !job.cannotDoAt && jobWindow(job);
    return window ? [{ ...window, reason: "job", bookingId: job.id }] : [];
  });
  periods.sort((a, b) => b.from - a.from);
  if (dutyStartMs === null) return periods;
  const window = dutyWindow({ startAt: toInstant(dutyStartMs), endAt: null });
  return [{ ...window, reason: "duty" }, ...periods];
}

export const isRunning = (period: TrackingPeriod, nowMs: number): boolean => nowMs < period.to;

export const hasTimedOut = (startMs: number, nowMs: number): boolean =>
  nowMs >= startMs + TRACKING_MAX_MS;
