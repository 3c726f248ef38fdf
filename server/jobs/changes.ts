import { type Instant, toInstant } from "core/time";
import type { Context } from "../context";
import { ONE } from "../db/paging";

// A partner's job changes are ordered by a counter, so that a step of the server's clock can hide
// none. Under the partner's lock, each change gets more than the one before. The counter is written
// as an instant and jumps ahead to the clock, so any real instant is also a valid `since`.

const NO_CHANGE = toInstant(0);

async function lastChanges(ctx: Context, partnerIds: string[]) {
  const rows = await ctx.db
    .selectFrom("partners")
    .select((eb) => [
      "id",
      eb
        .selectFrom("assignments")
        .select("changedAt")
        .whereRef("partnerId", "=", "partners.id")
        .orderBy("changedAt", "desc")
        .limit(ONE)
        .as("last"),
    ])
    .where("id", "in", partnerIds)
    .execute();
  return (partnerId: string) => rows.find(({ id }) => id === partnerId)?.last ?? NO_CHANGE;
}

/** What `GET /jobs` would give as `since` now. It differs once any job has changed. */
export const lastJobChange = async (ctx: Context, partnerId: string): Promise<Instant> =>
  (await lastChanges(ctx, [partnerId]))(partnerId);

/** Gives the number of each partner's next change. It needs their locks. */
export async function nextJobChanges(tx: Context, partnerIds: string[]) {
  const lastOf = await lastChanges(tx, [...new Set(partnerIds)]);
  return (partnerId: string): Instant =>
    toInstant(Math.max(tx.now(), Date.parse(lastOf(partnerId)) + 1));
}
