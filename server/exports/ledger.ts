import { setImmediate } from "node:timers/promises";
import type { WalletEntry } from "core/api/wallet";
import type { Context } from "../context";
import { type Cell, rupees } from "../sheets/exportWriter";
import { everyPage } from "./pages";
import { boundsOf, localTime, type Period } from "./period";

async function* everyPartner(ctx: Context) {
  const partners = ctx.db
    .selectFrom("partners")
    .select(["id", "createdAt", "fullName", "phone"])
    .where("role", "=", "partner");
  for await (const page of everyPage(partners, ["createdAt", "id"])) yield* page;
}

function entriesOf(ctx: Context, partnerId: string, period: Period) {
  const { start, end } = boundsOf(period);
  return ctx.db
    .selectFrom("wallet_entries as entry")
    .where("entry.partnerId", "=", partnerId)
    .where("entry.createdAt", ">=", start)
    .where("entry.createdAt", "<", end);
}

export const LEDGER_COLUMNS = [
  "time",
  "partner",
  "partnerPhone",
  "type",
  "amount",
  "balance",
  "plate",
  "jobDate",
  "reference",
  "note",
  "partnerId",
  "entryId",
] as const;

/** Each partner's entries together, oldest first, so that the balance runs down the page. */
export async function* ledgerRows(ctx: Context, period: Period): AsyncGenerator<Cell[]> {
  for await (const { id, fullName, phone } of everyPartner(ctx)) {
    const entries = entriesOf(ctx, id, period)
      .leftJoin("bookings", "bookings.id", "entry.bookingId")
      .leftJoin("payouts", "payouts.id", "entry.payoutId")
      .select([
        "entry.id",
        "entry.position",
        "entry.createdAt",
        "entry.type",
        "entry.amountPaise",
        "entry.note",
      ])
      .select(["entry.balancePaise", "bookings.plate", "bookings.date", "payouts.providerRef"]);
    for await (const page of everyPage(entries, ["entry.position"])) {
      yield* page.map((entry) => [
        localTime(entry.createdAt),
        fullName,
        phone,
        entry.type,
        rupees(entry.amountPaise),
        rupees(entry.balancePaise),
        entry.plate,
        entry.date,
        entry.providerRef,
        entry.note,
        id,
        entry.id,
      ]);
    }
  }
}

export const TOTAL_COLUMNS = [
  "partner",
  "partnerPhone",
  "jobs",
  "opening",
  "credited",
  "deducted",
  "paidOut",
  "closing",
  "partnerId",
] as const;

/** A row for each partner who has an entry in the period, or a balance carried through it. */
export async function* totalRows(ctx: Context, period: Period): AsyncGenerator<Cell[]> {
  for await (const { id, fullName, phone } of everyPartner(ctx)) {
    const { before } = await ctx.db
      .selectFrom("wallet_entries")
      .select(({ fn }) => fn.sum<number | null>("amountPaise").as("before"))
      .where("partnerId", "=", id)
      .where("createdAt", "<", boundsOf(period).start)
      .executeTakeFirstOrThrow();
    const opening = before ?? 0;
    const sums = await entriesOf(ctx, id, period)
      .select(({ fn }) => [
        "type",
        fn.countAll<number>().as("count"),
        fn.sum<number>("amountPaise").as("paise"),
      ])
      .groupBy("type")
      .execute();
    if (sums.length === 0 && opening === 0) continue;
    const of = (type: WalletEntry["type"]) =>
      sums.find((sum) => sum.type === type) ?? { count: 0, paise: 0 };
    const closing = sums.reduce((balance, { paise }) => balance + paise, opening);
    const amounts = [
      opening,
      of("job_credit").paise,
      -of("deduction").paise,
      -of("payout").paise,
      closing,
    ];
    yield [fullName, phone, of("job_credit").count, ...amounts.map(rupees), id];
    await setImmediate();
  }
}
