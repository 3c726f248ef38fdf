import { problem, type ProblemCode } from "core/problem";
import type { Insertable } from "kysely";
import { type Context, inTransaction } from "../context";
import type { Tables } from "../db/tables";
import { addPartner, type NewPartner } from "../partners/rows";
import { badInput, fieldAgainstRule } from "../refusal";
import { countGuess, forgetGuesses } from "./guesses";
import { passwordMatches } from "./secrets";

/** In place of the hash, until a new staff member has chosen a password. */
export const NO_PASSWORD = "";

export const wrongField = (field: string, code: ProblemCode) =>
  badInput({ [field]: problem(code) });

export const credentialsOf = (ctx: Context, phone: string) =>
  ctx.db.selectFrom("credentials").selectAll().where("phone", "=", phone).executeTakeFirst();

/** Resolves to whether the number was free. */
async function claimNumber(tx: Context, credentials: Insertable<Tables["credentials"]>) {
  const added = await tx.db
    .insertInto("credentials")
    .values(credentials)
    .onConflict((conflict) => conflict.column("phone").doNothing())
    .returning("partnerId")
    .executeTakeFirst();
  return added !== undefined;
}

/** Resolves to the new partner's id. */
export const createAccount = (ctx: Context, details: NewPartner, passwordHash: string) =>
  inTransaction(ctx, async (tx) => {
    const partnerId = await addPartner(tx, details);
    if (await claimNumber(tx, { partnerId, phone: details.phone, passwordHash })) return partnerId;
    throw wrongField("phone", "phone_taken");
  });

/** Frees the account's number, and resolves to what was stored. Call it with the partner's lock held. */
export const removeCredentials = (tx: Context, partnerId: string) =>
  tx.db
    .deleteFrom("credentials")
    .where("partnerId", "=", partnerId)
    .returningAll()
    .executeTakeFirst();

/** Call it with the partner's lock held. */
export async function changeSignInPhone(tx: Context, partnerId: string, phone: string) {
  // Not an update, which would fail with a database error when two accounts race for one number.
  const credentials = await removeCredentials(tx, partnerId);
  if (credentials && !(await claimNumber(tx, { ...credentials, phone }))) {
    throw fieldAgainstRule("phone", "phone_taken");
  }
}

export async function signIn(ctx: Context, phone: string, password: string): Promise<string> {
  await countGuess(ctx, phone);
  const credentials = await credentialsOf(ctx, phone);
  if (!credentials?.passwordHash || !(await passwordMatches(credentials.passwordHash, password))) {
    throw wrongField("password", "wrong_password");
  }
  await forgetGuesses(ctx, phone);
  return credentials.partnerId;
}
