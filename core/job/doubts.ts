import { dateOf, type LocalDate, SECOND_MS } from "../time";
import type { Phase } from "./events";
import { finishedAt, type JobProgress, photosOf } from "./progress";
import { MIN_JOB_MS } from "./thresholds";

// Proof that is doubtful although it is paid. It holds no pay, and raises a notice to staff.

type Times = "startedAt" | "completedAt" | "lateCompletedAt";

export type JobDoubt = "dark_before" | "dark_after" | "reused" | "early";

/** A phase is judged once it is over, since a dark photo may still be retaken. */
export function doubtsOf(job: Pick<JobProgress, "photos" | Times>, date: LocalDate): JobDoubt[] {
  const finished = finishedAt(job);
  function isAllDark(phase: Phase) {
    const photos = photosOf(job, phase);
    return photos.length > 0 && photos.every(({ doubt }) => doubt === "dark");
  }
  const doubts: JobDoubt[] = [];
  if (job.startedAt && isAllDark("before")) doubts.push("dark_before");
  if (finished && isAllDark("after")) doubts.push("dark_after");
  if (job.photos.some(({ doubt }) => doubt === "reused")) doubts.push("reused");
  if (finished && dateOf(Date.parse(finished)) < date) doubts.push("early");
  return doubts;
}

export interface WorkRate {
  cars: number;
  /** Time in which any of the cars was being worked on, shared among them. */
  secondsPerCar: number;
  overlaps: boolean;
}

/** Of the finished ones among a partner's jobs at one place, or null if there are none. */
export function workRateOf(jobs: Pick<JobProgress, Times>[]): WorkRate | null {
  const spans = jobs
    .map((job) => ({
      from: Date.parse(job.startedAt ?? ""),
      to: Date.parse(finishedAt(job) ?? ""),
    }))
    .filter(({ from, to }) => from <= to)
    .sort((a, b) => a.from - b.from);
  if (spans.length === 0) return null;
  let [workedMs, busyUntil, overlaps] = [0, -Infinity, false];
  for (const { from, to } of spans) {
    overlaps ||= from < busyUntil;
    workedMs += Math.max(0, to - Math.max(from, busyUntil));
    busyUntil = Math.max(busyUntil, to);
  }
  const secondsPerCar = Math.floor(workedMs / spans.length / SECOND_MS);
  return { cars: spans.length, secondsPerCar, overlaps };
}

export const isRushed = ({ overlaps, secondsPerCar }: WorkRate): boolean =>
  overlaps && secondsPerCar * SECOND_MS < MIN_JOB_MS;
