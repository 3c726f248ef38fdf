import { hash } from "node:crypto";
import type { Offer, OfferPage } from "core/api/offer";
import { distanceM, METRES_PER_DEGREE, metresPerDegreeEast, type Point } from "core/geo";
import { pinOf } from "core/job/progress";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { dateOf, DAY_MS, type LocalDate } from "core/time";
import { sql } from "kysely";
import type { Context } from "../context";
import { PAGE_AND_ONE } from "../db/paging";
import type { BookingRow, PartnerRow } from "../db/tables";
import { isOnDuty } from "../duty/windows";
import { badInput } from "../refusal";

/** A busy city fills a page within the first ring, and is spared a search of the whole radius. */
const RING_WIDTHS_M = [2000, 5000, Infinity];
/** The search's flat distance is within a centimetre of the haversine, and must not offer in vain. */
const SLACK_M = 1;

const lastLocation = (partner: PartnerRow) => pinOf({ lat: partner.lastLat, lng: partner.lastLng });

const offeredDates = (nowMs: number): LocalDate[] => [dateOf(nowMs), dateOf(nowMs + DAY_MS)];

export function isOfferedTo(partner: PartnerRow, booking: BookingRow, nowMs: number): boolean {
  const from = lastLocation(partner);
  return (
    isOnDuty(partner, nowMs) &&
    offeredDates(nowMs).includes(booking.date) &&
    from !== null &&
    distanceM(from, booking) <= partner.radiusKm * 1000 + SLACK_M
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

type Position = Awaited<ReturnType<typeof positionOf>>;

type OfferRow = Omit<Offer, "distanceKm" | "placeKey"> & Point & { squared: number };

/**
 * Keyed, since a plain hash of a pin could be matched against every pin in the city. An HMAC takes
 * three times as long, and adds nothing once the digest is cut short.
 */
const placeKeyOf = (ctx: Context, { lat, lng }: Point) =>
  hash("sha256", `${ctx.secret} place ${lat},${lng}`, "base64url").slice(0, 12);

function offerViews(ctx: Context, rows: OfferRow[]): Offer[] {
  let placeKey = "";
  return rows.map((row, at) => {
    const { id, date, slotStart, slotEnd, packageName, payoutAmountPaise } = row;
    // One place's offers are equally far away, and so come together.
    if (row.lat !== rows[at - 1]?.lat || row.lng !== rows[at - 1]?.lng)
      placeKey = placeKeyOf(ctx, row);
    const distanceKm = Math.round(Math.sqrt(row.squared) / 100) / 10;
    return { id, placeKey, distanceKm, date, slotStart, slotEnd, packageName, payoutAmountPaise };
  });
}

/** Written as SQL, because Kysely's builder would add a tenth to the most frequent call. */
async function offersWithin(ctx: Context, from: Point, reachM: number, after?: Position) {
  const north = (reachM + SLACK_M) / METRES_PER_DEGREE;
  const east = (reachM + SLACK_M) / metresPerDegreeEast(Math.min(89.9, Math.abs(from.lat) + north));
  const [today, tomorrow] = offeredDates(ctx.now());
  const squared = squaredDistance(from);
  const { rows } = await sql<OfferRow>`
    select * from (
      select id, lat, lng, date, "slotStart", "slotEnd", "packageName", "payoutAmountPaise", ${squared} as squared
      from bookings
      where status = 'open' and date in (${today}, ${tomorrow})
        and lat between ${from.lat - north} and ${from.lat + north}
        and lng between ${from.lng - east} and ${from.lng + east}
        ${after ? sql`and (${squared}, id) > (${after.squared}, ${after.id})` : sql``}
      order by squared, id limit ${PAGE_AND_ONE}
    ) as nearest
    where squared <= ${reachM ** 2} order by squared, id`.execute(ctx.db);
  return rows;
}

async function nearestOffers(ctx: Context, from: Point, radiusM: number, cursor?: string) {
  const after = cursor ? await positionOf(ctx, from, cursor) : undefined;
  let offers: OfferRow[] = [];
  for (const widthM of RING_WIDTHS_M) {
    const reachM = Math.min(radiusM, Math.sqrt(after?.squared ?? 0) + widthM);
    offers = await offersWithin(ctx, from, reachM, after);
    if (offers.length > LIMITS.pageItems || reachM === radiusM) break;
  }
  return offers;
}

export async function listOffers(
  ctx: Context,
  me: PartnerRow,
  cursor?: string,
): Promise<OfferPage> {
  const from = lastLocation(me);
  const isOffered = from && isOnDuty(me, ctx.now());
  const offers = isOffered ? await nearestOffers(ctx, from, me.radiusKm * 1000, cursor) : [];
  const items = offers.slice(0, LIMITS.pageItems);
  const next = offers.length > items.length ? items.at(-1)!.id : null;
  return { items: offerViews(ctx, items), next, located: from !== null };
}
