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

const selectPartners = (ctx: Context, date: LocalDate) =>
  ctx.db
    .selectFrom("partners")
    .select(["id", "fullName", "phone", "dutyStartAt", "lastHeardAt"])
    .select(["lastLat", "lastLng", "lastLocAt"])
    .select((partner) =>
      partner
        .selectFrom("duty_sessions")
        .select(({ fn }) => fn.min("startAt").as("first"))
        .whereRef("partnerId", "=", "partners.id")
        .where("startAt", ">=", toInstant(startOf(date)))
        .where("startAt", "<", toInstant(startOf(addDays(date, 1))))
        .as("firstDutyAt"),
    );

type Visit = InferResult<ReturnType<typeof selectVisits>>[number];
type Partner = InferResult<ReturnType<typeof selectPartners>>[number];

export function sumCounts(parts: CarCounts[]): CarCounts {
  const sum = (name: keyof CarCounts) => parts.reduce((total, part) => total + part[name], 0);
  return { total: sum("total"), done: sum("done"), late: sum("late"), reported: sum("reported") };
}

/** The place with the earliest car to do, or else the one with the last car. */
function currentVisit(visits: Visit[]): Visit {
  const toDo = visits.filter(({ nextAt }) => nextAt);
  return toDo.length > 0
    ? toDo.reduce((a, b) => (b.nextAt! < a.nextAt! ? b : a))
    : visits.reduce((a, b) => (b.lastAt > a.lastAt ? b : a));
}

function partnerDayOf(
  partner: Partner,
  visits: Visit[],
  date: LocalDate,
  nowMs: number,
): PartnerDay {
  const counts = sumCounts(visits);
  const { place, nextAt } = currentVisit(visits);
  const position = pinOf({ lat: partner.lastLat, lng: partner.lastLng });
  const wasSeenToday = partner.lastLocAt && dateOf(Date.parse(partner.lastLocAt)) === date;
  const signs = {
    hasCarsToDo: nextAt !== null,
    isDue: nextAt !== null && startOf(date, nextAt) <= nowMs,
    isWorking:
      date === dateOf(nowMs) && (isOnDuty(partner, nowMs) || visits.some(({ begun }) => begun)),
    cameOnDuty: partner.firstDutyAt !== null || counts.done > 0,
    lastHeardAt: partner.lastHeardAt,
    lastSeenAtOwnPlace: Boolean(
      wasSeenToday && position && visits.some((visit) => distanceM(position, visit) <= ON_SITE_M),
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
  const partners = await inChunks([...visitsOf.keys()], (ids) =>
    selectPartners(ctx, date).where("id", "in", ids).execute(),
  );
  const nowMs = ctx.now();
  return partners.map((partner) => partnerDayOf(partner, visitsOf.get(partner.id)!, date, nowMs));
}
