import { setImmediate } from "node:timers/promises";
import type { CarCounts, PartnerDay } from "core/api/day";
import { contactOf } from "core/day";
import { distanceM } from "core/geo";
import { groupBy } from "core/groupBy";
import { pinOf } from "core/job/progress";
import { ON_SITE_M } from "core/job/thresholds";
import { addDays, dateOf, type LocalDate, startOf, timeOf, toInstant } from "core/time";
import { type InferResult, sql } from "kysely";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import { isOnDuty } from "../duty/windows";

export const PLACE_NAME = sql<string>`coalesce("siteName", address)`;

export const IS_REPORTED = sql<boolean>`exists (
  select 1 from assignments where "bookingId" = bookings.id and "cannotDoAt" is not null)`;

/** A slot on `date` that ends by this time has ended. */
export function endedBy(date: LocalDate, nowMs: number): string {
  const today = dateOf(nowMs);
  return date === today ? timeOf(nowMs) : date < today ? "24:00" : "00:00";
}

const countOf = (condition: unknown) => sql<number>`count(*) filter (where ${condition})`;

/** One row for each partner and place. It reads that date's bookings and no others. */
function selectVisits(ctx: Context, date: LocalDate) {
  const toDo = sql`status != 'completed' and not ${IS_REPORTED}`;
  return ctx.db
    .selectFrom("bookings")
    .where("date", "=", date)
    .where("status", "not in", ["open", "cancelled"])
    .groupBy(["partnerId", "lat", "lng"])
    .select([
      sql<string>`"partnerId"`.as("partnerId"),
      "lat",
      "lng",
      sql<string>`min(${PLACE_NAME})`.as("place"),
      sql<number>`count(*)`.as("total"),
      countOf(sql`status = 'completed'`).as("done"),
      countOf(sql`${toDo} and "slotEnd" <= ${endedBy(date, ctx.now())}`).as("late"),
      countOf(IS_REPORTED).as("reported"),
      countOf(sql`${toDo} and status != 'accepted'`).as("begun"),
      sql<string | null>`min("slotStart") filter (where ${toDo})`.as("nextAt"),
      sql<string>`max("slotStart")`.as("lastAt"),
    ]);
}

/** What is the same for every row of a day. */
const timesOf = (date: LocalDate, nowMs: number) => ({
  nowMs,
  isToday: date === dateOf(nowMs),
  hasBegun: date <= dateOf(nowMs),
  timeReached: endedBy(date, nowMs),
  start: toInstant(startOf(date)),
  end: toInstant(startOf(addDays(date, 1))),
});
type Times = ReturnType<typeof timesOf>;

const selectPartners = (ctx: Context, { start, end }: Times) =>
  ctx.db
    .selectFrom("partners")
    .select(["id", "fullName", "phone", "dutyStartAt", "lastHeardAt"])
    .select(["lastLat", "lastLng", "lastLocAt"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("duty_sessions")
          .select("startAt")
          .whereRef("partnerId", "=", "partners.id")
          .where("startAt", ">=", start)
          .where("startAt", "<", end),
      ).as("beganDuty"),
    );

type Visit = InferResult<ReturnType<typeof selectVisits>>[number];
type Partner = InferResult<ReturnType<typeof selectPartners>>[number];

export function sumCounts(parts: CarCounts[]): CarCounts {
  const sum = { total: 0, done: 0, late: 0, reported: 0 };
  for (const { total, done, late, reported } of parts) {
    sum.total += total;
    sum.done += done;
    sum.late += late;
    sum.reported += reported;
  }
  return sum;
}

/** The place with the earliest car to do, or else the one with the last car. */
function currentVisit(visits: Visit[]): Visit {
  const toDo = visits.filter(({ nextAt }) => nextAt);
  return toDo.length > 0
    ? toDo.reduce((a, b) => (b.nextAt! < a.nextAt! ? b : a))
    : visits.reduce((a, b) => (b.lastAt > a.lastAt ? b : a));
}

function partnerDayOf(partner: Partner, visits: Visit[], times: Times): PartnerDay {
  const { nowMs, isToday, hasBegun, timeReached, start, end } = times;
  const counts = sumCounts(visits);
  const { place, nextAt } = currentVisit(visits);
  const { lastLat: lat, lastLng: lng, lastLocAt } = partner;
  const position = lastLocAt && start <= lastLocAt && lastLocAt < end && pinOf({ lat, lng });
  const signs = {
    hasCarsToDo: nextAt !== null,
    isDue: nextAt !== null && hasBegun && nextAt <= timeReached,
    isWorking: isToday && (isOnDuty(partner, nowMs) || visits.some(({ begun }) => begun)),
    cameOnDuty: Boolean(partner.beganDuty) || counts.done > 0,
    lastHeardAt: partner.lastHeardAt,
    lastSeenAtOwnPlace: Boolean(
      position && visits.some((visit) => distanceM(position, visit) <= ON_SITE_M),
    ),
  };
  return {
    partnerId: partner.id,
    partnerName: partner.fullName,
    phone: partner.phone,
    ...counts,
    place,
    placeCount: visits.length,
    nextAt,
    contact: contactOf(signs, nowMs),
    lastHeardAt: partner.lastHeardAt,
  };
}

/** A row for each partner who has work on the date, or for just the one named, in no order. */
export async function partnerDays(
  ctx: Context,
  date: LocalDate,
  partnerId?: string,
): Promise<PartnerDay[]> {
  const all = selectVisits(ctx, date);
  const visits = await (partnerId ? all.where("partnerId", "=", partnerId) : all).execute();
  const visitsOf = groupBy(visits, (visit) => visit.partnerId);
  const times = timesOf(date, ctx.now());
  return inChunks([...visitsOf.keys()], async (ids) => {
    // A city's day is thousands of rows, so other calls are let in between its parts.
    await setImmediate();
    const partners = await selectPartners(ctx, times).where("id", "in", ids).execute();
    return partners.map((partner) => partnerDayOf(partner, visitsOf.get(partner.id)!, times));
  });
}
