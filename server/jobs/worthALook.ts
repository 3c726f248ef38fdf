import { groupBy } from "core/groupBy";
import { doubtsOf, isRushed, workRateOf } from "core/job/doubts";
import { dateOf, DAY_MS, type Instant, startOf, toInstant } from "core/time";
import { type Context, instantNow } from "../context";
import { doubtKey, raiseOnce, withdrawNotice } from "../staffNotices/notices";
import { type AssignedJob, selectAssignedJobs } from "./assignments";
import { readProgress } from "./storedProgress";

/** One notice a job. A doubt that comes after staff have handled it brings it back. */
async function noticeDoubts(tx: Context, before: AssignedJob, after: AssignedJob) {
  const known = doubtsOf(before.progress, before.date);
  if (doubtsOf(after.progress, after.date).every((doubt) => known.includes(doubt))) return;
  const { id, partnerId, bookingId } = after;
  const notice = { kind: "doubtful_proof", partnerId, bookingId, assignmentId: id } as const;
  await raiseOnce(tx, doubtKey(id), notice, { handledAt: null, createdAt: instantNow(tx) });
}

/** One notice for the partner's day, with the figures of its worst place so far. */
async function noticeOverlap(tx: Context, partnerId: string, completedAt: Instant) {
  const date = dateOf(Date.parse(completedAt));
  const rows = await selectAssignedJobs(tx)
    .clearSelect()
    .select(["lat", "lng", "progress"])
    .where("assignments.partnerId", "=", partnerId)
    .where("trackedTo", ">=", toInstant(startOf(date)))
    .where("trackedTo", "<", toInstant(startOf(date) + DAY_MS))
    .execute();
  const places = [...groupBy(rows, ({ lat, lng }) => `${lat} ${lng}`).values()].flatMap((jobs) => {
    const rate = jobs.length > 1 && workRateOf(jobs.map((job) => readProgress(job.progress)));
    return rate && rate.overlaps ? [rate] : [];
  });
  const [worst] = places.sort((a, b) => a.secondsPerCar - b.secondsPerCar);
  if (!worst) return;
  const onceKey = `overlap ${partnerId} ${date}`;
  // Later cars may bring the figure back up.
  if (!isRushed(worst)) return withdrawNotice(tx, onceKey);
  const { cars, secondsPerCar } = worst;
  const latest = { figures: JSON.stringify({ date, cars, secondsPerCar }) };
  await raiseOnce(tx, onceKey, { kind: "overlap", partnerId, ...latest }, latest);
}

/** Tells staff of proof that is doubtful although it is paid. */
export async function noticeDoubtfulProof(tx: Context, before: AssignedJob, after: AssignedJob) {
  await noticeDoubts(tx, before, after);
  const { completedAt } = after.progress;
  if (completedAt && !before.progress.completedAt) {
    await noticeOverlap(tx, after.partnerId, completedAt);
  }
}
