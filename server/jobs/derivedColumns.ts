import { jobWindow } from "core/duty";
import { awaitsGps } from "core/job/gps";
import { isUndecided, needsReview, payOf } from "core/job/pay";
import { type BookingStatus, isUnfinished, type JobProgress } from "core/job/progress";
import { GPS_SILENCE_MAX_MS, RECENT_JOB_DAYS } from "core/job/thresholds";
import { DAY_MS, type Instant, toInstant } from "core/time";
import { type AssignmentRow, NEVER } from "../db/tables";

/** `listedUntil` of finished work whose pay is undecided. `NEVER` itself marks unfinished jobs. */
const UNTIL_DECIDED: Instant = "9998-12-31T00:00:00.000Z";

type Job = Omit<AssignmentRow, "progress"> & { progress: JobProgress };

export const recentUntil = (nowMs: number): Instant => toInstant(nowMs + RECENT_JOB_DAYS * DAY_MS);

function listedUntil(before: Job, after: Job, nowMs: number): Instant {
  if (isUnfinished(after.progress)) return NEVER;
  if (isUndecided(payOf(after.progress, after.credited === 1))) return UNTIL_DECIDED;
  const isNews = isUnfinished(before.progress) || after.payDecidedAt !== before.payDecidedAt;
  return isNews ? recentUntil(nowMs) : before.listedUntil;
}

function gpsDueAt(before: Job, after: Job, nowMs: number): Instant | null {
  if (!awaitsGps(after.progress)) return null;
  const received = after.progress.outcomes !== before.progress.outcomes;
  return received ? toInstant(nowMs + GPS_SILENCE_MAX_MS) : before.gpsDueAt;
}

/** The columns that follow from a change to a job, and are stored to be indexed. */
export function derivedColumns(before: Job, after: Job, nowMs: number) {
  const { progress } = after;
  const credited = after.credited === 1;
  const tracked = jobWindow(progress);
  return {
    endedReason: progress.endedReason,
    endedAt: progress.endedAt,
    listedUntil: listedUntil(before, after, nowMs),
    reviewSince: needsReview(progress, credited) ? (before.reviewSince ?? toInstant(nowMs)) : null,
    heldPaise: payOf(progress, credited) === "under_review" ? after.payPaise : 0,
    cannotDoAt: isUnfinished(progress) ? progress.cannotDoAt : null,
    trackedFrom: tracked && toInstant(tracked.from),
    trackedTo: tracked && toInstant(tracked.to),
    gpsDueAt: gpsDueAt(before, after, nowMs),
  };
}

/** A restored job does not close its booking until staff have paid it. */
export function bookingStatusOf({ progress, credited }: Job): BookingStatus {
  if (progress.endedReason) return "open";
  const waitsForStaff = progress.status === "completed" && progress.restored && !credited;
  return waitsForStaff ? "in_progress" : progress.status;
}

type Given = "id" | "bookingId" | "partnerId" | "progress" | "payPaise" | "changedAt";

/** The row of a job that has just been accepted. */
export const newAssignment = (given: Pick<AssignmentRow, Given>): AssignmentRow => ({
  rev: 1,
  credited: 0,
  payDecidedAt: null,
  payNote: null,
  deductionPaise: null,
  deductionNote: null,
  closedBookingAt: null,
  arrivedLat: null,
  arrivedLng: null,
  completedLat: null,
  completedLng: null,
  endedReason: null,
  endedAt: null,
  listedUntil: NEVER,
  reviewSince: null,
  heldPaise: 0,
  cannotDoAt: null,
  trackedFrom: null,
  trackedTo: null,
  gpsDueAt: null,
  ...given,
});
