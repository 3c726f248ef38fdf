import type { Payout } from "core/api/wallet";
import { formatRupees } from "core/money";
import type { Instant } from "core/time";
import { type ExpressionBuilder, sql } from "kysely";
import { v7 as newId } from "uuid";
import { type Context, instantNow } from "../context";
import { ONE } from "../db/paging";
import type { Tables, WalletEntryRow } from "../db/tables";
import { fieldAgainstRule } from "../refusal";

// Every write here needs the partner's lock.

type NewEntry = Pick<WalletEntryRow, "type" | "amountPaise" | "onceKey"> &
  Partial<Pick<WalletEntryRow, "bookingId" | "payoutId" | "note">>;

interface PaidJob {
  id: string;
  bookingId: string;
  partnerId: string;
  payoutAmountPaise: number;
}

async function lastEntry(ctx: Context, partnerId: string) {
  const last = await ctx.db
    .selectFrom("wallet_entries")
    .select(["position", "balancePaise"])
    .where("partnerId", "=", partnerId)
    .orderBy("position", "desc")
    .limit(ONE)
    .executeTakeFirst();
  return last ?? { position: 0, balancePaise: 0 };
}

export const balanceOf = async (ctx: Context, partnerId: string): Promise<number> =>
  (await lastEntry(ctx, partnerId)).balancePaise;

/** The balance, as a column of a query that reads `partners`. */
export const balanceColumn = (eb: ExpressionBuilder<Tables, "partners">) =>
  eb.cast<number>(
    eb.fn.coalesce(
      eb
        .selectFrom("wallet_entries")
        .select("balancePaise")
        .whereRef("wallet_entries.partnerId", "=", "partners.id")
        .orderBy("position", "desc")
        .limit(ONE),
      sql.lit(0),
    ),
    "bigint",
  );

async function append(tx: Context, partnerId: string, entries: NewEntry[]): Promise<void> {
  let last = await lastEntry(tx, partnerId);
  const rows = entries.map((entry) => {
    last = { position: last.position + 1, balancePaise: last.balancePaise + entry.amountPaise };
    return { id: newId(), partnerId, createdAt: instantNow(tx), ...entry, ...last };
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

const deductionOf = (job: PaidJob, deductionPaise: number, note: string): NewEntry => ({
  bookingId: job.bookingId,
  type: "deduction",
  amountPaise: -deductionPaise,
  onceKey: `deduction ${job.id}`,
  note,
});

export const creditJob = (tx: Context, job: PaidJob, note?: string) =>
  append(tx, job.partnerId, [creditOf(job, note)]);

export const creditJobLess = (tx: Context, job: PaidJob, deductionPaise: number, note: string) =>
  append(tx, job.partnerId, [creditOf(job), deductionOf(job, deductionPaise, note)]);

export async function creditedAt(ctx: Context, job: PaidJob): Promise<Instant | undefined> {
  const credit = await ctx.db
    .selectFrom("wallet_entries")
    .select("createdAt")
    .where("onceKey", "=", creditOf(job).onceKey)
    .executeTakeFirst();
  return credit?.createdAt;
}

/** Takes back part of a job's credit. It is refused if the money has been paid out since. */
export async function deductAfterCredit(tx: Context, job: PaidJob, paise: number, note: string) {
  const balancePaise = await balanceOf(tx, job.partnerId);
  if (paise > balancePaise) {
    const balance = formatRupees(balancePaise);
    throw fieldAgainstRule("amountPaise", "deduction_exceeds_balance", { balance });
  }
  await append(tx, job.partnerId, [deductionOf(job, paise, note)]);
}

/** A new payout takes its amount from the wallet, and a failed one gives it back. */
export function enterPayout(
  tx: Context,
  payout: Pick<Payout, "id" | "partnerId" | "status" | "amountPaise" | "failureReason">,
) {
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
