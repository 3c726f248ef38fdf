import { type JobProgress, openFlags } from "./progress";

/** All that can hold a job's pay for staff. Each arises once at most. */
export const HOLDS = [
  "arrival_far",
  "completion_far",
  "too_fast",
  "late_work",
  "restored",
] as const;
export type Hold = (typeof HOLDS)[number];

export const holdsOf = (
  job: Pick<JobProgress, "flagDetails" | "lateCompletedAt" | "restored">,
): Hold[] => [
  ...openFlags(job).map(({ name }) => name),
  ...(job.lateCompletedAt ? (["late_work"] as const) : []),
  ...(job.restored ? (["restored"] as const) : []),
];
