import type { Page } from "core/api/common";
import type { DayBooking, PastDay } from "core/api/subscription";
import { covers, datesFrom, isPaused } from "core/subscription/dates";
import { addDays, dateOf, type LocalDate } from "core/time";
import type { Context } from "../context";
import { photosOfBookings } from "../jobs/proof";
import { found } from "../refusal";
import { type StoredSubscription, subscriptionsWith } from "./store";

const DAYS_A_PAGE = 14;

/** The subscription's bookings on these dates, by date. */
export async function dayBookings(ctx: Context, subscriptionId: string, dates: LocalDate[]) {
  const rows = await ctx.db
    .selectFrom("bookings")
    .leftJoin("partners", "partners.id", "bookings.partnerId")
    .select(["bookings.id", "date", "bookings.status", "slotStart", "slotEnd"])
    .select(["partners.fullName as partnerName", "lastHeardAt as partnerLastHeardAt"])
    .where("subscriptionId", "=", subscriptionId)
    .where("date", "in", dates)
    .execute();
  return new Map<LocalDate, DayBooking>(rows.map(({ date, ...booking }) => [date, booking]));
}

function outcomeOf(subscription: StoredSubscription, date: LocalDate, booking?: DayBooking) {
  if (booking?.status === "completed") return "done";
  if (isPaused(subscription, date)) return "paused";
  return booking?.status === "cancelled" ? "cancelled" : "missed";
}

/** Newest first, a fortnight to a page. Today is among them once it is done. */
export async function pastDays(
  ctx: Context,
  id: string,
  cursor?: LocalDate,
): Promise<Page<PastDay>> {
  const subscription = found((await subscriptionsWith(ctx, "id", [id]))[0]);
  const today = dateOf(ctx.now());
  // Days from before it was entered were never ours to do.
  const entered = dateOf(Date.parse(subscription.createdAt));
  const { newest } = await ctx.db
    .selectFrom("bookings")
    .select((eb) => eb.fn.max<LocalDate | null>("date").as("newest"))
    .where("subscriptionId", "=", id)
    .executeTakeFirstOrThrow();
  const final = [subscription.endDate ?? today, newest ?? entered].sort()[1]!;
  const last = cursor && cursor < today ? cursor : final < today ? final : today;
  const first = addDays(last, 1 - DAYS_A_PAGE);
  const dates = datesFrom(first, DAYS_A_PAGE).reverse();

  const bookings = await dayBookings(ctx, id, dates);
  const photos = await photosOfBookings(
    ctx,
    [...bookings.values()].map((booking) => booking.id),
  );
  const items = dates
    .filter((date) => bookings.has(date) || (date > entered && covers(subscription, date)))
    .map((date): PastDay => {
      const booking = bookings.get(date);
      const outcome = outcomeOf(subscription, date, booking);
      return {
        date,
        outcome,
        booking: booking ?? null,
        photos: (booking && photos.get(booking.id)) ?? [],
      };
    })
    .filter(({ date, outcome }) => date < today || outcome === "done");
  return { items, next: first > entered ? addDays(first, -1) : null };
}
