import type { Page } from "core/api/common";
import type { Payout, StaffPayout, Wallet, WalletEntry } from "core/api/wallet";
import type { PayoutsQuery } from "core/schemas/payout";
import { dateOf, type LocalDate, monthStart, startOf, toInstant, weekStart } from "core/time";
import type { Context } from "../context";
import { mapPage, newestFirst, pageOf } from "../db/paging";
import { found } from "../refusal";
import { heldFor } from "./held";
import { balanceOf } from "./ledger";
import { namedPayouts, staffPayoutView } from "./view";

export const listEntries = (
  ctx: Context,
  partnerId: string,
  cursor?: string,
): Promise<Page<WalletEntry>> =>
  pageOf(
    ctx.db
      .selectFrom("wallet_entries as entry")
      .leftJoin("bookings", "bookings.id", "entry.bookingId")
      .select(["entry.id", "entry.partnerId", "type", "amountPaise", "bookingId", "plate"])
      .select(["payoutId", "note", "position", "entry.createdAt"])
      .where("entry.partnerId", "=", partnerId),
    { by: ["entry.position"], direction: "desc" },
    cursor,
  );

export const listOwnPayouts = (
  ctx: Context,
  partnerId: string,
  cursor?: string,
): Promise<Page<Payout>> =>
  pageOf(
    ctx.db.selectFrom("payouts").selectAll().where("partnerId", "=", partnerId),
    newestFirst("payouts"),
    cursor,
  );

/** Credits less deductions. */
async function earnedSince(ctx: Context, partnerId: string, date: LocalDate): Promise<number> {
  const { earned } = await ctx.db
    .selectFrom("wallet_entries")
    .select((eb) => eb.fn.sum<number | null>("amountPaise").as("earned"))
    .where("partnerId", "=", partnerId)
    .where("createdAt", ">=", toInstant(startOf(date)))
    .where("type", "!=", "payout")
    .executeTakeFirstOrThrow();
  return earned ?? 0;
}

export async function walletOf(ctx: Context, partnerId: string): Promise<Wallet> {
  const today = dateOf(ctx.now());
  const [balancePaise, weekPaise, monthPaise, heldPaise, entries, payouts] = await Promise.all([
    balanceOf(ctx, partnerId),
    earnedSince(ctx, partnerId, weekStart(today)),
    earnedSince(ctx, partnerId, monthStart(today)),
    heldFor(ctx, partnerId),
    listEntries(ctx, partnerId),
    listOwnPayouts(ctx, partnerId),
  ]);
  return { balancePaise, heldPaise, weekPaise, monthPaise, entries, payouts };
}

export async function listPayouts(ctx: Context, filter: PayoutsQuery): Promise<Page<StaffPayout>> {
  let query = namedPayouts(ctx);
  if (filter.partnerId) query = query.where("partnerId", "=", filter.partnerId);
  if (filter.status) query = query.where("payouts.status", "=", filter.status);
  return mapPage(await pageOf(query, newestFirst("payouts"), filter.cursor), staffPayoutView);
}

export const payoutForStaff = async (ctx: Context, id: string): Promise<StaffPayout> =>
  staffPayoutView(found(await namedPayouts(ctx).where("payouts.id", "=", id).executeTakeFirst()));
