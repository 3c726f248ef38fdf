import { groupBy } from "core/groupBy";
import { dueDates, runsOn } from "core/subscription/dates";
import { dateOf, type LocalDate, slotsOverlap } from "core/time";
import { editBookings, insertBookings } from "../bookings/store";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import { assignEach } from "../jobs/assignments";
import { carReader, layOut, type Placement, type SlotRequest } from "./layout";
import { bookingIdOf, regularPartnerOf, type StoredSubscription } from "./store";

// Everything here needs the subscriptions' lock, and those of the partners and bookings.

/** A subscription with one of its bookings. */
export interface BookedDate {
  subscription: StoredSubscription;
  booking: BookingRow;
}

/** Gives each open booking to the partner in whose day it was placed. */
export async function assignAsPlaced(
  tx: Context,
  bookings: BookingRow[],
  placed: Map<string, Placement>,
) {
  const pairs = bookings.flatMap((booking) => {
    const partnerId = placed.get(booking.id)?.partnerId;
    return partnerId ? [{ booking, partnerId }] : [];
  });
  return assignEach(tx, pairs);
}

/** Gives functions that tell whether a date is booked, by the subscription itself or by hand. */
export async function bookedDays(
  tx: Context,
  subscriptions: StoredSubscription[],
  dates: LocalDate[],
) {
  const plates = [...new Set(subscriptions.map(({ plate }) => plate))];
  const bookings = await inChunks(plates, (chunk) =>
    tx.db
      .selectFrom("bookings")
      .select(["subscriptionId", "plate", "packageId", "status", "date", "slotStart", "slotEnd"])
      .where("plate", "in", chunk)
      .where("date", "in", dates)
      .execute(),
  );
  const byPlate = groupBy(bookings, ({ plate }) => plate);
  const on = ({ plate }: StoredSubscription, date: LocalDate) =>
    (byPlate.get(plate) ?? []).filter((booking) => booking.date === date);
  return {
    byItself: (subscription: StoredSubscription, date: LocalDate) =>
      on(subscription, date).some(({ subscriptionId }) => subscriptionId === subscription.id),
    byHand(subscription: StoredSubscription, date: LocalDate) {
      const window = { date, slotStart: subscription.windowStart, slotEnd: subscription.windowEnd };
      return on(subscription, date).some(
        (booking) =>
          booking.packageId === subscription.packageId &&
          booking.status !== "cancelled" &&
          slotsOverlap(booking, window),
      );
    },
  };
}

/** The due dates that have no booking, as requests for a slot. */
export async function missingDates(tx: Context, subscriptions: StoredSubscription[]) {
  const dates = dueDates(dateOf(tx.now()));
  const booked = await bookedDays(tx, subscriptions, dates);
  const carOf = await carReader(tx);
  return subscriptions.flatMap((subscription) =>
    dates
      .filter((date) => runsOn(subscription, date))
      .filter((date) => !booked.byItself(subscription, date) && !booked.byHand(subscription, date))
      .map((date) => ({
        ...carOf(subscription),
        id: bookingIdOf(subscription, date),
        date,
        partnerId: regularPartnerOf(subscription),
        subscription,
      })),
  );
}

export async function insertAsPlaced(
  tx: Context,
  missing: (SlotRequest & { subscription: StoredSubscription })[],
  placed: Map<string, Placement>,
) {
  const bookings = missing.flatMap(({ id, date, subscription }) => {
    const slot = placed.get(id)?.slot;
    return slot ? [{ ...subscription, ...slot, id, date, subscriptionId: subscription.id }] : [];
  });
  return assignAsPlaced(tx, await insertBookings(tx, bookings), placed);
}

export async function bookDueDates(tx: Context, subscriptions: StoredSubscription[]) {
  const missing = await missingDates(tx, subscriptions);
  await insertAsPlaced(tx, missing, await layOut(tx, missing));
  await inChunks(subscriptions, (chunk) =>
    tx.db
      .updateTable("subscriptions")
      .set({ madeOn: dateOf(tx.now()) })
      .where(
        "id",
        "in",
        chunk.map(({ id }) => id),
      )
      .execute(),
  );
}

/** Gives open bookings to their regular partners. One that does not fit stays on offer as it is. */
export async function giveToRegularPartners(tx: Context, dates: BookedDate[]) {
  const open = dates.filter(({ booking }) => booking.status === "open");
  const carOf = await carReader(tx);
  const requests = open.map(({ subscription, booking }) => {
    const { id, date, slotStart, slotEnd } = booking;
    const { keepsSlot, windowStart, windowEnd } = subscription;
    // Only staff put a slot outside the window, and then for a reason.
    const isFixed = keepsSlot || slotStart < windowStart || slotEnd > windowEnd;
    const own = isFixed && { windowStart: slotStart, windowEnd: slotEnd, minutes: null };
    return { ...carOf(subscription), ...own, id, date, partnerId: regularPartnerOf(subscription) };
  });
  const placed = await layOut(tx, requests);
  const edits = open.flatMap(({ booking }) => {
    const placement = placed.get(booking.id);
    return placement?.partnerId ? [{ booking, changes: placement.slot }] : [];
  });
  await editBookings(
    tx,
    edits.filter(
      ({ booking, changes }) =>
        booking.slotStart !== changes.slotStart || booking.slotEnd !== changes.slotEnd,
    ),
  );
  const moved = edits.map(({ booking, changes }) => ({ ...booking, ...changes }));
  await assignAsPlaced(tx, moved, placed);
}

/** Pairs each booking with its subscription, and leaves out those of any other. */
export function bookedDates(subscriptions: StoredSubscription[], bookings: BookingRow[]) {
  const own = groupBy(bookings, ({ subscriptionId }) => subscriptionId);
  return subscriptions.flatMap((subscription) =>
    (own.get(subscription.id) ?? []).map((booking): BookedDate => ({ subscription, booking })),
  );
}
