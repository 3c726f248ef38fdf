import type { Context } from "../context";

/** The pay of the partner's finished jobs that wait for staff. */
export async function heldFor(ctx: Context, partnerId: string): Promise<number> {
  const { held } = await ctx.db
    .selectFrom("assignments")
    .select((eb) => eb.fn.sum<number | null>("heldPaise").as("held"))
    .where("partnerId", "=", partnerId)
    .where("reviewSince", "is not", null)
    .executeTakeFirstOrThrow();
  return held ?? 0;
}
