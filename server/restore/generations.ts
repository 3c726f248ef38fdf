import { randomBytes } from "node:crypto";
import type { Restore } from "core/api/restore";
import { DAY_MS, type Instant, toInstant } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, instantNow, inTransaction } from "../context";
import { ONE } from "../db/paging";
import type { Db } from "../db/tables";
import { againstRule } from "../refusal";

/** The server's clock may have been stepped between a backup and its restore. */
const CLOCK_SLACK_MS = 2 * DAY_MS;
/** Phones would show an unmarked restore within days. Later, one phone's word is not taken for it. */
const UNMARKED_PROOF_MS = 4 * DAY_MS;

/** For a backup that does not say when it was made: the time of the last thing that it holds. */
export async function lastWriteBefore(db: Db, limit: Instant): Promise<Instant> {
  const times: Instant[] = [];
  for (const table of ["partners", "bookings", "wallet_entries"] as const) {
    const { at } = await db
      .selectFrom(table)
      .select((eb) => eb.fn.max<Instant | null>("createdAt").as("at"))
      .where("createdAt", "<=", limit)
      .executeTakeFirstOrThrow();
    if (at) times.push(at);
  }
  return times.sort().at(-1) ?? limit;
}

/** Sign-ins and codes that have been ended since the backup are back, so staff's all end now. */
async function recordRestore(db: Db, backupAt: Instant, restoredAt: Instant) {
  await db.insertInto("restores").values({ id: newId(), backupAt, restoredAt }).execute();
  const staff = db.selectFrom("partners").select("id").where("role", "=", "staff");
  await db.deleteFrom("tokens").where("partnerId", "in", staff).execute();
  await db.deleteFrom("auth_codes").execute();
  await db
    .updateTable("credentials")
    .set({ resetCodeHash: null, resetExpiresAt: null, resetIssuedBy: null })
    .execute();
}

/** Reads which company's data this is. If it is a backup, a new generation starts. */
export const openInstallation = (db: Db, nowMs: number) =>
  db.transaction().execute(async (held) => {
    const { id, secret, backupAt, generation } = await held
      .selectFrom("installation")
      .selectAll()
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (!backupAt) return { id, secret, generation };
    const next = randomBytes(6).toString("base64url");
    const now = toInstant(nowMs);
    await held
      .updateTable("installation")
      .set({ generation: next, backupAt: null, upgradedAt: null, straysRemovedUntil: now })
      .execute();
    await recordRestore(held, backupAt, now);
    return { id, secret, generation: next };
  });

/**
 * For when a phone says that the generation has changed. Data that was upgraded from the first
 * release and never restored has had only one, so it must be a copy of an unmarked backup.
 */
export async function noticeUnmarkedRestore({ db, now }: Context): Promise<void> {
  const unmarked = await db
    .selectFrom("installation")
    .select("upgradedAt")
    .where("upgradedAt", ">=", toInstant(now() - UNMARKED_PROOF_MS))
    .$narrowType<{ upgradedAt: Instant }>()
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!unmarked) return;
  const { upgradedAt } = unmarked;
  await db.updateTable("installation").set({ upgradedAt: null }).execute();
  await recordRestore(db, await lastWriteBefore(db, upgradedAt), upgradedAt);
}

/** Whether an assignment that the server never heard of was accepted between a backup and its restore. */
export async function wasLostInRestore(ctx: Context, acceptedAt: Instant): Promise<boolean> {
  const acceptedMs = Date.parse(acceptedAt);
  const restores = await ctx.db
    .selectFrom("restores")
    .select("backupAt")
    .where("restoredAt", ">=", toInstant(acceptedMs - CLOCK_SLACK_MS))
    .execute();
  return restores.some(({ backupAt }) => Date.parse(backupAt) - CLOCK_SLACK_MS <= acceptedMs);
}

/** Of several, the one that goes back furthest. */
export async function uncheckedRestore(ctx: Context): Promise<Restore | null> {
  const restore = await ctx.db
    .selectFrom("restores")
    .select(["backupAt", "restoredAt"])
    .where("checkedAt", "is", null)
    .orderBy("backupAt")
    .limit(ONE)
    .executeTakeFirst();
  return restore ?? null;
}

export const confirmChecked = (ctx: Context) =>
  inTransaction(ctx, (tx) =>
    tx.db
      .updateTable("restores")
      .set({ checkedAt: instantNow(tx) })
      .where("checkedAt", "is", null)
      .execute(),
  );

/** After a restore, a balance may hold money that the bank has already sent. */
export async function requirePayoutsOpen(ctx: Context): Promise<void> {
  if (await uncheckedRestore(ctx)) throw againstRule("restore_unchecked");
}
