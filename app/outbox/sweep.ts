import { isUnfinished } from "core/job/progress";
import { RECENT_JOB_DAYS } from "core/job/thresholds";
import { addDays, dateOf, type LocalDate } from "core/time";
import { type Contents, type Lane, withLane } from "./contents";

/** Whether the job finished before `date` and the server holds all of it. */
function isSettledBefore({ snapshot, waiting }: Lane, date: LocalDate): boolean {
  const finishedAt = snapshot.completedAt ?? snapshot.endedAt;
  if (waiting.length || isUnfinished(snapshot) || !finishedAt) return false;
  return dateOf(Date.parse(finishedAt)) < date;
}

export const withoutOldPhotos = (contents: Contents, today: LocalDate): Contents =>
  [...contents.lanes.values()]
    .filter((lane) => lane.photoIds.length && isSettledBefore(lane, today))
    .reduce((swept, lane) => withLane(swept, { ...lane, photoIds: [] }), contents);

/** A job stays for as long as its pay is under review. */
export function withoutOldJobs(contents: Contents, today: LocalDate): Contents {
  const oldest = addDays(today, -RECENT_JOB_DAYS);
  const kept = [...contents.lanes].filter(
    ([, lane]) => lane.snapshot.pay === "under_review" || !isSettledBefore(lane, oldest),
  );
  return kept.length === contents.lanes.size ? contents : { ...contents, lanes: new Map(kept) };
}
