import type { Point } from "core/geo";
import { groupBy } from "core/groupBy";
import {
  type CarToPlace,
  cutRuns,
  cutSlots,
  START_OF_DAY,
  type Stretch,
} from "core/subscription/slots";
import { dateOf, type LocalDate, type LocalTime, MINUTE_MS, timeOf } from "core/time";
import { sql } from "kysely";
import type { Context } from "../context";
import { NEVER } from "../db/tables";
import type { StoredSubscription } from "./store";

/** With more offers than this at the places, new cars begin runs of their own. */
const MOST_OFFERS_CONTINUED = 1000;

/** A car that needs a slot. Its id is the booking's, and `partnerId` is who should have it. */
export interface SlotRequest extends CarToPlace {
  date: LocalDate;
  partnerId: string | null;
}

/** `partnerId` is null where the car goes on offer. */
export interface Placement {
  slot: Stretch;
  partnerId: string | null;
}

export const placeOf = ({ lat, lng }: Point): string => `${lat},${lng}`;

/** Gives a function from a subscription to what cutting its slot needs to know. */
export async function carReader(ctx: Context) {
  const packages = await ctx.db.selectFrom("packages").select(["id", "minutes"]).execute();
  const lengths = new Map(packages.map(({ id, minutes }) => [id, minutes]));
  return (subscription: StoredSubscription): CarToPlace => {
    const { id, plate, bay, lat, lng, windowStart, windowEnd, keepsSlot, packageId } = subscription;
    const minutes = keepsSlot ? null : lengths.get(packageId)!;
    return { id, plate, bay, lat, lng, windowStart, windowEnd, minutes };
  };
}

/** The first whole minute of the date that is not in the past. */
export function earliestTime(date: LocalDate, nowMs: number): LocalTime {
  const nextMs = Math.ceil(nowMs / MINUTE_MS) * MINUTE_MS;
  const today = dateOf(nextMs);
  return date === today ? timeOf(nextMs) : date > today ? START_OF_DAY : "24:00";
}

async function slotsHeld(tx: Context, date: LocalDate, partnerIds: string[]) {
  if (partnerIds.length === 0) return [];
  return (
    tx.db
      .selectFrom("assignments")
      .innerJoin("bookings", "bookings.id", "assignments.bookingId")
      .select(["bookings.id", "assignments.partnerId", "slotStart", "slotEnd"])
      .where("assignments.partnerId", "in", partnerIds)
      .where("listedUntil", "=", NEVER)
      // Hidden from its index, since a date has far more bookings than these partners have jobs.
      .where(sql`bookings.date || ''`, "=", date)
      .execute()
  );
}

const partnersOff = async (tx: Context, date: LocalDate, partnerIds: string[]) => {
  if (partnerIds.length === 0) return [];
  const query = tx.db.selectFrom("days_off").select("partnerId").where("date", "=", date);
  const rows = await query.where("partnerId", "in", partnerIds).execute();
  return rows.map(({ partnerId }) => partnerId);
};

async function slotsOnOffer(tx: Context, date: LocalDate, places: Point[]) {
  if (places.length === 0) return [];
  const offers = await tx.db
    .selectFrom("bookings")
    .select(["id", "lat", "lng", "slotStart", "slotEnd"])
    .where("status", "=", sql.lit("open" as const))
    .where("date", "=", date)
    .where("lat", "in", [...new Set(places.map(({ lat }) => lat))])
    .limit(sql.lit(MOST_OFFERS_CONTINUED))
    .execute();
  return offers.length < MOST_OFFERS_CONTINUED ? offers : [];
}

async function layOutDate(tx: Context, date: LocalDate, requests: SlotRequest[]) {
  const now = earliestTime(date, tx.now());
  const moving = new Set(requests.map(({ id }) => id));
  const staying = <Row extends { id: string }>(rows: Row[]) =>
    rows.filter(({ id }) => !moving.has(id));
  const placed = new Map<string, Placement>();

  const carsOf = groupBy(requests, ({ partnerId }) => partnerId);
  const partnerIds = [...carsOf.keys()].filter((id) => id !== null);
  const off = await partnersOff(tx, date, partnerIds);
  const held = groupBy(staying(await slotsHeld(tx, date, partnerIds)), (job) => job.partnerId);
  for (const partnerId of partnerIds.filter((id) => !off.includes(id))) {
    for (const [id, slot] of cutSlots(carsOf.get(partnerId)!, held.get(partnerId) ?? [], now)) {
      placed.set(id, { slot, partnerId });
    }
  }

  const unplaced = requests.filter(({ id }) => !placed.has(id));
  const onOffer = groupBy(staying(await slotsOnOffer(tx, date, unplaced)), placeOf);
  for (const [place, cars] of groupBy(unplaced, placeOf)) {
    for (const [id, slot] of cutRuns(cars, onOffer.get(place) ?? [], now)) {
      placed.set(id, { slot, partnerId: null });
    }
  }
  return placed;
}

/** Each car's slot, by its id. One whose window has passed has none. Hold the partners' locks. */
export async function layOut(tx: Context, requests: SlotRequest[]) {
  const placed = new Map<string, Placement>();
  for (const [date, cars] of groupBy(requests, ({ date }) => date)) {
    for (const [id, placement] of await layOutDate(tx, date, cars)) placed.set(id, placement);
  }
  return placed;
}
