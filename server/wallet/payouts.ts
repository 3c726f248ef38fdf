import { NEXT_PAYOUT_STATUSES, type Payout } from "core/api/wallet";
import { bankReferenceIn } from "core/bankReference";
import { formatRupees } from "core/money";
import type { PayoutInput, PayoutStatusInput, ReferenceInput } from "core/schemas/payout";
import { type Context, instantNow, withPartner } from "../context";
import type { PartnerRow } from "../db/tables";
import { tellPartner } from "../messages/system";
import { readPayTo } from "../partners/view";
import {
  againstRule,
  fieldAgainstRule,
  found,
  requireAsSeen,
  requireSameContent,
} from "../refusal";
import { requirePayoutsOpen } from "../restore/generations";
import { balanceOf, enterPayout } from "./ledger";

type NewPayout = Pick<Payout, "id" | "partnerId" | "amountPaise"> & { payRunId?: string };

const findPayout = (ctx: Context, id: string) =>
  ctx.db.selectFrom("payouts").selectAll().where("id", "=", id).executeTakeFirst();

const announce = (
  tx: Context,
  payout: Payout,
  news: "requested" | "paid" | "failed" | "reference",
) =>
  tellPartner(tx, payout.partnerId, `payout_${news}`, {
    amount: formatRupees(payout.amountPaise),
    reference: payout.providerRef ?? "",
    reason: payout.failureReason ?? "",
  });

/** Call it with the partner's lock held, once the balance is known to cover it. */
export async function addPayout(tx: Context, details: NewPayout): Promise<void> {
  const now = instantNow(tx);
  const payout = await tx.db
    .insertInto("payouts")
    .values({ ...details, status: "requested", createdAt: now, updatedAt: now })
    .onConflict((repeat) => repeat.column("id").doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!payout) throw againstRule("id_in_use");
  await enterPayout(tx, payout);
  await announce(tx, payout, "requested");
}

export const createPayout = (ctx: Context, { seenBalancePaise, ...details }: PayoutInput) =>
  withPartner(ctx, details.partnerId, async (tx, partner) => {
    const earlier = await findPayout(tx, details.id);
    if (earlier) return requireSameContent(earlier, details);
    await requirePayoutsOpen(tx);
    const balance = await balanceOf(tx, partner.id);
    requireAsSeen(seenBalancePaise, balance);
    if (details.amountPaise > balance) {
      throw fieldAgainstRule("amountPaise", "exceeds_balance", { balance: formatRupees(balance) });
    }
    await addPayout(tx, details);
  });

/** No free text is stored about someone whose data has been deleted. */
function referenceColumns(partner: PartnerRow, typed: string) {
  const bankRef = bankReferenceIn(typed, readPayTo(partner)?.accountNumber);
  return { bankRef, providerRef: partner.deletedAt ? bankRef : typed };
}

const update = (tx: Context, id: string, changes: Partial<Payout>) =>
  tx.db
    .updateTable("payouts")
    .set({ ...changes, updatedAt: instantNow(tx) })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Call it with the partner's lock held. An exact repeat does nothing. */
export async function moveLockedPayout(
  tx: Context,
  partner: PartnerRow,
  before: Payout,
  input: PayoutStatusInput,
): Promise<void> {
  const { status } = input;
  const reference = input.providerRef ? referenceColumns(partner, input.providerRef) : undefined;
  const failureReason = (status === "failed" && !partner.deletedAt && input.failureReason) || null;
  const isSameReference = !reference || reference.providerRef === before.providerRef;
  if (status === before.status && isSameReference && failureReason === before.failureReason) return;
  if (status === "paid" && before.status === "paid") {
    throw againstRule("already_paid", { reference: before.providerRef ?? "" });
  }
  requireAsSeen(input.seenStatus, before.status);
  if (!NEXT_PAYOUT_STATUSES[before.status].includes(status)) throw againstRule("payout_step");
  if (status === "failed" && partner.deletedAt && !input.toDeletedAccount) {
    throw againstRule("payout_to_deleted");
  }
  const payout = await update(tx, before.id, { status, failureReason, ...reference });
  if (status === "failed") await enterPayout(tx, payout);
  if (status !== "processing") await announce(tx, payout, status);
}

async function withPayout(
  ctx: Context,
  id: string,
  change: (tx: Context, partner: PartnerRow, payout: Payout) => Promise<void>,
) {
  const { partnerId } = found(await findPayout(ctx, id));
  await withPartner(ctx, partnerId, async (tx, partner) =>
    change(tx, partner, found(await findPayout(tx, id))),
  );
}

export const movePayout = (ctx: Context, id: string, input: PayoutStatusInput) =>
  withPayout(ctx, id, (tx, partner, payout) => moveLockedPayout(tx, partner, payout, input));

export const correctReference = (ctx: Context, id: string, input: ReferenceInput) =>
  withPayout(ctx, id, async (tx, partner, payout) => {
    if (payout.status !== "paid") throw againstRule("not_paid");
    const reference = referenceColumns(partner, input.providerRef);
    if (reference.providerRef === payout.providerRef) return;
    requireAsSeen(input.seenProviderRef, payout.providerRef);
    await announce(tx, await update(tx, id, reference), "reference");
  });
