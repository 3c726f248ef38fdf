import type { Page } from "core/api/common";
import type { Subscription, SubscriptionDetail } from "core/api/subscription";
import type { SubscriptionsQuery } from "core/schemas/subscription";
import { covers, datesFrom, isPaused, statusOf } from "core/subscription/dates";
import { ENDING_SOON_DAYS } from "core/subscription/terms";
import { addDays, dateOf, type LocalDate } from "core/time";
import type { InferResult } from "kysely";
import type { Context } from "../context";
import { mapPage, type Order, pageOf } from "../db/paging";
import { matchesSearch } from "../db/search";
import { daysOffOf } from "../regularCars/daysOff";
import { found } from "../refusal";
import { dayBookings } from "./days";
import { regularCarsOf } from "./fit";
import { hasNotEnded, isErased, readSubscription } from "./store";

const COMING_DAYS = 14;

const BY_PLATE: Order = { by: ["plate", "subscriptions.id"], direction: "asc" };
const BY_END = ["endDate", "subscriptions.id"];

const selectSubscriptions = (ctx: Context) =>
  ctx.db
    .selectFrom("subscriptions")
    .innerJoin("packages", "packages.id", "subscriptions.packageId")
    .leftJoin("partners", "partners.id", "subscriptions.partnerId")
    .selectAll("subscriptions")
    .select(["packages.name as packageName", "partners.fullName as partnerName"]);

type Selected = InferResult<ReturnType<typeof selectSubscriptions>>[number];

function subscriptionView(row: Selected, today: LocalDate): Subscription {
  const stored = readSubscription(row);
  const {
    stopped,
    keepsSlot,
    repeatedFrom,
    withheldDates,
    madeOn,
    createdBy,
    createdAt,
    ...shown
  } = stored;
  return { status: statusOf(stored, today), erased: isErased(stored), ...shown };
}

export async function listSubscriptions(
  ctx: Context,
  { search, only, siteId, partnerId, cursor }: SubscriptionsQuery,
): Promise<Page<Subscription>> {
  const today = dateOf(ctx.now());
  let query = selectSubscriptions(ctx).where("plate", "!=", "");
  let order = BY_PLATE;
  if (search) query = query.where(matchesSearch("subscriptions.searchText", search));
  if (siteId) query = query.where("siteId", "=", siteId);
  if (partnerId) query = query.where("partnerId", "=", partnerId);
  if (only === "current" || only === "no_partner") query = query.where(hasNotEnded(today));
  if (only === "no_partner") {
    query = query.where((eb) =>
      eb("partnerAnswer", "is", null).or("partnerAnswer", "!=", "accepted"),
    );
  } else if (only === "ending") {
    query = query
      .where("endDate", ">=", today)
      .where("endDate", "<=", addDays(today, ENDING_SOON_DAYS));
    order = { by: BY_END, direction: "asc" };
  } else if (only === "ended") {
    query = query.where("endDate", "<", today);
    order = { by: BY_END, direction: "desc" };
  }
  return mapPage(await pageOf(query, order, cursor), (row) => subscriptionView(row, today));
}

export async function subscriptionDetail(ctx: Context, id: string): Promise<SubscriptionDetail> {
  const today = dateOf(ctx.now());
  const query = selectSubscriptions(ctx).where("subscriptions.id", "=", id);
  const subscription = subscriptionView(found(await query.executeTakeFirst()), today);
  const { partnerId, partnerAnswer, startDate } = subscription;
  const dates = datesFrom(startDate > today ? startDate : today, COMING_DAYS);
  const bookings = await dayBookings(ctx, id, dates);
  const daysOff = partnerId && partnerAnswer === "accepted" ? await daysOffOf(ctx, partnerId) : [];
  const cars = partnerId ? await regularCarsOf(ctx, partnerId) : [];
  const sameCar = selectSubscriptions(ctx)
    .where("plate", "=", subscription.plate)
    .where("subscriptions.id", "!=", id);
  return {
    ...subscription,
    fits: !cars.some((car) => car.id === id && !car.slot),
    sameCar: (await sameCar.where(hasNotEnded(today)).execute()).map((other) => ({
      id: other.id,
      packageName: other.packageName,
    })),
    comingDates: dates
      .filter((date) => covers(subscription, date) || bookings.has(date))
      .filter((date) => bookings.get(date)?.status !== "completed")
      .map((date) => ({
        date,
        paused: isPaused(subscription, date),
        dayOff: daysOff.includes(date),
        booking: bookings.get(date) ?? null,
      })),
  };
}
