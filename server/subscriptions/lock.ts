import { dateOf } from "core/time";
import { withBookings } from "../bookings/lock";
import { inChunks } from "../chunks";
import { type Context, inTransaction } from "../context";
import type { BookingRow, PartnerRow } from "../db/tables";
import { type StoredSubscription, subscriptionsWith } from "./store";

/**
 * Slots and the rule against two subscriptions for one date both span many rows, so all work on
 * subscriptions takes turns. This lock comes before any partner's or booking's.
 */
export const withSubscriptionsLock = <Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
) =>
  inTransaction(ctx, async (tx) => {
    await tx.db
      .insertInto("subscriptions_lock")
      .values({ id: 1 })
      .onConflict((held) => held.column("id").doUpdateSet({ id: 1 }))
      .execute();
    return work(tx);
  });

export interface Locked {
  /** An id that is not a subscription's is left out. */
  subscriptions: StoredSubscription[];
  /** Theirs, from today on. */
  bookings: BookingRow[];
  partners: PartnerRow[];
}

/** Runs `work` with the subscriptions locked, along with their bookings and every partner involved. */
export const withSubscriptions = <Result>(
  ctx: Context,
  ids: string[],
  otherPartnerIds: (string | null | undefined)[],
  work: (tx: Context, locked: Locked) => Promise<Result>,
) =>
  withSubscriptionsLock(ctx, async (tx) => {
    const regulars = await inChunks(ids, (chunk) =>
      tx.db.selectFrom("subscriptions").select("partnerId").where("id", "in", chunk).execute(),
    );
    const coming = await inChunks(ids, (chunk) =>
      tx.db
        .selectFrom("bookings")
        .select("id")
        .where("subscriptionId", "in", chunk)
        .where("date", ">=", dateOf(tx.now()))
        .execute(),
    );
    const partnerIds = [...regulars.map(({ partnerId }) => partnerId), ...otherPartnerIds];
    return withBookings(
      tx,
      coming.map(({ id }) => id),
      partnerIds.map((id) => id ?? null),
      // Read last, since a suspension ends an arrangement under the partner's lock alone.
      async (_, bookings, partners) =>
        work(tx, { subscriptions: await subscriptionsWith(tx, "id", ids), bookings, partners }),
    );
  });
