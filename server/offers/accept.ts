import type { Refused } from "core/api/offer";
import type { AcceptInput, SeenOffer } from "core/schemas/offer";
import { bySlot } from "core/time";
import { type Context, withPartner } from "../context";
import type { BookingRow, PartnerRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { assign, type AssignedJob, loadAssignment } from "../jobs/assignments";
import { againstRule, found, refusal, Refusal } from "../refusal";
import { isOfferedTo } from "./search";

const isAsGoodAs = (booking: BookingRow, seen: SeenOffer) =>
  booking.date === seen.date &&
  booking.slotStart === seen.slotStart &&
  booking.payoutAmountPaise >= seen.payoutAmountPaise;

/** A refusal comes before any write, so one car's leaves the others of a run as they are. */
async function claim(tx: Context, partner: PartnerRow, bookingId: string, seen?: SeenOffer) {
  // Locked, so that what is checked here is what is accepted, even if staff are editing it.
  const booking = found(
    await tx.db
      .selectFrom("bookings")
      .selectAll()
      .where("id", "=", bookingId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  if (booking.status === "cancelled") throw againstRule("not_offered");
  if (booking.assignmentId && booking.partnerId === partner.id)
    return loadAssignment(tx, booking.assignmentId);
  if (booking.status !== "open") throw refusal(409, "already_taken");
  if (!isOfferedTo(partner, booking, tx.now())) throw againstRule("not_offered");
  if (seen && !isAsGoodAs(booking, seen)) throw refusal(409, "offer_changed");
  return assign(tx, booking, partner.id);
}

export const acceptOffer = (ctx: Context, partnerId: string, bookingId: string) =>
  withPartner(ctx, partnerId, (tx, partner) => {
    requireAccess(partner, "partner");
    return claim(tx, partner, bookingId);
  });

export const acceptOffers = (ctx: Context, partnerId: string, { bookingIds, seen }: AcceptInput) =>
  withPartner(ctx, partnerId, async (tx, partner) => {
    requireAccess(partner, "partner");
    const ids = [...new Set(bookingIds)];
    // In order of id, or two partners could each wait for a booking that the other holds.
    await tx.db
      .selectFrom("bookings")
      .select("id")
      .where("id", "in", ids)
      .orderBy("id")
      .forNoKeyUpdate()
      .execute();
    const jobs: AssignedJob[] = [];
    const refused: Refused[] = [];
    for (const id of ids) {
      try {
        jobs.push(
          await claim(
            tx,
            partner,
            id,
            seen?.find((offer) => offer.id === id),
          ),
        );
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refused.push({ id, code: error.problem.code });
      }
    }
    return { jobs: jobs.sort(bySlot), refused };
  });
