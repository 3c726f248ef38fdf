import type { RevokeRequest } from "core/schemas/auth";
import { DAY_MS, HOUR_MS, toInstant } from "core/time";
import { type Context, instantNow, withPartner } from "../context";
import { NEVER, type PartnerRow } from "../db/tables";
import { endDuty } from "../duty/sessions";
import { updatePartner } from "../partners/rows";
import { digestOf, newSecret } from "./secrets";

const TOKEN_LIFE_MS = 30 * DAY_MS;
/** A token's expiry moves on no more often than this, so most calls write nothing. */
const SLIDE_STEP_MS = HOUR_MS;

export async function issueToken(ctx: Context, partnerId: string): Promise<string> {
  const token = newSecret();
  const expiresAt = toInstant(ctx.now() + TOKEN_LIFE_MS);
  await ctx.db
    .insertInto("tokens")
    .values({ hash: digestOf(token), partnerId, expiresAt })
    .execute();
  return token;
}

export async function accountOf(ctx: Context, token: string): Promise<PartnerRow | undefined> {
  const hash = digestOf(token);
  const account = await ctx.db
    .selectFrom("tokens")
    .innerJoin("partners", "partners.id", "tokens.partnerId")
    .selectAll("partners")
    .select("tokens.expiresAt")
    .where("tokens.hash", "=", hash)
    .executeTakeFirst();
  if (!account) return undefined;
  const leftMs = Date.parse(account.expiresAt) - ctx.now();
  if (leftMs <= 0) return undefined;
  if (leftMs < TOKEN_LIFE_MS - SLIDE_STEP_MS) {
    const expiresAt = toInstant(ctx.now() + TOKEN_LIFE_MS);
    await ctx.db
      .updateTable("tokens")
      .set({ expiresAt })
      .where("hash", "=", hash)
      .where("expiresAt", "<", expiresAt)
      .execute()
      // A full disk must not stop reads. The next call tries again.
      .catch(() => undefined);
  }
  return account;
}

export async function signOut(ctx: Context, { token, ...stamp }: RevokeRequest): Promise<void> {
  const account = await accountOf(ctx, token);
  if (!account) return;
  await withPartner(ctx, account.id, async (tx) => {
    await tx.db.deleteFrom("tokens").where("hash", "=", digestOf(token)).execute();
    await endDuty(tx, account.id, "sign_out", stamp);
    await updatePartner(tx, account.id, { pushToken: null });
  });
}

/** Call it with the partner's lock held. */
export async function signOutEverywhere(tx: Context, partnerId: string): Promise<void> {
  await tx.db.deleteFrom("tokens").where("partnerId", "=", partnerId).execute();
  await tx.db.deleteFrom("auth_codes").where("partnerId", "=", partnerId).execute();
  await endDuty(tx, partnerId, "reset_code");
  await updatePartner(tx, partnerId, { pushToken: null });
}

/** A deleted account's tokens open nothing. They stay so that its phone is told to erase its copy. */
export async function keepTokensAsDeleted(tx: Context, partnerId: string): Promise<void> {
  await tx.db
    .updateTable("tokens")
    .set({ expiresAt: NEVER })
    .where("partnerId", "=", partnerId)
    .execute();
}

export async function deleteExpiredSignIns(ctx: Context): Promise<void> {
  for (const table of ["tokens", "auth_codes", "sign_in_tries"] as const) {
    await ctx.db.deleteFrom(table).where("expiresAt", "<=", instantNow(ctx)).execute();
  }
}
