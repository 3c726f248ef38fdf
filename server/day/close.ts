import type { PartOf } from "core/api/calls";
import type { FirstOf, UndoneCar } from "core/api/day";
import { isNotBegun } from "core/bookingFields";
import { isAtWork } from "core/day";
import { CARS_AT_ONCE } from "core/moveCars";
import type { LocalDate } from "core/time";
import { withBookings } from "../bookings/lock";
import { needsCancelling } from "../bookings/rules";
import { cancelBookings } from "../bookings/store";
import { bookingView, selectBookings } from "../bookings/views";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import type { AssignedJob } from "../jobs/assignments";
import { tellAboutJobs } from "../messages/system";
import { found } from "../refusal";
import { handleReportsOn } from "../staffNotices/notices";
import { endedBy, IS_REPORTED, partnerDays } from "./partnerDays";

/** Cars that were reported, or are unfinished after their slot. Those that may be done come last. */
export async function undoneCars(ctx: Context, date: LocalDate): Promise<FirstOf<UndoneCar>> {
  const atWork = (await partnerDays(ctx, date)).filter(({ contact }) => isAtWork(contact));
  const atWorkIds = new Set<string | null>(atWork.map(({ partnerId }) => partnerId));
  const undone = await ctx.db
    .selectFrom("bookings")
    .select(["id", "status", "partnerId", IS_REPORTED.as("reported")])
    .where("date", "=", date)
    .where("status", "not in", ["completed", "cancelled"])
    .where(({ or, eb }) => or([IS_REPORTED, eb("slotEnd", "<=", endedBy(date, ctx.now()))]))
    .orderBy("slotStart")
    .orderBy("id")
    .execute();
  const first = undone
    .map(({ id, status, partnerId, reported }) => ({
      id,
      mayBeDone: !reported && (!isNotBegun({ status }) || atWorkIds.has(partnerId)),
    }))
    .sort((a, b) => Number(a.mayBeDone) - Number(b.mayBeDone))
    .slice(0, CARS_AT_ONCE);
  const rows = await inChunks(
    first.map(({ id }) => id),
    (ids) => selectBookings(ctx).where("bookings.id", "in", ids).execute(),
  );
  const items = first.map(({ id, mayBeDone }) => ({
    ...bookingView(rows.find((row) => row.id === id)!),
    mayBeDone,
  }));
  return { items, total: undone.length };
}

export const closeCars = (ctx: Context, { cars }: PartOf<"POST /staff/day/close", "body">) =>
  withBookings(
    ctx,
    cars.map(({ bookingId }) => bookingId),
    [],
    async (tx, bookings) => {
      const jobs: AssignedJob[] = [];
      // By id, since a car may be named twice.
      const asked = new Map(cars.map((car) => [car.bookingId, car]));
      for (const [id, { reason, ...seen }] of asked) {
        const booking = found(bookings.find((each) => each.id === id));
        if (!needsCancelling(booking, reason, seen)) continue;
        jobs.push(...(await cancelBookings(tx, [booking], reason)));
      }
      await handleReportsOn(tx, [...asked.keys()]);
      await tellAboutJobs(tx, jobs, "day_closed");
      return { closed: asked.size };
    },
  );
