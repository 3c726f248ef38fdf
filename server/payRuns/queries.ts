import type { Page } from "core/api/common";
import type { PayRun, PayRunWithPayouts } from "core/api/payRun";
import { UNPAID_STATUSES } from "core/api/wallet";
import { sql } from "kysely";
import type { Context } from "../context";
import { newestFirst, pageOf } from "../db/paging";
import { found } from "../refusal";
import { namedPayouts, staffPayoutView } from "../wallet/view";

const payRuns = (ctx: Context) =>
  ctx.db
    .selectFrom("pay_runs")
    .selectAll()
    .select((eb) => {
      const own = eb.selectFrom("payouts").whereRef("payRunId", "=", "pay_runs.id");
      const count = eb.fn.countAll<number>().as("count");
      const total = sql<number>`coalesce(sum("amountPaise"), 0)`.as("total");
      return [
        own.select(count).as("count"),
        own.select(total).as("totalPaise"),
        own.select(count).where("status", "in", UNPAID_STATUSES).as("unpaidCount"),
      ];
    })
    .$narrowType<Record<"count" | "totalPaise" | "unpaidCount", number>>();

/** A run that found no balance to pay is left out. */
export function listPayRuns(ctx: Context, cursor?: string): Promise<Page<PayRun>> {
  const withPayouts = payRuns(ctx).where((eb) =>
    eb.exists(eb.selectFrom("payouts").select("id").whereRef("payRunId", "=", "pay_runs.id")),
  );
  return pageOf(withPayouts, newestFirst("pay_runs"), cursor);
}

export const readPayRun = async (ctx: Context, id: string): Promise<PayRun> =>
  found(await payRuns(ctx).where("id", "=", id).executeTakeFirst());

export async function payRunWithPayouts(ctx: Context, id: string): Promise<PayRunWithPayouts> {
  const run = await readPayRun(ctx, id);
  const payouts = namedPayouts(ctx).where("payRunId", "=", id).orderBy("partners.searchText");
  return { ...run, payouts: (await payouts.execute()).map(staffPayoutView) };
}
