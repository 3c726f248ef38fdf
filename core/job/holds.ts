import { type JobProgress, openFlags } from "./progress";

/** All that can hold a job's pay. Each arises once at most, and none after the work is finished. */
export const HOLDS = ["arrival_far", "completion_far", "too_fast", "late_work"] as const;
export type Hold = (typeof HOLDS)[number];

export const holdsOf = (job: Pick<JobProgress, "flagDetails" | "lateCompletedAt">): Hold[] => [
  ...openFlags(job).map(({ name }) => name),
  ...(job.lateCompletedAt ? (["late_work"] as const) : []),
];
