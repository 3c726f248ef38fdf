import { groupBy } from "core/groupBy";
import { inWorkOrder } from "core/subscription/slots";
import { dateOf } from "core/time";
import type { Context } from "../context";
import { lockPartners } from "../db/locks";
import { inBatches } from "./batches";
import { bookDueDates } from "./book";
import { placeOf } from "./layout";
import { withSubscriptionsLock } from "./lock";
import { hasNotEnded, subscriptionsWith } from "./store";

/** Makes the bookings that have come due. It is safe to repeat, and to run in several processes. */
export async function makeDueBookings(ctx: Context): Promise<void> {
  const today = dateOf(ctx.now());
  const due = await ctx.db
    .selectFrom("subscriptions")
    .select(["id", "plate", "bay", "lat", "lng", "windowEnd", "partnerId", "partnerAnswer"])
    .where(hasNotEnded(today))
    .where("madeOn", "!=", today)
    .execute();
  // Cars that share a partner's day, or a place's runs, follow each other in their order of work.
  const days = groupBy(due, (car) =>
    car.partnerAnswer === "accepted" ? car.partnerId : placeOf(car),
  );
  await inBatches([...days.values()].flatMap(inWorkOrder), (batch) =>
    withSubscriptionsLock(ctx, async (tx) => {
      const ids = batch.map(({ id }) => id);
      const partners = tx.db.selectFrom("subscriptions").select("partnerId").where("id", "in", ids);
      await lockPartners(tx.db, partners.$narrowType<{ partnerId: string }>());
      const subscriptions = await subscriptionsWith(tx, "id", ids);
      await bookDueDates(
        tx,
        subscriptions.filter(({ madeOn }) => madeOn !== today),
      );
    }),
  );
}
