import { type BookingFields, fieldsOf, isNotBegun } from "core/bookingFields";
import { groupBy } from "core/groupBy";
import { endsBefore, isPaused, runsOn } from "core/subscription/dates";
import { changesOf } from "core/subscription/terms";
import type { BookingRow } from "../db/tables";
import { earliestTime } from "./layout";
import { bookingIdOf, regularPartnerOf, type StoredSubscription } from "./store";

export interface Change {
  before: StoredSubscription;
  after: StoredSubscription;
}

/** What a change does to one booking. */
export interface Effect extends Change {
  booking: BookingRow;
  status: "cancelled" | "revived" | "kept";
  fields: Partial<BookingFields>;
  /** Who should have it afterwards. */
  partnerId: string | null;
  needsSlot: boolean;
}

/** Only what changed is carried, so that what staff set for a single date stays. */
function carriedFields({ before, after }: Change, booking: BookingRow) {
  const { date, slotStart, slotEnd } = booking;
  const asBooking = (terms: StoredSubscription) => fieldsOf({ ...terms, date, slotStart, slotEnd });
  return changesOf(asBooking(before), asBooking(after));
}

function isUnwanted(subscription: StoredSubscription, { id, date }: BookingRow): boolean {
  // One that staff moved to another date need not fall on the subscription's weekdays.
  return id === bookingIdOf(subscription, date)
    ? !runsOn(subscription, date)
    : isPaused(subscription, date) || endsBefore(subscription, date);
}

function effectOn(booking: BookingRow, change: Change, nowMs: number): Effect | null {
  const { before, after } = change;
  const unwanted = isUnwanted(after, booking);
  const hasTime = after.windowEnd > earliestTime(booking.date, nowMs);
  const effect = { ...change, booking, fields: carriedFields(change, booking), needsSlot: false };
  if (booking.status === "cancelled") {
    if (!before.withheldDates.includes(booking.date)) return null;
    return unwanted || !hasTime
      ? { ...effect, status: "kept", partnerId: null }
      : { ...effect, status: "revived", partnerId: regularPartnerOf(after), needsSlot: true };
  }
  if (!isNotBegun(booking)) return null;
  if (unwanted) return { ...effect, status: "cancelled", partnerId: null };
  const isReplaced = booking.partnerId === before.partnerId && after.partnerId !== before.partnerId;
  const isRetimed = (["windowStart", "windowEnd", "packageId"] as const).some(
    (name) => before[name] !== after[name],
  );
  const partnerId = isReplaced ? null : booking.partnerId;
  return { ...effect, status: "kept", partnerId, needsSlot: isRetimed && hasTime };
}

/** A booking that has begun, or that staff cancelled, has none. */
export function effectsOf(changes: Change[], bookings: BookingRow[], nowMs: number): Effect[] {
  const own = groupBy(bookings, ({ subscriptionId }) => subscriptionId);
  return changes.flatMap((change) =>
    (own.get(change.after.id) ?? []).flatMap((booking) => effectOn(booking, change, nowMs) ?? []),
  );
}
