import type { FirstOf, OpenPlace } from "core/api/day";
import { groupBy } from "core/groupBy";
import { LIMITS } from "core/limits";
import { CARS_AT_ONCE } from "core/moveCars";
import type { LocalDate } from "core/time";
import { sql } from "kysely";
import type { Context } from "../context";
import { placeOf } from "../subscriptions/layout";
import { PLACE_NAME } from "./partnerDays";

// A literal, so that the index of open bookings is used.
export const selectOpen = (ctx: Context, date: LocalDate) =>
  ctx.db.selectFrom("bookings").where("date", "=", date).where("status", "=", sql.lit("open"));

/** The places that have open bookings, the earliest first. */
export async function openPlaces(ctx: Context, date: LocalDate): Promise<FirstOf<OpenPlace>> {
  const bookings = await selectOpen(ctx, date)
    .select(["id", "lat", "lng", "slotStart", "slotEnd", PLACE_NAME.as("place")])
    .orderBy("slotStart")
    .orderBy("id")
    .execute();
  const places = [...groupBy(bookings, placeOf).values()];
  const items = places.slice(0, LIMITS.pageItems).map((cars) => ({
    place: cars[0]!.place,
    date,
    slotStart: cars[0]!.slotStart,
    slotEnd: cars.map(({ slotEnd }) => slotEnd).reduce((a, b) => (a > b ? a : b)),
    count: cars.length,
    bookingIds: cars.slice(0, CARS_AT_ONCE).map(({ id }) => id),
  }));
  return { items, total: places.length };
}
