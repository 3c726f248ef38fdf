import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import type { BookingInput } from "core/schemas/booking";
import { addDays, dateOf, repeatDates } from "core/time";
import { v5 as derivedId } from "uuid";
import { type Context, inTransaction } from "../context";
import { choosablePackage } from "../packages/packages";
import { badInput, requireSameContent } from "../refusal";
import { insertBookings } from "./store";

const laterId = (firstId: string, date: string) => derivedId(`${firstId}/${date}`, derivedId.URL);

type Details = Omit<BookingInput, "repeatUntil" | "repeatWeekdays">;

/** Whether this request has been stored before. Refuses one that reuses the id for something else. */
async function isStored(tx: Context, details: Details, dates: string[]) {
  const { id } = details;
  const first = await tx.db
    .selectFrom("bookings")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!first) return false;
  const possibleIds = Array.from({ length: LIMITS.repeatDays }, (_, days) =>
    laterId(id, addDays(first.date, days + 1)),
  );
  const later = await tx.db
    .selectFrom("bookings")
    .select("date")
    .where("id", "in", possibleIds)
    .execute();
  const storedDates = [first, ...later].map(({ date }) => date).sort();
  requireSameContent(
    { ...first, date: storedDates.join() },
    { ...details, notes: details.notes, date: dates.join() },
  );
  return true;
}

/** Makes a booking, or one for each day of a repeat. The first takes the given id. */
export const createBookings = (ctx: Context, input: BookingInput, createdBy: string) =>
  inTransaction(ctx, async (tx) => {
    const { repeatUntil, repeatWeekdays = [], ...details } = input;
    const dates = repeatUntil
      ? repeatDates(details.date, repeatUntil, repeatWeekdays)
      : [details.date];
    if (await isStored(tx, details, dates)) return;
    if (details.date < dateOf(tx.now())) throw badInput({ date: problem("date_in_past") });
    await choosablePackage(tx, details.packageId);
    const made = await insertBookings(
      tx,
      dates.map((date, index) => ({
        ...details,
        id: index === 0 ? details.id : laterId(details.id, date),
        date,
        createdBy,
      })),
    );
    // A request with the same id has just won the race.
    if (made.length < dates.length) await isStored(tx, details, dates);
  });
