import { fieldsOf } from "core/bookingFields";
import type { BookingInput } from "core/schemas/booking";
import { repeatDates } from "core/time";
import { type Context, inTransaction } from "../context";
import { choosablePackage } from "../packages/packages";
import { requireSameContent } from "../refusal";
import { withSubscriptionsLock } from "../subscriptions/lock";
import { requireSameRepeat, subscribeFromBooking } from "../subscriptions/repeat";
import { requireNotBookedTwice, requireSlotToCome } from "./rules";
import { insertBookings } from "./store";

/** A repeat also makes a subscription with the booking's id, and this is its first date. */
export const createBooking = (ctx: Context, input: BookingInput, createdBy: string) =>
  // The subscriptions' lock must come before the package's.
  (input.repeatUntil ? withSubscriptionsLock : inTransaction)(ctx, async (tx) => {
    const { id, repeatUntil: endDate, repeatWeekdays: weekdays = [] } = input;
    const repeat = endDate ? { weekdays, endDate } : null;
    const date = repeat ? repeatDates(input.date, repeat.endDate, weekdays)[0]! : input.date;
    const fields = fieldsOf({ ...input, date });

    /** Refuses a request that reuses the id for something else. */
    async function wasSentBefore() {
      const query = tx.db.selectFrom("bookings").selectAll().where("id", "=", id);
      const stored = await query.executeTakeFirst();
      if (!stored) return false;
      requireSameContent(stored, fields);
      await requireSameRepeat(tx, id, repeat);
      return true;
    }

    if (await wasSentBefore()) return;
    requireSlotToCome(tx, fields);
    await choosablePackage(tx, fields.packageId);
    await requireNotBookedTwice(tx, { id, ...fields });
    const subscriptionId = repeat && id;
    const [made] = await insertBookings(tx, [{ id, ...fields, subscriptionId, createdBy }]);
    // A request with the same id has just won the race.
    if (!made) await wasSentBefore();
    else if (repeat) await subscribeFromBooking(tx, made, repeat);
  });
