import { randomInt } from "node:crypto";
import type { ResetCode } from "core/api/partner";
import { problem, type ProblemCode } from "core/problem";
import { DAY_MS, toInstant } from "core/time";
import { type Context, instantNow, inTransaction, withPartner } from "../context";
import { addPartner, type NewPartner } from "../partners/profile";
import { againstRule, badInput } from "../refusal";
import { countGuess, forgetGuesses } from "./guesses";
import { digestOf, hashPassword, passwordMatches } from "./secrets";
import { signOutEverywhere } from "./tokens";

const RESET_CODE_DIGITS = 8;
const RESET_CODE_LIFE_MS = DAY_MS;

const wrong = (field: string, code: ProblemCode) => badInput({ [field]: problem(code) });

const credentialsOf = (ctx: Context, phone: string) =>
  ctx.db.selectFrom("credentials").selectAll().where("phone", "=", phone).executeTakeFirst();

/** Resolves to the new partner's id. */
export const createAccount = (ctx: Context, details: NewPartner, passwordHash: string) =>
  inTransaction(ctx, async (tx) => {
    const partnerId = await addPartner(tx, details);
    const added = await tx.db
      .insertInto("credentials")
      .values({ partnerId, phone: details.phone, passwordHash })
      .onConflict((conflict) => conflict.column("phone").doNothing())
      .returning("partnerId")
      .executeTakeFirst();
    if (!added) throw wrong("phone", "phone_taken");
    return partnerId;
  });

export async function signIn(ctx: Context, phone: string, password: string): Promise<string> {
  await countGuess(ctx, phone);
  const credentials = await credentialsOf(ctx, phone);
  if (!credentials || !(await passwordMatches(credentials.passwordHash, password))) {
    throw wrong("password", "wrong_password");
  }
  await forgetGuesses(ctx, phone);
  return credentials.partnerId;
}

export const issueResetCode = (ctx: Context, partnerId: string): Promise<ResetCode> =>
  withPartner(ctx, partnerId, async (tx) => {
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, "0");
    const expiresAt = toInstant(tx.now() + RESET_CODE_LIFE_MS);
    const credentials = await tx.db
      .updateTable("credentials")
      .set({ resetCodeHash: digestOf(code), resetExpiresAt: expiresAt })
      .where("partnerId", "=", partnerId)
      .returning("phone")
      .executeTakeFirst();
    if (!credentials) throw againstRule("partner_deleted");
    await forgetGuesses(tx, credentials.phone);
    // At once, since the phone may have been stolen.
    await signOutEverywhere(tx, partnerId);
    return { code, expiresAt };
  });

export async function resetPassword(ctx: Context, phone: string, code: string, password: string) {
  await countGuess(ctx, phone);
  const credentials = await credentialsOf(ctx, phone);
  if (!credentials) throw wrong("code", "wrong_reset_code");
  const passwordHash = await hashPassword(password);
  return withPartner(ctx, credentials.partnerId, async (tx, { id }) => {
    const { numUpdatedRows } = await tx.db
      .updateTable("credentials")
      .set({ passwordHash, resetCodeHash: null, resetExpiresAt: null })
      .where("partnerId", "=", id)
      .where("resetCodeHash", "=", digestOf(code))
      .where("resetExpiresAt", ">", instantNow(tx))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw wrong("code", "wrong_reset_code");
    await forgetGuesses(tx, phone);
    await signOutEverywhere(tx, id);
    return id;
  });
}
