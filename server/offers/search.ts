import type { Offer, OfferPage } from "core/api/job";
import { distanceM, METRES_PER_DEGREE, metresPerDegreeEast, type Point } from "core/geo";
import { pinOf } from "core/job/progress";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { addDays, dateOf, type LocalDate } from "core/time";
import { sql } from "kysely";
import type { Context } from "../context";
import { PAGE_AND_ONE } from "../db/paging";
import type { BookingRow, PartnerRow } from "../db/tables";
import { isOnDuty } from "../duty/windows";
import { badInput } from "../refusal";

/** A busy city fills a page within the first ring, and is spared a search of the whole radius. */
const RING_WIDTHS_M = [2000, 5000, Infinity];
/** More than the flat distance can differ from the haversine, which has the last word. */
const SLACK_M = 1;

const lastLocation = (partner: PartnerRow) => pinOf({ lat: partner.lastLat, lng: partner.lastLng });

const offeredDates = (nowMs: number): LocalDate[] => [dateOf(nowMs), addDays(dateOf(nowMs), 1)];

export function isOfferedTo(partner: PartnerRow, booking: BookingRow, nowMs: number): boolean {
  const from = lastLocation(partner);
  return (
    isOnDuty(partner, nowMs) &&
    offeredDates(nowMs).includes(booking.date) &&
    from !== null &&
    distanceM(from, booking) <= partner.radiusKm * 1000
  );
}

/** Square metres from `from`, on a plane scaled at the middle latitude of the two points. */
function squaredDistance(from: Point) {
  const east = metresPerDegreeEast(from.lat);
  const taper = (metresPerDegreeEast(from.lat + 0.5) - metresPerDegreeEast(from.lat - 0.5)) / 2;
  return sql<number>`(power((lat - ${from.lat}) * ${METRES_PER_DEGREE}, 2)
    + power((lng - ${from.lng}) * (${east} + (lat - ${from.lat}) * ${taper}), 2))`;
}

/** A cursor is the last offer's id. Its distance would tell a partner too exactly where the car is. */
async function positionOf(ctx: Context, from: Point, id: string) {
  const position = await ctx.db
    .selectFrom("bookings")
    .select(["id", squaredDistance(from).as("squared")])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!position) throw badInput({ cursor: problem("bad_cursor") });
  return position;
}

function nearestInBox(ctx: Context, from: Point, reachM: number) {
  const north = reachM / METRES_PER_DEGREE;
  const east = reachM / metresPerDegreeEast(Math.min(89.9, Math.abs(from.lat) + north));
  return ctx.db
    .selectFrom("bookings")
    .select([
      "id",
      "lat",
      "lng",
      "date",
      "slotStart",
      "slotEnd",
      "packageName",
      "payoutAmountPaise",
    ])
    .select(squaredDistance(from).as("squared"))
    .where("status", "=", sql.lit("open"))
    .where("date", "in", offeredDates(ctx.now()))
    .where("lat", ">=", from.lat - north)
    .where("lat", "<=", from.lat + north)
    .where("lng", ">=", from.lng - east)
    .where("lng", "<=", from.lng + east)
    .orderBy("squared")
    .orderBy("id")
    .limit(PAGE_AND_ONE);
}

export async function listOffers(
  ctx: Context,
  me: PartnerRow,
  cursor?: string,
): Promise<OfferPage> {
  const from = lastLocation(me);
  if (!from || !isOnDuty(me, ctx.now())) return { items: [], next: null, located: from !== null };
  const radiusM = me.radiusKm * 1000;
  const after = cursor ? await positionOf(ctx, from, cursor) : undefined;

  let offers: Offer[] = [];
  for (const widthM of RING_WIDTHS_M) {
    const reachM = Math.min(radiusM, Math.sqrt(after?.squared ?? 0) + widthM);
    let query = nearestInBox(ctx, from, reachM + SLACK_M);
    if (after) {
      query = query.where(
        sql<boolean>`(${squaredDistance(from)}, id) > (${after.squared}, ${after.id})`,
      );
    }
    offers = (await query.execute()).flatMap((row) => {
      const metres = distanceM(from, row);
      if (metres > reachM) return [];
      const { id, date, slotStart, slotEnd, packageName, payoutAmountPaise } = row;
      const distanceKm = Math.round(metres / 100) / 10;
      return { id, distanceKm, date, slotStart, slotEnd, packageName, payoutAmountPaise };
    });
    if (offers.length > LIMITS.pageItems || reachM === radiusM) break;
  }
  const items = offers.slice(0, LIMITS.pageItems);
  return { items, next: offers.length > items.length ? items.at(-1)!.id : null, located: true };
}
