import type { Job } from "core/api/job";
import { groupBy } from "core/groupBy";
import { awaitsGps } from "core/job/gps";
import { isFinishedWork } from "core/job/pay";
import { finishedAt, isUnfinished } from "core/job/progress";
import { isToDo, underWay } from "core/route/visits";
import { addDays, bySlot, dateOf, type Instant } from "core/time";
import type { JobView } from "outbox/types";

export const PARTS = ["today", "unfinished", "earlier", "tomorrow", "later"] as const;
export type Part = (typeof PARTS)[number];

/** The jobs at one place on one date. It is a lone job if it has only one. */
export type Round = JobView[];

export const roundKey = (job: Job): string => job.date + job.placeKey;

/** The package that most of a round has. A car with a second job that day is told apart by the other. */
export function usualPackage(round: Round): string | undefined {
  const jobs = round.map(({ job }) => job).sort(bySlot);
  const groups = [...groupBy(jobs, (job) => job.packageName)];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

/** A job that the partner let go needs no explaining. */
const OWN_CHOICES: Job["endedReason"][] = ["partner_cancelled", "day_off", "given_up"];

/** Where on Today a job belongs, or null once there is nothing more to say of it. */
function partOf({ job, waiting }: JobView, nowMs: number): Part | null {
  const today = dateOf(nowMs);
  const isToday = (at: Instant | null) => at !== null && dateOf(Date.parse(at)) === today;
  if (OWN_CHOICES.includes(job.endedReason) && waiting.length === 0) return null;
  if (job.date === today || underWay([job], nowMs).length > 0) return "today";
  if (job.date > today) return job.date === addDays(today, 1) ? "tomorrow" : "later";
  if (isUnfinished(job)) return "unfinished";
  if (isToday(finishedAt(job))) return "today";
  return waiting.length > 0 || awaitsGps(job) || isToday(job.endedAt) ? "earlier" : null;
}

/** Sorts the phone's jobs into Today's parts and rounds: the next job, what is to do, what is over. */
export function schedule(views: JobView[], nowMs: number, next?: Job): Record<Part, Round[]> {
  const rank = ({ job }: JobView) =>
    job.assignmentId === next?.assignmentId ? 0 : isToDo(job) ? 1 : 2;
  const sorted = [...views].sort((a, b) => rank(a) - rank(b) || bySlot(a.job, b.job));
  const parts = groupBy(sorted, (view) => partOf(view, nowMs));
  const roundsIn = (part: Part) => [
    ...groupBy(parts.get(part) ?? [], ({ job }) => roundKey(job)).values(),
  ];
  return Object.fromEntries(PARTS.map((part) => [part, roundsIn(part)])) as Record<Part, Round[]>;
}

/** How far a round has come, and what its finished cars pay. A car taken away undone does not count. */
export function progressOf(round: Round) {
  const jobs = round.map(({ job }) => job).filter((job) => !job.endedReason || isFinishedWork(job));
  const done = jobs.filter(isFinishedWork);
  const pay = (job: Job) => job.payoutAmountPaise - (job.deduction?.amountPaise ?? 0);
  return {
    done: done.length,
    total: jobs.length,
    paise: done.reduce((sum, job) => sum + pay(job), 0),
  };
}
