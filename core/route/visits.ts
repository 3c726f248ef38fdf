import { jobWindow } from "../duty";
import { isUnfinished, type JobProgress } from "../job/progress";
import { currentPhase } from "../job/transitions";
import { bySlot, dateOf, MINUTE_MS, type Slot, startOf } from "../time";

/** A job as the day's order sees it. The phone's `Job` is one. */
export interface DayJob extends Slot, JobProgress {
  /** The booking's. */
  id: string;
  assignmentId: string;
  placeKey: string;
  lat: number | null;
  lng: number | null;
}

/** After a longer break, the partner may as well go somewhere else first. */
const VISIT_GAP_MS = 30 * MINUTE_MS;

export const opensMs = (slot: Slot): number => startOf(slot.date, slot.slotStart);
export const closesMs = (slot: Slot): number => startOf(slot.date, slot.slotEnd);

/** A job that was reported as impossible waits for staff, and no longer for the partner. */
export const isToDo = (job: DayJob): boolean => isUnfinished(job) && !job.cannotDoAt;

export const isLate = (job: DayJob, nowMs: number): boolean =>
  isToDo(job) && job.status === "accepted" && nowMs > closesMs(job);

/** When the partner last did something at this car, or "" if they have not. */
const lastStepAt = (job: DayJob) =>
  job.cannotDoAt ?? job.completedAt ?? job.startedAt ?? job.arrivedAt ?? "";

const latestFirst = (a: DayJob, b: DayJob) => lastStepAt(b).localeCompare(lastStepAt(a));

/** The cars that the partner has arrived at today, or lately enough to be still there. Latest first. */
export const underWay = <J extends DayJob>(jobs: readonly J[], nowMs: number): J[] =>
  jobs
    .filter((job) => currentPhase(job) !== null && isToDo(job))
    .filter((job) => job.date === dateOf(nowMs) || nowMs <= (jobWindow(job)?.to ?? 0))
    .sort(latestFirst);

/** Cars at one place whose slots follow each other. They are done together, in slot order. */
function visitsOf<J extends DayJob>(jobs: J[]): J[][] {
  const visits: J[][] = [];
  for (const job of [...jobs].sort(bySlot)) {
    const visit = visits.at(-1);
    const last = visit?.at(-1);
    const follows =
      last?.placeKey === job.placeKey && opensMs(job) - closesMs(last) <= VISIT_GAP_MS;
    if (visit && follows) visit.push(job);
    else visits.push([job]);
  }
  return visits;
}

/**
 * What is left of today. `first` is settled: the cars under way, then the rest of the visit at which
 * the partner last worked. The `visits` after it can be put in any order.
 */
export function workLeft<J extends DayJob>(jobs: readonly J[], nowMs: number) {
  const today = dateOf(nowMs);
  const todays = jobs.filter((job) => job.date === today && !job.endedReason);
  const [latest] = todays.filter(lastStepAt).sort(latestFirst);
  const all = visitsOf(todays);
  const current = all.find((visit) => latest && visit.includes(latest));
  const notBegun = (visit: J[]) => visit.filter((job) => isToDo(job) && job.status === "accepted");
  return {
    first: [...underWay(jobs, nowMs), ...notBegun(current ?? [])],
    visits: all
      .filter((visit) => visit !== current)
      .map(notBegun)
      .filter((visit) => visit.length > 0),
  };
}
