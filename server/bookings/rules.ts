import type { GivenFields } from "core/bookingFields";
import { formatPlate } from "core/plate";
import { problem } from "core/problem";
import type { SeenBooking } from "core/schemas/booking";
import { dateOf, hasEnded, type Slot } from "core/time";
import type { Context } from "../context";
import type { BookingRow, PartnerRow } from "../db/tables";
import { canWork } from "../partners/view";
import { againstRule, badInput, fieldAgainstRule, found, requireAsSeen } from "../refusal";
import { daysOffOf } from "../regularCars/daysOff";

export function requireBookingAsSeen(seen: SeenBooking, booking: BookingRow): void {
  requireAsSeen(seen.seenStatus, booking.status);
  requireAsSeen(seen.seenAssignmentId, booking.assignmentId);
}

export function requireNotClosed({ status }: BookingRow): void {
  if (status === "completed" || status === "cancelled") throw againstRule("booking_closed");
}

/** False for a repeat. It refuses a stale screen, and a booking that is completed. */
export function needsCancelling(booking: BookingRow, reason: string, seen: SeenBooking): boolean {
  const isCancelled = booking.status === "cancelled";
  if (!isCancelled || booking.cancelReason !== reason) requireBookingAsSeen(seen, booking);
  if (!isCancelled) requireNotClosed(booking);
  return !isCancelled;
}

export async function requireNotDayOff(tx: Context, partnerId: string, slots: Slot[]) {
  const daysOff = await daysOffOf(tx, partnerId);
  if (slots.some(({ date }) => daysOff.includes(date))) throw againstRule("partner_day_off");
}

/** Whether staff may give these bookings to this partner. */
export async function requireAssignable(tx: Context, bookings: Slot[], partner?: PartnerRow) {
  const { id } = found(partner);
  if (!canWork(partner)) throw againstRule("not_approved");
  if (bookings.some(({ date }) => date < dateOf(tx.now()))) throw againstRule("date_in_past");
  await requireNotDayOff(tx, id, bookings);
}

export function requireSlotToCome(tx: Context, slot: Slot): void {
  if (slot.slotEnd <= slot.slotStart) throw badInput({ slotEnd: problem("slot_ends_first") });
  if (slot.date < dateOf(tx.now())) throw badInput({ date: problem("date_in_past") });
  if (!hasEnded(slot, tx.now())) return;
  // "6:30" typed in the afternoon most likely meant the evening.
  throw badInput({ slotEnd: problem(slot.slotEnd < "12:00" ? "slot_ended_am" : "slot_ended") });
}

/** Take no partner's or booking's lock after this, since it locks the package. */
export async function requireNotBookedTwice(tx: Context, booking: GivenFields & { id: string }) {
  // Two bookings that would double each other share a package, so its lock puts them in order.
  await tx.db
    .selectFrom("packages")
    .select("id")
    .where("id", "=", booking.packageId)
    .forNoKeyUpdate()
    .execute();
  const first = await tx.db
    .selectFrom("bookings")
    .select(["customerName", "slotStart", "slotEnd"])
    .where("plate", "=", booking.plate)
    .where("date", "=", booking.date)
    .where("packageId", "=", booking.packageId)
    .where("slotStart", "<", booking.slotEnd)
    .where("slotEnd", ">", booking.slotStart)
    .where("status", "!=", "cancelled")
    .where("id", "!=", booking.id)
    .executeTakeFirst();
  if (!first) return;
  throw fieldAgainstRule("plate", "already_booked", {
    ...first,
    plate: formatPlate(booking.plate),
  });
}
