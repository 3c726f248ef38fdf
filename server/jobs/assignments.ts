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
export type Work = Omit<Joined, "progress"> & { progress: JobProgress };

export const selectWork = (ctx: Context) =>
  ctx.db
    .selectFrom("assignments")
    .innerJoin("bookings", "bookings.id", "assignments.bookingId")
    .selectAll("assignments")
    .select(BOOKING_FIELDS);

/** Changes the row in place, since copying so wide a row would double the cost. */
export const readWork = <Row extends Joined>(row: Row, read = readProgress) =>
  Object.assign(row as Omit<Row, "progress">, { progress: read(row.progress) });

export const loadAssignment = async (ctx: Context, id: string): Promise<Work> =>
  readWork(found(await selectWork(ctx).where("assignments.id", "=", id).executeTakeFirst()));

/** Someone else's assignment is as good as none. */
export async function loadOwnAssignment(ctx: Context, partnerId: string, id: string) {
  const work = await loadAssignment(ctx, id);
  return found(work.partnerId === partnerId ? work : null);
}

export async function unfinishedAssignments(ctx: Context, partnerId: string): Promise<Work[]> {
  const rows = await selectWork(ctx)
    .where("assignments.partnerId", "=", partnerId)
    .where("listedUntil", "=", NEVER)
    .execute();
  return rows.map((row) => readWork(row));
}

export async function assign(tx: Context, booking: BookingRow, partnerId: string): Promise<Work> {
  const held = await unfinishedAssignments(tx, partnerId);
  if (held.some((work) => slotsOverlap(work, booking))) throw againstRule("slot_overlap");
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
  return readWork({ ...booking, ...row });
}

function indexedColumns(work: Work, progress: JobProgress, credited: boolean, nowMs: number) {
  const tracked = jobWindow(progress);
  const justClosed = isUnfinished(work.progress) && !isUnfinished(progress);
  return {
    endedReason: progress.endedReason,
    endedAt: progress.endedAt,
    listedUntil: justClosed ? toInstant(nowMs + RECENT_JOB_DAYS * DAY_MS) : work.listedUntil,
    reviewSince: needsReview(progress, credited) ? (work.reviewSince ?? toInstant(nowMs)) : null,
    heldPaise: payOf(progress, credited) === "under_review" ? work.payoutAmountPaise : 0,
    trackedFrom: tracked && toInstant(tracked.from),
    trackedTo: tracked && toInstant(tracked.to),
    changedAt: toInstant(nowMs),
  };
}

/** The one way that an assignment changes. It raises `rev`, pays if due, and keeps the booking in step. */
export async function saveProgress(
  tx: Context,
  work: Work,
  progress: JobProgress,
  also: Partial<Omit<AssignmentRow, "progress">> = {},
): Promise<Work> {
  const paid = Boolean(also.credited ?? work.credited);
  if (!paid && earnsCredit(progress)) await creditJob(tx, work);
  const credited = paid || earnsCredit(progress);
  const columns = {
    ...also,
    ...indexedColumns(work, progress, credited, tx.now()),
    credited: credited ? (1 as const) : (0 as const),
    rev: work.rev + 1,
  };
  await tx.db
    .updateTable("assignments")
    .set({ ...columns, progress: JSON.stringify(progress) })
    .where("id", "=", work.id)
    .execute();

  if (progress.status !== work.progress.status) {
    const reopened = { status: "open", partnerId: null, assignmentId: null } as const;
    await tx.db
      .updateTable("bookings")
      .set(progress.endedReason ? reopened : { status: progress.status })
      .where("id", "=", work.bookingId)
      .execute();
  }
  return { ...work, ...columns, progress };
}

/** Takes a job from its partner, which leaves the booking open. */
export const endAssignment = (tx: Context, work: Work, why: EndedReason, reason: string | null) =>
  saveProgress(tx, work, endProgress(work.progress, why, instantNow(tx), reason));
