import { SECOND_MS } from "core/time";
import { type Context, inTransaction, instantNow } from "../context";
import { batched } from "../db/batch";
import type { PartnerRow } from "../db/tables";
import { lockFreePartners } from "./freePartners";

/** Longer than the gap between pings, which set the time themselves, so duty costs no more writes. */
const PRECISION_MS = 90 * SECOND_MS;
const PARTNERS_PER_COMMIT = 500;

/** Returns the function that keeps `lastHeardAt`. Call it with the account of every request. */
export function heardRecorder(ctx: Context) {
  const store = batched(PARTNERS_PER_COMMIT, (ids: string[]) =>
    inTransaction(ctx, async (tx) => {
      await tx.db
        .updateTable("partners")
        .set({ lastHeardAt: instantNow(tx) })
        .where("id", "in", lockFreePartners(tx.db, ids).select("id"))
        .where("deletedAt", "is", null)
        .execute();
      return ids;
    }),
  );
  return async ({ id, role, status, lastHeardAt }: PartnerRow): Promise<void> => {
    if (role !== "partner" || status !== "approved") return;
    if (lastHeardAt && Math.abs(ctx.now() - Date.parse(lastHeardAt)) < PRECISION_MS) return;
    // Reads must go on working on a full disk.
    await store(id).catch(() => {});
  };
}
