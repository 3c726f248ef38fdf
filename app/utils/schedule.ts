import type { Job } from "core/api/job";
import { covers, jobWindow } from "core/duty";
import { isUnfinished } from "core/job/progress";
import { currentPhase } from "core/job/transitions";
import { addDays, bySlot, dateOf, type Instant, type LocalDate } from "core/time";
import type { JobView } from "outbox/types";

const isUnderWay = (job: Job) => currentPhase(job) !== null && !job.cannotDoAt;

const lastStepAt = (job: Job) => job.startedAt ?? job.arrivedAt ?? "";

const latestUnderWay = (views: JobView[]) =>
  views
    .filter(({ job }) => isUnderWay(job))
    .sort((a, b) => lastStepAt(b.job).localeCompare(lastStepAt(a.job)))[0];

/** The car that the partner is standing at, if they arrived within the tracking time. */
export const activeJob = (views: JobView[], nowMs: number): Job | undefined =>
  latestUnderWay(views.filter(({ job }) => covers(jobWindow(job), nowMs)))?.job;

/** Sorts the phone's jobs into Today's parts. Each job is in one part at most. */
export function schedule(views: JobView[], today: LocalDate) {
  const isToday = (at: Instant | null) => at !== null && dateOf(Date.parse(at)) === today;
  const sorted = views
    .filter(({ job, waiting }) => job.endedReason !== "partner_cancelled" || waiting.length > 0)
    .sort((a, b) => bySlot(a.job, b.job));
  const next =
    latestUnderWay(sorted.filter(({ job }) => job.date >= today || isToday(job.arrivedAt))) ??
    sorted.find(({ job }) => job.date === today && isUnfinished(job) && !job.cannotDoAt);
  const rest = sorted.filter((view) => view !== next);
  // A job from another day that was finished or taken away today is part of today's work.
  const isTodays = ({ job }: JobView) =>
    job.date === today || isToday(job.completedAt ?? job.endedAt);
  const others = rest.filter((view) => !isTodays(view));
  const tomorrow = addDays(today, 1);
  return {
    next,
    today: rest.filter(isTodays),
    unfinished: others.filter(
      ({ job, waiting }) => job.date < today && (isUnfinished(job) || waiting.length > 0),
    ),
    tomorrow: others.filter(({ job }) => job.date === tomorrow),
    later: others.filter(({ job }) => job.date > tomorrow),
  };
}
