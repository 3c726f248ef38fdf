import { type BookingFields, fieldsOf, isNotBegun } from "core/bookingFields";
import { groupBy } from "core/groupBy";
import { finishedAt } from "core/job/progress";
import { endsBefore, isPaused, runsOn } from "core/subscription/dates";
import { changesOf } from "core/subscription/terms";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import { readProgress } from "../jobs/storedProgress";
import { bookedDays } from "./book";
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

/** A cancelled date stays so if a partner did the work regardless, or staff have booked it by hand. */
async function withoutDoubles(tx: Context, effects: Effect[]): Promise<Effect[]> {
  const revived = effects.filter(({ status }) => status === "revived");
  if (revived.length === 0) return effects;
  const dates = [...new Set(revived.map(({ booking }) => booking.date))];
  const booked = await bookedDays(
    tx,
    revived.map(({ after }) => after),
    dates,
  );
  const jobs = await inChunks(revived, (chunk) =>
    tx.db
      .selectFrom("assignments")
      .select(["bookingId", "progress", "credited"])
      .where(
        "bookingId",
        "in",
        chunk.map(({ booking }) => booking.id),
      )
      .execute(),
  );
  const done = jobs.filter(
    ({ progress, credited }) => credited || finishedAt(readProgress(progress)),
  );
  const isDouble = ({ status, after, booking }: Effect) =>
    status === "revived" &&
    (booked.byHand(after, booking.date) || done.some(({ bookingId }) => bookingId === booking.id));
  return effects.map((effect) =>
    isDouble(effect) ? { ...effect, status: "kept", partnerId: null, needsSlot: false } : effect,
  );
}

/** A booking that has begun, or that staff cancelled, has none. */
export function effectsOf(tx: Context, changes: Change[], bookings: BookingRow[]) {
  const own = groupBy(bookings, ({ subscriptionId }) => subscriptionId);
  const effects = changes.flatMap((change) =>
    (own.get(change.after.id) ?? []).flatMap(
      (booking) => effectOn(booking, change, tx.now()) ?? [],
    ),
  );
  return withoutDoubles(tx, effects);
}
