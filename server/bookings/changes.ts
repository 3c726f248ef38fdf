import { type Context, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import type { BookingRow, PartnerRow } from "../db/tables";
import { assign, endAssignment, loadAssignment } from "../jobs/assignments";
import { tellAboutJob } from "../messages/system";
import { againstRule, found } from "../refusal";

/** Runs `work` with the booking locked, along with its partner and the one named, if any. */
async function withBooking(
  ctx: Context,
  id: string,
  otherId: string | null,
  work: (tx: Context, booking: BookingRow, other?: PartnerRow) => Promise<void>,
): Promise<void> {
  const done = await inTransaction(ctx, async (tx) => {
    const query = tx.db.selectFrom("bookings").selectAll().where("id", "=", id);
    const { partnerId } = found(await query.executeTakeFirst());
    const partners = await lockPartners(
      tx.db,
      [partnerId, otherId].filter((each) => each !== null),
    );
    const booking = await query.forNoKeyUpdate().executeTakeFirstOrThrow();
    if (booking.partnerId !== partnerId) return false;
    await work(
      tx,
      booking,
      partners.find((partner) => partner.id === otherId),
    );
    return true;
  });
  // It changed hands before the locks were taken, so the wrong partner was locked.
  if (!done) await withBooking(ctx, id, otherId, work);
}

async function takeBack(
  tx: Context,
  booking: BookingRow,
  why: "reassigned" | "staff_cancelled",
  reason: string | null,
) {
  if (!booking.assignmentId) return;
  const work = await endAssignment(tx, await loadAssignment(tx, booking.assignmentId), why, reason);
  await tellAboutJob(tx, work, why, { reason: reason ?? "" });
}

export const reassignBooking = (ctx: Context, id: string, partnerId: string | null) =>
  withBooking(ctx, id, partnerId, async (tx, booking, partner) => {
    if (booking.status === "completed" || booking.status === "cancelled") {
      throw againstRule("booking_closed");
    }
    if (booking.partnerId === partnerId) return;
    await takeBack(tx, booking, "reassigned", null);
    if (!partnerId) return;
    const { role, status } = found(partner);
    if (role !== "partner" || status !== "approved") throw againstRule("not_approved");
    await tellAboutJob(tx, await assign(tx, booking, partnerId), "assigned");
  });

export const cancelBooking = (ctx: Context, id: string, cancelReason: string) =>
  withBooking(ctx, id, null, async (tx, booking) => {
    if (booking.status === "cancelled") return;
    if (booking.status === "completed") throw againstRule("booking_closed");
    await takeBack(tx, booking, "staff_cancelled", cancelReason);
    await tx.db
      .updateTable("bookings")
      .set({ status: "cancelled", cancelReason })
      .where("id", "=", id)
      .execute();
  });
