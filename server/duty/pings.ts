import type { Page } from "core/api/common";
import type { LocationPing } from "core/api/duty";
import { correctedMs } from "core/job/clock";
import type { PingInput } from "core/schemas/duty";
import { DAY_MS, type Instant, toInstant } from "core/time";
import { sql } from "kysely";
import { inChunks } from "../chunks";
import { type Context, inTransaction, instantNow } from "../context";
import { batched } from "../db/batch";
import { lockPartners } from "../db/locks";
import { pageOf } from "../db/paging";
import type { Db, PartnerRow } from "../db/tables";
import { lockFreePartners } from "./freePartners";
import { withDutyBegunBy } from "./record";
import { whileTracked } from "./windows";

const REQUESTS_PER_COMMIT = 64;

const pingsOf = (ctx: Context, partnerId: string) =>
  ctx.db.selectFrom("pings").selectAll().where("partnerId", "=", partnerId);

/**
 * The last location is the newest ping that is kept, so an older one never replaces it. One in the
 * future is from before the clock was set back.
 */
const refreshLastLocations = (tx: Context, partnerIds: string[], heardAt: Instant | null = null) =>
  sql`update partners set "lastHeardAt" = coalesce(${heardAt}, "lastHeardAt"), ("lastLat", "lastLng", "lastLocAt") = (
    select lat, lng, at from pings where "partnerId" = partners.id and at <= ${instantNow(tx)}
    order by at desc, id desc limit 1
  ) where id in (${sql.join(partnerIds)})`.execute(tx.db);

interface PingRequest {
  partnerId: string;
  pings: LocationPing[];
  receivedMs: number;
}

type Lock = (db: Db, ids: string[]) => Promise<PartnerRow[]>;

/** Gives how many pings of each request were kept, or null where its partner was not locked. */
const storeTogether = (ctx: Context, requests: PingRequest[], lock: Lock) =>
  inTransaction(ctx, async (tx) => {
    const partners = await lock(
      tx.db,
      requests.map(({ partnerId }) => partnerId),
    );
    const kept: LocationPing[][] = [];
    for (const { partnerId, pings, receivedMs } of requests) {
      const partner = partners.find(({ id, deletedAt }) => id === partnerId && !deletedAt);
      const current = partner && (await withDutyBegunBy(tx, partner, receivedMs));
      kept.push(current ? await whileTracked(tx, current, pings) : []);
    }
    await inChunks(kept.flat(), (rows) =>
      tx.db
        .insertInto("pings")
        .values(rows)
        .onConflict((repeat) => repeat.doNothing())
        .execute(),
    );
    const undeleted = partners.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
    if (undeleted.length) await refreshLastLocations(tx, undeleted, instantNow(tx));
    const locked = new Set(partners.map(({ id }) => id));
    return requests.map(({ partnerId }, n) => (locked.has(partnerId) ? kept[n]!.length : null));
  });

/** Pings are most of all writes, so those that arrive together share one transaction. */
export function pingRecorder(ctx: Context) {
  const lockFree: Lock = (db, ids) => lockFreePartners(db, ids).selectAll().execute();
  const store = batched(REQUESTS_PER_COMMIT, (all: PingRequest[]) =>
    storeTogether(ctx, all, lockFree),
  );
  return async (partnerId: string, sent: PingInput[]): Promise<number> => {
    const receivedMs = ctx.now();
    const pings = sent.map((ping) => {
      const { id, lat, lng, accuracyM, bookingId = null } = ping;
      const at = toInstant(correctedMs(ping, { receivedMs }));
      return { id, partnerId, lat, lng, accuracyM, bookingId, at };
    });
    const request = { partnerId, pings, receivedMs };
    const kept = await store(request);
    // A partner whom another transaction holds waits alone.
    return kept ?? (await storeTogether(ctx, [request], lockPartners))[0] ?? 0;
  };
}

/** For when a duty or a job turns out to have ended at `endMs`. Call it with the partner's lock held. */
export async function dropUntrackedPings(tx: Context, partnerId: string, endMs: number) {
  const later = await pingsOf(tx, partnerId).where("at", ">", toInstant(endMs)).execute();
  if (later.length === 0) return;
  const [partner] = await lockPartners(tx.db, [partnerId]);
  const tracked = new Set(partner && (await whileTracked(tx, partner, later)));
  const untracked = later.filter((ping) => !tracked.has(ping)).map(({ id }) => id);
  await inChunks(untracked, (ids) =>
    tx.db.deleteFrom("pings").where("partnerId", "=", partnerId).where("id", "in", ids).execute(),
  );
  await refreshLastLocations(tx, [partnerId]);
}

const PARTNERS_PER_DELETION = 50;

export async function deleteOldPings(ctx: Context): Promise<void> {
  const cutoff = toInstant(ctx.now() - ctx.operator.pingRetentionDays * DAY_MS);
  const located = await ctx.db
    .selectFrom("partners")
    .select("id")
    .where("lastLocAt", "is not", null)
    .execute();
  for (let from = 0; from < located.length; from += PARTNERS_PER_DELETION) {
    const ids = located.slice(from, from + PARTNERS_PER_DELETION).map(({ id }) => id);
    await inTransaction(ctx, async (tx) => {
      await lockPartners(tx.db, ids);
      const { numDeletedRows } = await tx.db
        .deleteFrom("pings")
        .where("partnerId", "in", ids)
        .where("at", "<", cutoff)
        .executeTakeFirstOrThrow();
      if (numDeletedRows) await refreshLastLocations(tx, ids);
    });
    // SQLite never waits, so requests get their turn only if this gives way.
    await new Promise(setImmediate);
  }
}

export const listPings = (
  ctx: Context,
  partnerId: string,
  cursor?: string,
): Promise<Page<LocationPing>> =>
  pageOf(pingsOf(ctx, partnerId), { by: ["at", "id"], direction: "desc" }, cursor);
