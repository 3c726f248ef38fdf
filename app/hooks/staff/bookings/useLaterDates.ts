import type { Booking } from "core/api/booking";
import { useAllPages } from "hooks/useAllPages";

const DETAILS = [
  "customerName",
  "customerPhone",
  "address",
  "lat",
  "lng",
  "carMake",
  "carModel",
  "plate",
  "packageId",
  "slotStart",
  "slotEnd",
  "payoutAmountPaise",
  "notes",
] as const;

/**
 * The rest of a subscription: later bookings, not yet begun, that differ only in their date.
 * A corrected copy differs in something else, so it is never among them.
 */
export function useLaterDates(booking: Booking) {
  const search = booking.plate;
  const open = useAllPages("GET /staff/bookings", { query: { search, status: "open" } });
  const accepted = useAllPages("GET /staff/bookings", {
    query: { search, status: "accepted" },
  });
  if (!open.items || !accepted.items) return [];
  return [...open.items, ...accepted.items]
    .filter((other) => other.date > booking.date)
    .filter((other) => DETAILS.every((detail) => other[detail] === booking[detail]))
    .sort((a, b) => a.date.localeCompare(b.date));
}
