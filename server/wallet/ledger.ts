import type { Payout } from "core/api/wallet";
import { formatRupees } from "core/money";
import type { Instant } from "core/time";
import { type ExpressionBuilder, sql } from "kysely";
import { v7 as newId } from "uuid";
import { inChunks } from "../chunks";
import { type Context, instantNow } from "../context";
import { ONE } from "../db/paging";
import type { Tables, WalletEntryRow } from "../db/tables";
import { fieldAgainstRule } from "../refusal";

// Every write here needs the partner's lock.

type NewEntry = Pick<WalletEntryRow, "partnerId" | "type" | "amountPaise" | "onceKey"> &
  Partial<Pick<WalletEntryRow, "bookingId" | "payoutId" | "note">>;

interface PaidJob {
  id: string;
  bookingId: string;
  partnerId: string;
  payoutAmountPaise: number;
}

/** A column of each partner's newest entry, or 0, for a query that reads `partners`. */
const ofLastEntry = (
  eb: ExpressionBuilder<Tables, "partners">,
  column: "position" | "balancePaise",
) =>
  eb.cast<number>(
    eb.fn.coalesce(
      eb
        .selectFrom("wallet_entries")
        .select(column)
        .whereRef("wallet_entries.partnerId", "=", "partners.id")
        .orderBy("position", "desc")
        .limit(ONE),
      sql.lit(0),
    ),
    "bigint",
  );

/** The balance, as a column of a query that reads `partners`. */
export const balanceColumn = (eb: ExpressionBuilder<Tables, "partners">) =>
  ofLastEntry(eb, "balancePaise");

async function lastEntries(ctx: Context, partnerIds: string[]) {
  const rows = await ctx.db
    .selectFrom("partners")
    .select((eb) => [
      "id",
      ofLastEntry(eb, "position").as("position"),
      balanceColumn(eb).as("balancePaise"),
    ])
    .where("id", "in", partnerIds)
    .execute();
  return new Map(rows.map(({ id, ...last }) => [id, last]));
}

export const balanceOf = async (ctx: Context, partnerId: string): Promise<number> =>
  (await lastEntries(ctx, [partnerId])).get(partnerId)?.balancePaise ?? 0;

const append = (tx: Context, entries: NewEntry[]) =>
  inChunks(entries, async (chunk) => {
    const lastOf = await lastEntries(
      tx,
      chunk.map(({ partnerId }) => partnerId),
    );
    const rows = chunk.map((entry) => {
      const last = lastOf.get(entry.partnerId)!;
      last.position += 1;
      last.balancePaise += entry.amountPaise;
      return { id: newId(), createdAt: instantNow(tx), ...entry, ...last };
    });
    return tx.db.insertInto("wallet_entries").values(rows).execute();
  });

const creditOf = (job: PaidJob, note: string | null = null): NewEntry => ({
  partnerId: job.partnerId,
  bookingId: job.bookingId,
  type: "job_credit",
  amountPaise: job.payoutAmountPaise,
  onceKey: `credit ${job.id}`,
  note,
});

const deductionOf = (job: PaidJob, deductionPaise: number, note: string): NewEntry => ({
  partnerId: job.partnerId,
  bookingId: job.bookingId,
  type: "deduction",
  amountPaise: -deductionPaise,
  onceKey: `deduction ${job.id}`,
  note,
});

export const creditJob = (tx: Context, job: PaidJob, note?: string) =>
  append(tx, [creditOf(job, note)]);

export const creditJobLess = (tx: Context, job: PaidJob, deductionPaise: number, note: string) =>
  append(tx, [creditOf(job), deductionOf(job, deductionPaise, note)]);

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
  await append(tx, [deductionOf(job, paise, note)]);
}

/** A new payout takes its amount from the wallet, and a failed one gives it back. */
export const enterPayouts = (tx: Context, payouts: Payout[]) =>
  append(
    tx,
    payouts.map(({ id, partnerId, status, amountPaise, failureReason }) => ({
      partnerId,
      payoutId: id,
      type: "payout",
      amountPaise: status === "failed" ? amountPaise : -amountPaise,
      onceKey: `${status === "failed" ? "reversal" : "payout"} ${id}`,
      note: failureReason,
    })),
  );
