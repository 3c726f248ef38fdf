import { addDays, dateOf, weekdayOf } from "core/time";
import { v5 as derivedId } from "uuid";
import type { Row } from "../database";
import type { MigratingDb } from "../migration";

// Formats 1 and 2 stored a repeated booking as one booking a date, for up to 31 days. They were
// created together, and each later id derives from the first id and the date.

const LONGEST_SERIES_DAYS = 31;

const SHARED_COLUMNS = [
  ...["id", "customerName", "customerPhone", "carMake", "carModel", "plate", "searchText", "notes"],
  ...["address", "lat", "lng", "packageId", "payoutAmountPaise", "createdBy", "createdAt"],
];

/** Each series, in order of date. */
function seriesAmong(bookings: Row[]): Row[][] {
  const alike = new Map<string, Row[][]>();
  for (const booking of bookings) {
    const key = [booking.createdAt, booking.plate, booking.slotStart].join();
    const known = alike.get(key) ?? [];
    const own = known.find(
      ([first]) => booking.id === derivedId(`${first!.id}/${booking.date}`, derivedId.URL),
    );
    if (own) own.push(booking);
    else alike.set(key, [...known, [booking]]);
  }
  return [...alike.values()].flat().filter((series) => series.length > 1);
}

function subscriptionOf(series: Row[]): Row {
  const first = series[0]!;
  const weekdays = new Set(series.map(({ date }) => weekdayOf(String(date))));
  return {
    ...Object.fromEntries(SHARED_COLUMNS.map((column) => [column, first[column]!])),
    rev: 1,
    weekdays: JSON.stringify([...weekdays].sort()),
    windowStart: first.slotStart!,
    windowEnd: first.slotEnd!,
    startDate: first.date!,
    endDate: series.at(-1)!.date!,
    repeatedFrom: first.date!,
    keepsSlot: 1,
    stopped: 0,
    pauses: "[]",
    withheldDates: "[]",
    madeOn: "",
  };
}

/** Makes a subscription of each series that has dates to come. Its bookings are only linked. */
export async function subscribeStoredSeries(db: MigratingDb, nowMs: number): Promise<void> {
  const today = dateOf(nowMs);
  const recent = await db
    .selectFrom("bookings")
    .select([...SHARED_COLUMNS, "date", "slotStart", "slotEnd", "status"])
    .where("date", ">", addDays(today, -LONGEST_SERIES_DAYS))
    .orderBy("date")
    .execute();
  for (const series of seriesAmong(recent)) {
    if (!series.some(({ date, status }) => date! >= today && status !== "cancelled")) continue;
    const subscription = subscriptionOf(series);
    const ids = series.map(({ id }) => id!);
    await db.insertInto("subscriptions").values(subscription).execute();
    await db
      .updateTable("bookings")
      .set({ subscriptionId: subscription.id })
      .where("id", "in", ids)
      .execute();
  }
}
