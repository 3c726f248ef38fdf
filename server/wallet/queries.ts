import type { Page } from "core/api/common";
import type { Payout, StaffPayout, Wallet, WalletEntry } from "core/api/wallet";
import type { PayoutsQuery } from "core/schemas/payout";
import { dateOf, type LocalDate, monthStart, startOf, toInstant, weekStart } from "core/time";
import type { Context } from "../context";
import { newestFirst, pageOf } from "../db/paging";
import { found } from "../refusal";
import { totalsBefore } from "./ledger";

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
      .select(["payoutId", "note", "entry.createdAt"])
      .where("entry.partnerId", "=", partnerId),
    { by: ["entry.createdAt"], direction: "desc" },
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

async function heldFor(ctx: Context, partnerId: string): Promise<number> {
  const { held } = await ctx.db
    .selectFrom("assignments")
    .select((eb) => eb.fn.sum<number | null>("heldPaise").as("held"))
    .where("partnerId", "=", partnerId)
    .where("reviewSince", "is not", null)
    .executeTakeFirstOrThrow();
  return held ?? 0;
}

export async function walletOf(ctx: Context, partnerId: string): Promise<Wallet> {
  const today = dateOf(ctx.now());
  const before = (date: LocalDate) => totalsBefore(ctx, partnerId, toInstant(startOf(date)));
  const [latest, beforeWeek, beforeMonth, heldPaise, entries, payouts] = await Promise.all([
    totalsBefore(ctx, partnerId),
    before(weekStart(today)),
    before(monthStart(today)),
    heldFor(ctx, partnerId),
    listEntries(ctx, partnerId),
    listOwnPayouts(ctx, partnerId),
  ]);
  return {
    balancePaise: latest.balancePaise,
    heldPaise,
    weekPaise: latest.earnedPaise - beforeWeek.earnedPaise,
    monthPaise: latest.earnedPaise - beforeMonth.earnedPaise,
    entries,
    payouts,
  };
}

const namedPayouts = (ctx: Context) =>
  ctx.db
    .selectFrom("payouts")
    .innerJoin("partners", "partners.id", "payouts.partnerId")
    .selectAll("payouts")
    .select("partners.fullName as partnerName");

export function listPayouts(ctx: Context, filter: PayoutsQuery): Promise<Page<StaffPayout>> {
  let query = namedPayouts(ctx);
  if (filter.partnerId) query = query.where("partnerId", "=", filter.partnerId);
  if (filter.status) query = query.where("payouts.status", "=", filter.status);
  return pageOf(query, newestFirst("payouts"), filter.cursor);
}

export const payoutForStaff = async (ctx: Context, id: string): Promise<StaffPayout> =>
  found(await namedPayouts(ctx).where("payouts.id", "=", id).executeTakeFirst());
