import { isDeepStrictEqual } from "node:util";
import { fieldsOf } from "core/bookingFields";
import { type LocalDate, repeatDates } from "core/time";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import { againstRule } from "../refusal";
import { bookDueDates } from "./book";
import { withSubscriptionsLock } from "./lock";
import { insertSubscriptions, newSubscription, subscriptionsWith } from "./store";
import { inWeekOrder, requireValidTerms } from "./terms";

interface Repeat {
  weekdays: number[];
  endDate: LocalDate;
}

/** Repeats a booking that has just been stored, as a subscription with the same id and slot. */
export const subscribeFromBooking = (ctx: Context, first: BookingRow, repeat: Repeat) =>
  withSubscriptionsLock(ctx, async (tx) => {
    const { date, slotStart, slotEnd, ...shared } = fieldsOf(first);
    const terms = {
      ...shared,
      weekdays: inWeekOrder(repeat.weekdays),
      windowStart: slotStart,
      windowEnd: slotEnd,
      startDate: date,
      endDate: repeat.endDate,
      partnerId: null,
    };
    const subscription = {
      ...newSubscription(tx, first.id, terms, first.createdBy),
      keepsSlot: true,
      repeatedFrom: date,
    };
    if ((await subscriptionsWith(tx, "id", [first.id])).length > 0) throw againstRule("id_in_use");
    await requireValidTerms(tx, subscription, terms, []);
    await insertSubscriptions(tx, [subscription]);
    await bookDueDates(tx, [subscription]);
  });

/** A booking that is sent again must ask for the dates that it asked for before. */
export async function requireSameRepeat(tx: Context, id: string, repeat: Repeat | null) {
  const [stored] = await subscriptionsWith(tx, "id", [id]);
  if (!stored?.repeatedFrom && !repeat) return;
  const isSame =
    stored?.endDate &&
    repeat &&
    isDeepStrictEqual(
      repeatDates(stored.startDate, stored.endDate, stored.weekdays),
      repeatDates(stored.startDate, repeat.endDate, repeat.weekdays),
    );
  if (!isSame) throw againstRule("id_in_use");
}
