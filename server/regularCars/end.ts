import type { Context } from "../context";

/** Leaves the partner's regular cars with no partner. Call it with the partner's lock held. */
export async function endRegularCars(tx: Context, partnerId: string): Promise<void> {
  await tx.db
    .updateTable("subscriptions")
    .set((eb) => ({ partnerId: null, partnerAnswer: null, rev: eb("rev", "+", 1) }))
    .where("partnerId", "=", partnerId)
    .execute();
}
