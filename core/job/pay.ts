import { DAY_MS, type Instant } from "../time";
import { awaitsGps } from "./gps";
import { holdsOf } from "./holds";
import { type JobProgress, openFlags } from "./progress";
import { DEDUCTION_DAYS } from "./thresholds";

export type Pay = "none" | "awaiting_gps" | "under_review" | "credited";

export const isUndecided = (pay: Pay): boolean => pay === "under_review" || pay === "awaiting_gps";

export const earnsCredit = (job: JobProgress): boolean =>
  job.status === "completed" && holdsOf(job).length === 0 && !awaitsGps(job);

/** Finished work, which staff may clear or deduct from: completed, or completed too late. */
export const isFinishedWork = (job: Pick<JobProgress, "status" | "lateCompletedAt">): boolean =>
  job.status === "completed" || job.lateCompletedAt !== null;

export function payOf(job: JobProgress, credited: boolean): Pay {
  if (credited) return "credited";
  if (!isFinishedWork(job)) return "none";
  return awaitsGps(job) && holdsOf(job).length === 0 ? "awaiting_gps" : "under_review";
}

/** Whether a job that was credited at this time can still have a deduction. */
export const isStillDeductible = (creditedAt: Instant, nowMs: number): boolean =>
  nowMs <= Date.parse(creditedAt) + DEDUCTION_DAYS * DAY_MS;

/** Whether the job belongs on the staff's Flags list. An ended job that was never finished does not. */
export const needsReview = (job: JobProgress, credited: boolean): boolean =>
  payOf(job, credited) === "under_review" || (!job.endedReason && openFlags(job).length > 0);
