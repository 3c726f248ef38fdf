import { isUnpaid } from "core/api/wallet";
import type { PayRunInput, PayRunPaidInput } from "core/schemas/payRun";
import { v7 as newId } from "uuid";
import { type Context, instantNow, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import { found, requireAsSeen } from "../refusal";
import { requirePayoutsOpen } from "../restore/generations";
import { addPayouts, moveLockedPayouts } from "../wallet/payouts";
import { owedPartners, totalOwed } from "./next";

/** Creates a payout for every balance above zero. An id that has been used pays nothing more. */
export const startPayRun = (ctx: Context, { id, seenTotalPaise }: PayRunInput) =>
  inTransaction(ctx, async (tx) => {
    const isNew = await tx.db
      .insertInto("pay_runs")
      .values({ id, createdAt: instantNow(tx) })
      .onConflict((repeat) => repeat.column("id").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!isNew) return;
    await requirePayoutsOpen(tx);
    const locked = await lockPartners(tx.db, owedPartners(tx).clearSelect().select("id"));
    const lockedIds = new Set(locked.map((partner) => partner.id));
    // Read only now, since a run that held these locks a moment ago has emptied the balances.
    const payees = (await owedPartners(tx).execute()).filter((payee) => lockedIds.has(payee.id));
    requireAsSeen(seenTotalPaise, totalOwed(payees));
    const payouts = payees.map(({ id: partnerId, balancePaise }) => ({
      id: newId(),
      partnerId,
      amountPaise: balancePaise,
      payRunId: id,
    }));
    await addPayouts(tx, payouts);
  });

/** Marks the given payouts paid, or all that are unpaid. One that cannot be stops them all. */
export const markPayRunPaid = (ctx: Context, id: string, input: PayRunPaidInput) =>
  inTransaction(ctx, async (tx) => {
    const inRun = tx.db.selectFrom("payouts").where("payRunId", "=", id);
    const locked = await lockPartners(tx.db, inRun.select("partnerId"));
    const partners = new Map(locked.map((partner) => [partner.id, partner]));
    const payouts = await inRun.selectAll().execute();
    const byId = new Map(payouts.map((payout) => [payout.id, payout]));
    const chosen = input.payoutIds
      ? [...new Set(input.payoutIds)].map((payoutId) => found(byId.get(payoutId)))
      : payouts.filter(isUnpaid);
    await moveLockedPayouts(
      tx,
      chosen.map((payout) => ({ partner: found(partners.get(payout.partnerId)), payout })),
      { status: "paid", providerRef: input.providerRef },
    );
  });
