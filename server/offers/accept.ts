import { type Context, withPartner } from "../context";
import { requireAccess } from "../http/access";
import { assign, loadAssignment } from "../jobs/assignments";
import { againstRule, found, refusal } from "../refusal";
import { isOfferedTo } from "./search";

export const acceptOffer = (ctx: Context, partnerId: string, bookingId: string) =>
  withPartner(ctx, partnerId, async (tx, partner) => {
    requireAccess(partner, "partner");
    const booking = found(
      await tx.db.selectFrom("bookings").selectAll().where("id", "=", bookingId).executeTakeFirst(),
    );
    if (booking.status === "cancelled") throw againstRule("not_offered");
    if (booking.assignmentId && booking.partnerId === partnerId) {
      return loadAssignment(tx, booking.assignmentId);
    }
    if (booking.status !== "open") throw refusal(409, "already_taken");
    if (!isOfferedTo(partner, booking, tx.now())) throw againstRule("not_offered");
    return assign(tx, booking, partnerId);
  });
