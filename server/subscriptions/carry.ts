import { type BookingFields, fieldsOf, isNotBegun } from "core/bookingFields";
import { endsBefore, isPaused, runsOn } from "core/subscription/dates";
import { changesOf } from "core/subscription/terms";
import { dateOf } from "core/time";
import { cancelBookings, editBookings, takeBack } from "../bookings/store";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import { assignAsPlaced, bookedDates, insertAsPlaced, missingDates } from "./book";
import { carReader, earliestTime, layOut } from "./layout";
import { aboutJobs, type News } from "./news";
import {
  bookingIdOf,
  regularPartnerOf,
  type StoredSubscription,
  updateSubscription,
} from "./store";

export interface Change {
  before: StoredSubscription;
  after: StoredSubscription;
}

/** What a change does to one booking. */
interface Effect extends Change {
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

async function saveWithheld(tx: Context, changes: Change[], effects: Effect[]) {
  const isWithheld = ({ status, booking }: Effect) =>
    status === "cancelled" || (status === "kept" && booking.status === "cancelled");
  const withheld = effects.filter(isWithheld);
  for (const { before, after } of changes) {
    const own = withheld.filter((effect) => effect.after === after);
    await updateSubscription(tx, {
      ...after,
      rev: before.rev + 1,
      withheldDates: own.map(({ booking }) => booking.date),
      madeOn: dateOf(tx.now()),
    });
  }
}

const bookingsOf = (effects: Effect[]) => effects.map(({ booking }) => booking);

const reopen = (tx: Context, bookings: BookingRow[]) =>
  inChunks(bookings, (chunk) =>
    tx.db
      .updateTable("bookings")
      .set({ status: "open", cancelReason: null })
      .where(
        "id",
        "in",
        chunk.map(({ id }) => id),
      )
      .returningAll()
      .execute(),
  );

/**
 * Stores the changes, and carries them to the dates not yet begun. `bookings` are the
 * subscriptions' own from today on, as `withSubscriptions` gives them.
 */
export async function applyChanges(
  tx: Context,
  changes: Change[],
  bookings: BookingRow[],
): Promise<News[]> {
  const effects = changes.flatMap((change) =>
    bookedDates([change.after], bookings).flatMap(
      ({ booking }) => effectOn(booking, change, tx.now()) ?? [],
    ),
  );
  const having = (status: Effect["status"]) => effects.filter((each) => each.status === status);
  await saveWithheld(tx, changes, effects);
  const cancelled = await cancelBookings(tx, bookingsOf(having("cancelled")), null);

  const carOf = await carReader(tx);
  const missing = await missingDates(
    tx,
    changes.map(({ after }) => after),
  );
  const retimed = effects
    .filter(({ needsSlot }) => needsSlot)
    .map(({ after, booking: { id, date }, partnerId }) => ({
      ...carOf(after),
      id,
      date,
      partnerId,
    }));
  const placed = await layOut(tx, [...retimed, ...missing]);

  const losesPartner = ({ booking, partnerId }: Effect) =>
    booking.partnerId !== null &&
    booking.partnerId !== (placed.get(booking.id) ?? { partnerId }).partnerId;
  const takenBack = await takeBack(
    tx,
    bookingsOf(having("kept").filter(losesPartner)),
    "reassigned",
  );

  const edits = effects.map((effect) => {
    const { booking, status, fields } = effect;
    const isHeld = status === "kept" && !losesPartner(effect);
    return {
      booking: isHeld ? booking : { ...booking, partnerId: null, assignmentId: null },
      changes: changesOf(booking, { ...fields, ...placed.get(booking.id)?.slot }),
    };
  });
  const edited = await editBookings(
    tx,
    edits.filter((edit) => Object.keys(edit.changes).length > 0),
  );

  await assignAsPlaced(tx, await reopen(tx, bookingsOf(having("revived"))), placed);
  await insertAsPlaced(tx, missing, placed);
  return [
    ...aboutJobs("dates_cancelled", cancelled),
    ...aboutJobs("dates_taken_back", takenBack),
    ...aboutJobs("dates_changed", edited),
  ];
}
