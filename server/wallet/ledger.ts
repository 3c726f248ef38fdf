import type { Payout } from "core/api/wallet";
import { type Instant, toInstant } from "core/time";
import { v7 as newId } from "uuid";
import type { Context } from "../context";
import { ONE } from "../db/paging";
import { NEVER, type WalletEntryRow } from "../db/tables";

// Every write here needs the partner's lock.

type NewEntry = Pick<WalletEntryRow, "type" | "amountPaise" | "onceKey"> &
  Partial<Pick<WalletEntryRow, "bookingId" | "payoutId" | "note">>;

interface PaidJob {
  id: string;
  bookingId: string;
  partnerId: string;
  payoutAmountPaise: number;
}

/** The running totals just before an instant, from one row however long the ledger is. */
export async function totalsBefore(ctx: Context, partnerId: string, instant: Instant = NEVER) {
  const last = await ctx.db
    .selectFrom("wallet_entries")
    .select(["balancePaise", "earnedPaise", "createdAt"])
    .where("partnerId", "=", partnerId)
    .where("createdAt", "<", instant)
    .orderBy("createdAt", "desc")
    .limit(ONE)
    .executeTakeFirst();
  return last ?? { balancePaise: 0, earnedPaise: 0, createdAt: toInstant(0) };
}

export const balanceOf = async (ctx: Context, partnerId: string): Promise<number> =>
  (await totalsBefore(ctx, partnerId)).balancePaise;

async function append(tx: Context, partnerId: string, entries: NewEntry[]): Promise<void> {
  let last = await totalsBefore(tx, partnerId);
  const rows = entries.map((entry) => {
    last = {
      balancePaise: last.balancePaise + entry.amountPaise,
      earnedPaise: last.earnedPaise + (entry.type === "payout" ? 0 : entry.amountPaise),
      // Always after the entry before, so that time is also the ledger's order.
      createdAt: toInstant(Math.max(tx.now(), Date.parse(last.createdAt) + 1)),
    };
    return { id: newId(), partnerId, ...entry, ...last };
  });
  await tx.db.insertInto("wallet_entries").values(rows).execute();
}

const creditOf = (job: PaidJob, note: string | null = null): NewEntry => ({
  bookingId: job.bookingId,
  type: "job_credit",
  amountPaise: job.payoutAmountPaise,
  onceKey: `credit ${job.id}`,
  note,
});

export const creditJob = (tx: Context, job: PaidJob, note?: string) =>
  append(tx, job.partnerId, [creditOf(job, note)]);

export const creditJobLess = (tx: Context, job: PaidJob, deductionPaise: number, note: string) =>
  append(tx, job.partnerId, [
    creditOf(job),
    {
      bookingId: job.bookingId,
      type: "deduction",
      amountPaise: -deductionPaise,
      onceKey: `deduction ${job.id}`,
      note,
    },
  ]);

/** A new payout takes its amount from the wallet, and a failed one gives it back. */
export function enterPayout(tx: Context, payout: Payout) {
  const failed = payout.status === "failed";
  const entry: NewEntry = {
    payoutId: payout.id,
    type: "payout",
    amountPaise: failed ? payout.amountPaise : -payout.amountPaise,
    onceKey: `${failed ? "reversal" : "payout"} ${payout.id}`,
    note: payout.failureReason,
  };
  return append(tx, payout.partnerId, [entry]);
}
