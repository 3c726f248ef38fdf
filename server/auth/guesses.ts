import { RATE_LIMITS } from "core/limits";
import { MINUTE_MS, toInstant } from "core/time";
import { type Context, instantNow } from "../context";
import { tooManyRequests } from "../http/rateLimits";
import { digestOf } from "./secrets";

const { max, minutes } = RATE_LIMITS.guessesPerPhone;

/** Counted before the password is checked, so that guesses sent side by side all count. */
export async function countGuess(ctx: Context, phone: string): Promise<void> {
  const phoneHash = digestOf(phone);
  await ctx.db
    .deleteFrom("sign_in_tries")
    .where("phoneHash", "=", phoneHash)
    .where("expiresAt", "<=", instantNow(ctx))
    .execute();
  const { tries, expiresAt } = await ctx.db
    .insertInto("sign_in_tries")
    .values({ phoneHash, tries: 1, expiresAt: toInstant(ctx.now() + minutes * MINUTE_MS) })
    .onConflict((conflict) =>
      conflict
        .column("phoneHash")
        .doUpdateSet((eb) => ({ tries: eb("sign_in_tries.tries", "+", 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (tries > max) throw tooManyRequests(Date.parse(expiresAt) - ctx.now());
}

export const forgetGuesses = (ctx: Context, phone: string) =>
  ctx.db.deleteFrom("sign_in_tries").where("phoneHash", "=", digestOf(phone)).execute();
