import { randomInt } from "node:crypto";
import type { ResetCode } from "core/api/partner";
import { DAY_MS, toInstant } from "core/time";
import { type Context, instantNow, inTransaction, withPartner } from "../context";
import { lockPartners } from "../db/locks";
import { requireAccess } from "../http/access";
import { againstRule, found } from "../refusal";
import { credentialsOf, wrongField } from "./accounts";
import { countGuess, forgetGuesses } from "./guesses";
import { digestOf, hashPassword } from "./secrets";
import { signOutEverywhere } from "./tokens";

const CODE_DIGITS = 8;
const CODE_LIFE_MS = DAY_MS;
const NO_CODE = { resetCodeHash: null, resetExpiresAt: null, resetIssuedBy: null };

/** Locks the account and the issuer, so that no code slips out while its issuer is being removed. */
export async function lockForCode(tx: Context, accountId: string, staffId: string) {
  const locked = await lockPartners(tx.db, [accountId, staffId]);
  requireAccess(found(locked.find(({ id }) => id === staffId)), "staff");
  return found(locked.find(({ id }) => id === accountId));
}

/** Call it after `lockForCode`. */
export async function storeCode(tx: Context, accountId: string, staffId: string) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const expiresAt = toInstant(tx.now() + CODE_LIFE_MS);
  const { phone } = await tx.db
    .updateTable("credentials")
    .set({ resetCodeHash: digestOf(code), resetExpiresAt: expiresAt, resetIssuedBy: staffId })
    .where("partnerId", "=", accountId)
    .returning("phone")
    .executeTakeFirstOrThrow();
  await forgetGuesses(tx, phone);
  return { code, expiresAt };
}

export const issueResetCode = (ctx: Context, partnerId: string, staffId: string) =>
  inTransaction(ctx, async (tx): Promise<ResetCode> => {
    const partner = await lockForCode(tx, partnerId, staffId);
    if (partner.deletedAt) throw againstRule("partner_deleted");
    if (partner.role === "staff") throw againstRule("staff_password");
    // At once, since the phone may have been stolen.
    await signOutEverywhere(tx, partnerId);
    return storeCode(tx, partnerId, staffId);
  });

/** Codes from before issuers were recorded may be theirs too. */
export const voidCodesIssuedBy = (tx: Context, staffId: string) =>
  tx.db
    .updateTable("credentials")
    .set(NO_CODE)
    .where("resetExpiresAt", ">", toInstant(0))
    .where((eb) => eb("resetIssuedBy", "=", staffId).or("resetIssuedBy", "is", null))
    .execute();

/** Ends every sign-in and any code. Call it with the account's lock held. */
export async function setPassword(tx: Context, accountId: string, passwordHash: string) {
  const { phone } = await tx.db
    .updateTable("credentials")
    .set({ passwordHash, ...NO_CODE })
    .where("partnerId", "=", accountId)
    .returning("phone")
    .executeTakeFirstOrThrow();
  await forgetGuesses(tx, phone);
  await signOutEverywhere(tx, accountId);
}

export async function resetPassword(ctx: Context, phone: string, code: string, password: string) {
  await countGuess(ctx, phone);
  const credentials = await credentialsOf(ctx, phone);
  if (!credentials) throw wrongField("code", "wrong_reset_code");
  const passwordHash = await hashPassword(password);
  return withPartner(ctx, credentials.partnerId, async (tx, { id }) => {
    const { numUpdatedRows } = await tx.db
      .updateTable("credentials")
      .set(NO_CODE)
      .where("partnerId", "=", id)
      .where("resetCodeHash", "=", digestOf(code))
      .where("resetExpiresAt", ">", instantNow(tx))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw wrongField("code", "wrong_reset_code");
    await setPassword(tx, id, passwordHash);
    return id;
  });
}
