import { type JobProgress, openFlags } from "./progress";

export type Pay = "none" | "under_review" | "credited";

export const earnsCredit = (job: JobProgress): boolean =>
  job.status === "completed" && openFlags(job).length === 0;

/** Finished work, which staff may clear or deduct from: completed, or completed too late. */
export const isFinishedWork = (job: Pick<JobProgress, "status" | "lateCompletedAt">): boolean =>
  job.status === "completed" || job.lateCompletedAt !== null;

export const payOf = (job: JobProgress, credited: boolean): Pay =>
  credited ? "credited" : isFinishedWork(job) ? "under_review" : "none";

/** Whether the job belongs on the staff's Flags list. An ended job that was never finished does not. */
export const needsReview = (job: JobProgress, credited: boolean): boolean =>
  payOf(job, credited) === "under_review" || (!job.endedReason && openFlags(job).length > 0);
