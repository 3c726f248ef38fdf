import { NEXT_PAYOUT_STATUSES, type Payout } from "core/api/wallet";
import { formatRupees } from "core/money";
import type { PayoutInput, PayoutStatusInput } from "core/schemas/payout";
import { type Context, instantNow, withPartner } from "../context";
import type { PartnerRow } from "../db/tables";
import { tellPartner } from "../messages/system";
import { againstRule, fieldAgainstRule, found, requireSameContent } from "../refusal";
import { balanceOf, enterPayout } from "./ledger";

const findPayout = (ctx: Context, id: string) =>
  ctx.db.selectFrom("payouts").selectAll().where("id", "=", id).executeTakeFirst();

async function announce(tx: Context, partner: PartnerRow, payout: Payout) {
  if (payout.status === "processing" || partner.deletedAt) return;
  await tellPartner(tx, partner.id, `payout_${payout.status}`, {
    amount: formatRupees(payout.amountPaise),
    reference: payout.providerRef ?? "",
    reason: payout.failureReason ?? "",
  });
}

export const createPayout = (ctx: Context, input: PayoutInput) =>
  withPartner(ctx, input.partnerId, async (tx, partner) => {
    const now = instantNow(tx);
    const payout = await tx.db
      .insertInto("payouts")
      .values({ ...input, status: "requested", createdAt: now, updatedAt: now })
      .onConflict((repeat) => repeat.column("id").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!payout) {
      return requireSameContent(found(await findPayout(tx, input.id)), input);
    }
    const balance = await balanceOf(tx, partner.id);
    if (payout.amountPaise > balance) {
      throw fieldAgainstRule("amountPaise", "exceeds_balance", { balance: formatRupees(balance) });
    }
    await enterPayout(tx, payout);
    await announce(tx, partner, payout);
  });

export async function movePayout(ctx: Context, id: string, input: PayoutStatusInput) {
  const { partnerId } = found(await findPayout(ctx, id));
  await withPartner(ctx, partnerId, async (tx, partner) => {
    const before = found(await findPayout(tx, id));
    const { status, providerRef = before.providerRef } = input;
    if (status === before.status) return;
    if (!NEXT_PAYOUT_STATUSES[before.status].includes(status)) throw againstRule("payout_step");
    const failureReason = (status === "failed" && input.failureReason) || null;
    const changes = { status, providerRef, failureReason, updatedAt: instantNow(tx) };
    await tx.db.updateTable("payouts").set(changes).where("id", "=", id).execute();
    if (status === "failed") await enterPayout(tx, { ...before, ...changes });
    await announce(tx, partner, { ...before, ...changes });
  });
}
