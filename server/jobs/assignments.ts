import { jobWindow } from "core/duty";
import { earnsCredit, needsReview, payOf } from "core/job/pay";
import {
  acceptedProgress,
  type EndedReason,
  endProgress,
  isUnfinished,
  type JobProgress,
} from "core/job/progress";
import { RECENT_JOB_DAYS } from "core/job/thresholds";
import { DAY_MS, slotsOverlap, toInstant } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, instantNow } from "../context";
import { type AssignmentRow, type BookingRow, NEVER } from "../db/tables";
import { againstRule, found, refusal } from "../refusal";
import { creditJob } from "../wallet/ledger";
import { readProgress } from "./storedProgress";

// Every write here needs the lock of the assignment's partner.

const BOOKING_FIELDS = [
  "customerName",
  "customerPhone",
  "address",
  "lat",
  "lng",
  "notes",
  "carMake",
  "carModel",
  "plate",
  "packageName",
  "payoutAmountPaise",
  "date",
  "slotStart",
  "slotEnd",
] as const;

type Joined = AssignmentRow & Pick<BookingRow, (typeof BOOKING_FIELDS)[number]>;

/** An assignment with its progress read, and the fields of its booking. */
export type AssignedJob = Omit<Joined, "progress"> & { progress: JobProgress };

export const selectAssignedJobs = (ctx: Context) =>
  ctx.db
    .selectFrom("assignments")
    .innerJoin("bookings", "bookings.id", "assignments.bookingId")
    .selectAll("assignments")
    .select(BOOKING_FIELDS);

export const readAssignedJob = <Row extends Joined>({ progress, ...row }: Row) => ({
  ...row,
  progress: readProgress(progress),
});

export const loadAssignment = async (ctx: Context, id: string): Promise<AssignedJob> =>
  readAssignedJob(
    found(await selectAssignedJobs(ctx).where("assignments.id", "=", id).executeTakeFirst()),
  );

/** Someone else's assignment is as good as none. */
export async function loadOwnAssignment(ctx: Context, partnerId: string, id: string) {
  const job = await loadAssignment(ctx, id);
  return found(job.partnerId === partnerId ? job : null);
}

export async function unfinishedAssignments(
  ctx: Context,
  partnerId: string,
): Promise<AssignedJob[]> {
  const rows = await selectAssignedJobs(ctx)
    .where("assignments.partnerId", "=", partnerId)
    .where("listedUntil", "=", NEVER)
    .execute();
  return rows.map((row) => readAssignedJob(row));
}

export async function assign(
  tx: Context,
  booking: BookingRow,
  partnerId: string,
): Promise<AssignedJob> {
  const held = await unfinishedAssignments(tx, partnerId);
  if (held.some((job) => slotsOverlap(job, booking))) throw againstRule("slot_overlap");
  const id = newId();
  const { numUpdatedRows } = await tx.db
    .updateTable("bookings")
    .set({ status: "accepted", partnerId, assignmentId: id })
    .where("id", "=", booking.id)
    .where("status", "=", "open")
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw refusal(409, "already_taken");

  const now = instantNow(tx);
  const row = await tx.db
    .insertInto("assignments")
    .values({
      id,
      bookingId: booking.id,
      partnerId,
      rev: 1,
      progress: JSON.stringify(acceptedProgress(JSON.parse(booking.checklist), now)),
      credited: 0,
      heldPaise: 0,
      listedUntil: NEVER,
      changedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return readAssignedJob({ ...booking, ...row });
}

function indexedColumns(job: AssignedJob, progress: JobProgress, credited: boolean, nowMs: number) {
  const tracked = jobWindow(progress);
  const justClosed = isUnfinished(job.progress) && !isUnfinished(progress);
  return {
    endedReason: progress.endedReason,
    endedAt: progress.endedAt,
    listedUntil: justClosed ? toInstant(nowMs + RECENT_JOB_DAYS * DAY_MS) : job.listedUntil,
    reviewSince: needsReview(progress, credited) ? (job.reviewSince ?? toInstant(nowMs)) : null,
    heldPaise: payOf(progress, credited) === "under_review" ? job.payoutAmountPaise : 0,
    trackedFrom: tracked && toInstant(tracked.from),
    trackedTo: tracked && toInstant(tracked.to),
    changedAt: toInstant(nowMs),
  };
}

/** The one way that an assignment changes. It raises `rev`, pays if due, and keeps the booking in step. */
export async function saveProgress(
  tx: Context,
  job: AssignedJob,
  progress: JobProgress,
  also: Partial<Omit<AssignmentRow, "progress">> = {},
): Promise<AssignedJob> {
  const paid = Boolean(also.credited ?? job.credited);
  if (!paid && earnsCredit(progress)) await creditJob(tx, job);
  const credited = paid || earnsCredit(progress);
  const columns = {
    ...also,
    ...indexedColumns(job, progress, credited, tx.now()),
    credited: credited ? (1 as const) : (0 as const),
    rev: job.rev + 1,
  };
  await tx.db
    .updateTable("assignments")
    .set({ ...columns, progress: JSON.stringify(progress) })
    .where("id", "=", job.id)
    .execute();

  if (progress.status !== job.progress.status) {
    const reopened = { status: "open", partnerId: null, assignmentId: null } as const;
    await tx.db
      .updateTable("bookings")
      .set(progress.endedReason ? reopened : { status: progress.status })
      .where("id", "=", job.bookingId)
      .execute();
  }
  return { ...job, ...columns, progress };
}

/** Takes a job from its partner, which leaves the booking open. */
export const endAssignment = (
  tx: Context,
  job: AssignedJob,
  why: EndedReason,
  reason: string | null,
) => saveProgress(tx, job, endProgress(job.progress, why, instantNow(tx), reason));
