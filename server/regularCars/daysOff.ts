import { problem } from "core/problem";
import type { DayOffInput } from "core/schemas/regularCar";
import { SUBSCRIPTION_LIMITS } from "core/subscription/terms";
import { addDays, dateOf, type LocalDate } from "core/time";
import { type Context, withPartner } from "../context";
import { requireAccess } from "../http/access";
import { endAssignments, unfinishedAssignments } from "../jobs/assignments";
import { noticeCancellations } from "../jobs/cancellations";
import { badInput, found } from "../refusal";
import { bookedDates, giveToRegularPartners } from "../subscriptions/book";
import { withSubscriptions } from "../subscriptions/lock";
import { regularPartnerOf, subscriptionsWith } from "../subscriptions/store";

/** From today on. */
export async function daysOffOf(ctx: Context, partnerId: string): Promise<LocalDate[]> {
  const rows = await ctx.db
    .selectFrom("days_off")
    .select("date")
    .where("partnerId", "=", partnerId)
    .where("date", ">=", dateOf(ctx.now()))
    .orderBy("date")
    .execute();
  return rows.map(({ date }) => date);
}

const takeDayOff = (ctx: Context, partnerId: string, date: LocalDate) =>
  withPartner(ctx, partnerId, async (tx, partner) => {
    requireAccess(partner, "partner");
    const isNew = await tx.db
      .insertInto("days_off")
      .values({ partnerId, date })
      .onConflict((taken) => taken.doNothing())
      .returning("date")
      .executeTakeFirst();
    if (!isNew) return;
    const notBegun = (await unfinishedAssignments(tx, partnerId)).filter(
      (job) => job.date === date && job.progress.status === "accepted",
    );
    const [dropped] = await endAssignments(tx, notBegun, "day_off", null);
    if (dropped?.endedAt) await noticeCancellations(tx, dropped, dropped.endedAt);
  });

/** The partner gets back those of the day's regular cars that nobody else has taken. */
async function workAfterAll(ctx: Context, partnerId: string, date: LocalDate) {
  const ids = (await subscriptionsWith(ctx, "partnerId", [partnerId])).map(({ id }) => id);
  await withSubscriptions(ctx, ids, [partnerId], async (tx, locked) => {
    requireAccess(found(locked.partners.find(({ id }) => id === partnerId)), "partner");
    const wasOff = await tx.db
      .deleteFrom("days_off")
      .where("partnerId", "=", partnerId)
      .where("date", "=", date)
      .returning("date")
      .executeTakeFirst();
    if (!wasOff) return;
    const cars = locked.subscriptions.filter((car) => regularPartnerOf(car) === partnerId);
    const bookings = locked.bookings.filter((booking) => booking.date === date);
    await giveToRegularPartners(tx, bookedDates(cars, bookings));
  });
}

export async function setDayOff(ctx: Context, partnerId: string, { date, off }: DayOffInput) {
  const today = dateOf(ctx.now());
  const max = SUBSCRIPTION_LIMITS.dayOffDaysAhead;
  if (date < today) throw badInput({ date: problem("date_in_past") });
  if (date > addDays(today, max)) throw badInput({ date: problem("too_far_ahead", { max }) });
  await (off ? takeDayOff : workAfterAll)(ctx, partnerId, date);
}
