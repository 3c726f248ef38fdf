import { isOpenToLateWork } from "core/job/lateWork";
import { type Context, instantNow } from "../context";
import { lockPartners } from "../db/locks";
import type { PartnerRow } from "../db/tables";
import { tellAboutJobs } from "../messages/system";
import { againstRule } from "../refusal";
import { type AssignedJob, endAssignment, loadAssignment, saveProgress } from "./assignments";

/** Locks everyone who has had the booking of any of these assignments, since late work concerns all. */
export const lockPartnersOfBookings = (tx: Context, ids: string[]): Promise<PartnerRow[]> =>
  lockPartners(
    tx.db,
    tx.db
      .selectFrom("assignments as own")
      .innerJoin("assignments as each", "each.bookingId", "own.bookingId")
      .select("each.partnerId")
      .where("own.id", "in", ids),
  );

const lockBooking = (tx: Context, id: string) =>
  tx.db
    .selectFrom("bookings")
    .select(["status", "partnerId", "assignmentId"])
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

/** Completes a booking that is open, or whose next partner has not arrived, and tells that partner. */
export async function completeByLateWork(tx: Context, job: AssignedJob): Promise<AssignedJob> {
  if (!job.progress.lateCompletedAt || job.closedBookingAt) return job;
  const { status, partnerId, assignmentId } = await lockBooking(tx, job.bookingId);
  if (!isOpenToLateWork(status)) return job;
  if (partnerId && assignmentId) {
    // Already held, unless they accepted in the last moment.
    await lockPartners(tx.db, [partnerId]);
    const next = await loadAssignment(tx, assignmentId);
    await tellAboutJobs(tx, [await endAssignment(tx, next, "already_done", null)], "already_done");
  }
  await tx.db
    .updateTable("bookings")
    .set({ status: "completed", partnerId: job.partnerId, assignmentId: job.id })
    .where("id", "=", job.bookingId)
    .execute();
  return saveProgress(tx, job, job.progress, { closedBookingAt: instantNow(tx) });
}

/** For staff who find that the car is not done after all. The late work's pay stays as it is. */
export async function reopenBooking(tx: Context, job: AssignedJob): Promise<void> {
  if (!job.closedBookingAt) throw againstRule("not_closed_by_late_work");
  await tx.db
    .updateTable("bookings")
    .set({ status: "open", partnerId: null, assignmentId: null })
    .where("id", "=", job.bookingId)
    .where("assignmentId", "=", job.id)
    .execute();
}
