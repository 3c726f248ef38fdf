import { createHash } from "node:crypto";
import type { Versions } from "core/api/message";
import { dateOf } from "core/time";
import type { Context } from "../context";
import { newestFirst, ONE, pageOf } from "../db/paging";
import type { PartnerRow } from "../db/tables";
import { lastJobChange } from "../jobs/changes";
import { partnerView } from "../partners/view";
import { heldFor } from "../wallet/held";

const VERSION_LENGTH = 8;

const versionOf = (...facts: unknown[]): string =>
  createHash("sha256").update(JSON.stringify(facts)).digest("base64url").slice(0, VERSION_LENGTH);

async function walletFacts(ctx: Context, partnerId: string) {
  const lastEntry = await ctx.db
    .selectFrom("wallet_entries")
    .select("id")
    .where("partnerId", "=", partnerId)
    .orderBy("position", "desc")
    .limit(ONE)
    .execute();
  const held = await heldFor(ctx, partnerId);
  const payouts = ctx.db
    .selectFrom("payouts")
    .select(["id", "createdAt", "status", "providerRef"])
    .where("partnerId", "=", partnerId);
  return [lastEntry, held, await pageOf(payouts, newestFirst("payouts"), undefined)];
}

function accountFacts(ctx: Context, me: PartnerRow) {
  // Every ping changes these, and the phone has no use for them.
  const position = { lastLat: null, lastLng: null, lastLocAt: null };
  return [{ ...partnerView(me, ctx.now()), ...position }, ctx.operator];
}

/** Digests of what each reply is made from. None depends on the order of times, which a clock step upsets. */
export async function versionsOf(
  ctx: Context,
  me: PartnerRow,
  inboxFacts: unknown,
): Promise<Versions> {
  // The week's and month's totals, and which jobs are recent, change at midnight.
  const today = dateOf(ctx.now());
  return {
    jobs: versionOf(today, await lastJobChange(ctx, me.id)),
    wallet: versionOf(today, await walletFacts(ctx, me.id)),
    inbox: versionOf(inboxFacts),
    account: versionOf(accountFacts(ctx, me)),
  };
}
