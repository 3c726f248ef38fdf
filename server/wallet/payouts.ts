import { NEXT_PAYOUT_STATUSES, type Payout } from "core/api/wallet";
import { bankReferenceIn } from "core/bankReference";
import { groupBy } from "core/groupBy";
import { formatRupees } from "core/money";
import type { PayoutInput, PayoutStatusInput, ReferenceInput } from "core/schemas/payout";
import { inChunks } from "../chunks";
import { type Context, instantNow, withPartner } from "../context";
import type { PartnerRow } from "../db/tables";
import { tellEach } from "../messages/system";
import { readPayTo } from "../partners/view";
import {
  againstRule,
  fieldAgainstRule,
  found,
  requireAsSeen,
  requireSameContent,
} from "../refusal";
import { requirePayoutsOpen } from "../restore/generations";
import { balanceOf, enterPayouts } from "./ledger";

type NewPayout = Pick<Payout, "id" | "partnerId" | "amountPaise"> & { payRunId?: string };

const findPayout = (ctx: Context, id: string) =>
  ctx.db.selectFrom("payouts").selectAll().where("id", "=", id).executeTakeFirst();

const announce = (
  tx: Context,
  payouts: Payout[],
  news: "requested" | "paid" | "failed" | "reference",
) =>
  tellEach(
    tx,
    payouts.map(({ partnerId, amountPaise, providerRef, failureReason }) => ({
      partnerId,
      template: {
        kind: `payout_${news}`,
        values: {
          amount: formatRupees(amountPaise),
          reference: providerRef ?? "",
          reason: failureReason ?? "",
        },
      },
    })),
  );

/** One for each partner. Call it with their locks held, once the balances are known to cover them. */
export async function addPayouts(tx: Context, details: NewPayout[]): Promise<void> {
  const now = instantNow(tx);
  const fresh = { status: "requested", createdAt: now, updatedAt: now } as const;
  const payouts = await inChunks(details, (chunk) =>
    tx.db
      .insertInto("payouts")
      .values(chunk.map((payout) => ({ ...payout, ...fresh })))
      .onConflict((repeat) => repeat.column("id").doNothing())
      .returningAll()
      .execute(),
  );
  if (payouts.length < details.length) throw againstRule("id_in_use");
  await enterPayouts(tx, payouts);
  await announce(tx, payouts, "requested");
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
    await addPayouts(tx, [details]);
  });

/** No free text is stored about someone whose data has been deleted. */
function referenceColumns(partner: PartnerRow, typed: string) {
  const bankRef = bankReferenceIn(typed, readPayTo(partner)?.accountNumber);
  return { bankRef, providerRef: partner.deletedAt ? bankRef : typed };
}

const update = (tx: Context, ids: string[], changes: Partial<Payout>) =>
  inChunks(ids, (chunk) =>
    tx.db
      .updateTable("payouts")
      .set({ ...changes, updatedAt: instantNow(tx) })
      .where("id", "in", chunk)
      .returningAll()
      .execute(),
  );

interface PayoutOf {
  partner: PartnerRow;
  payout: Payout;
}

/** The columns that a change of status sets, or null for an exact repeat. */
function statusColumns({ partner, payout: before }: PayoutOf, input: PayoutStatusInput) {
  const { status } = input;
  const reference = input.providerRef ? referenceColumns(partner, input.providerRef) : undefined;
  const failureReason = (status === "failed" && !partner.deletedAt && input.failureReason) || null;
  const isSameReference = !reference || reference.providerRef === before.providerRef;
  if (status === before.status && isSameReference && failureReason === before.failureReason)
    return null;
  if (status === "paid" && before.status === "paid") {
    throw againstRule("already_paid", { reference: before.providerRef ?? "" });
  }
  requireAsSeen(input.seenStatus, before.status);
  if (!NEXT_PAYOUT_STATUSES[before.status].includes(status)) throw againstRule("payout_step");
  if (status === "failed" && partner.deletedAt && !input.toDeletedAccount) {
    throw againstRule("payout_to_deleted");
  }
  return { status, failureReason, ...reference };
}

/** Gives payouts a status, all or none. Each is another partner's, whose lock is held. */
export async function moveLockedPayouts(tx: Context, all: PayoutOf[], input: PayoutStatusInput) {
  const changes = all.map((each) => ({ id: each.payout.id, columns: statusColumns(each, input) }));
  const updated: Payout[][] = [];
  for (const alike of groupBy(changes, ({ columns }) => JSON.stringify(columns)).values()) {
    const { columns } = alike[0]!;
    const ids = alike.map(({ id }) => id);
    if (columns) updated.push(await update(tx, ids, columns));
  }
  const moved = updated.flat();
  if (input.status === "failed") await enterPayouts(tx, moved);
  if (input.status !== "processing") await announce(tx, moved, input.status);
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
  withPayout(ctx, id, (tx, partner, payout) => moveLockedPayouts(tx, [{ partner, payout }], input));

export const correctReference = (ctx: Context, id: string, input: ReferenceInput) =>
  withPayout(ctx, id, async (tx, partner, payout) => {
    if (payout.status !== "paid") throw againstRule("not_paid");
    const reference = referenceColumns(partner, input.providerRef);
    if (reference.providerRef === payout.providerRef) return;
    requireAsSeen(input.seenProviderRef, payout.providerRef);
    await announce(tx, await update(tx, [id], reference), "reference");
  });
