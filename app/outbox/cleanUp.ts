import { isUndecided } from "core/job/pay";
import { finishedAt, isUnfinished } from "core/job/progress";
import { RECENT_JOB_DAYS, SENT_WORK_DAYS } from "core/job/thresholds";
import { addDays, dateOf, type LocalDate, startOf } from "core/time";
import { type Contents, type Lane, lanesOf, withLane, withMeta } from "./contents";

const isBefore = (at: string | null, date: LocalDate) =>
  at !== null && dateOf(Date.parse(at)) < date;

/** Whether the job finished before `date` and the server holds all of it. */
function isSettledBefore({ snapshot, waiting }: Lane, date: LocalDate): boolean {
  if (waiting.length || isUnfinished(snapshot)) return false;
  return isBefore(finishedAt(snapshot) ?? snapshot.endedAt, date);
}

/** A job stays while its pay is undecided, and for as long as the decision can be questioned. */
function isOver(lane: Lane, oldest: LocalDate): boolean {
  const { pay, payDecidedAt } = lane.snapshot;
  if (isUndecided(pay)) return false;
  return isSettledBefore(lane, oldest) && (!payDecidedAt || isBefore(payDecidedAt, oldest));
}

/** Without the photos, events and jobs that the phone no longer needs. */
export function cleanedUp(contents: Contents, today: LocalDate): Contents {
  const oldest = addDays(today, -RECENT_JOB_DAYS);
  const kept = [...contents.lanes].filter(([, lane]) => !isOver(lane, oldest));
  const recent =
    kept.length < contents.lanes.size ? { ...contents, lanes: new Map(kept) } : contents;
  return lanesOf(recent)
    .filter((lane) => lane.photoIds.length > 0 || lane.sent.length > 0)
    .filter((lane) => isSettledBefore(lane, addDays(today, -SENT_WORK_DAYS)))
    .reduce((cleaned, lane) => withLane(cleaned, { ...lane, photoIds: [], sent: [] }), recent);
}

const holdsWork = ({ sent, waiting }: Lane) => sent.length > 0 || waiting.length > 0;

/** For a sign-out: only the jobs that were worked on. All else is read again at the next sign-in. */
export function withOnlyWork(contents: Contents): Contents {
  const lanes = new Map([...contents.lanes].filter(([, lane]) => holdsWork(lane)));
  return withMeta({ ...contents, lanes, kept: {} }, { since: null, dutyRecordRev: 0 });
}

/** When the work that was done by `today` is no longer needed, or null if the phone holds none. */
export const workKeptUntil = (contents: Contents, today: LocalDate): number | null =>
  lanesOf(contents).some(holdsWork) ? startOf(addDays(today, SENT_WORK_DAYS + 1)) : null;
