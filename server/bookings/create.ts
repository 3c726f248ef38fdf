import { problem } from "core/problem";
import type { BookingInput } from "core/schemas/booking";
import { dateOf, repeatDates } from "core/time";
import { v5 as derivedId } from "uuid";
import { type Context, instantNow, inTransaction } from "../context";
import { searchTextOf } from "../db/search";
import { badInput } from "../refusal";

/** Makes a booking, or one for each day of a repeat. The first takes the given id. */
export const createBookings = (ctx: Context, input: BookingInput, createdBy: string) =>
  inTransaction(ctx, async (tx) => {
    const { id, repeatUntil, repeatWeekdays = [], ...details } = input;
    if (await tx.db.selectFrom("bookings").select("id").where("id", "=", id).executeTakeFirst()) {
      return;
    }
    if (details.date < dateOf(tx.now())) throw badInput({ date: problem("date_in_past") });
    const chosen = await tx.db
      .selectFrom("packages")
      .select(["name as packageName", "checklist"])
      .where("id", "=", details.packageId)
      .executeTakeFirst();
    if (!chosen) throw badInput({ packageId: problem("unknown_package") });

    const searchText = searchTextOf(details.customerName, details.plate, details.customerPhone);
    const shared = { ...details, ...chosen, searchText, createdBy, createdAt: instantNow(tx) };
    const dates = repeatUntil
      ? repeatDates(details.date, repeatUntil, repeatWeekdays)
      : [details.date];
    // The other ids follow from the first, so a racing repeat of the request adds nothing either.
    const bookings = dates.map((date, index) => ({
      ...shared,
      id: index === 0 ? id : derivedId(`${id}/${date}`, derivedId.URL),
      date,
      status: "open" as const,
    }));
    await tx.db
      .insertInto("bookings")
      .values(bookings)
      .onConflict((repeat) => repeat.doNothing())
      .execute();
    await tx.db
      .insertInto("customers")
      .values({ searchText })
      .onConflict((known) => known.doNothing())
      .execute();
  });
