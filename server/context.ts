import type { Operator } from "core/api/common";
import type { Pace } from "core/route/pace";
import { type Instant, toInstant } from "core/time";
import type { Database } from "./db/database";
import { lockPartners } from "./db/locks";
import type { Db, PartnerRow } from "./db/tables";
import type { PhotoStore } from "./photos/store";
import { found } from "./refusal";

/** What every action works with. Inside a transaction, `db` is that transaction. */
export interface Context {
  db: Db;
  photos: PhotoStore;
  /** The one clock, in ms since 1970. */
  now(): number;
  operator: Operator;
  /** For ETAs. Left out, the pace is the usual one. */
  pace?: Pace;
  wipeRemnants: Database["wipeRemnants"];
}

export const instantNow = (ctx: Context): Instant => toInstant(ctx.now());

/** Joins the transaction that `ctx` is already in, if any. */
export const inTransaction = <Result>(ctx: Context, work: (tx: Context) => Promise<Result>) =>
  ctx.db.isTransaction ? work(ctx) : ctx.db.transaction().execute((db) => work({ ...ctx, db }));

/** A transaction that holds the partner's lock, with their row as it then stands. */
export const withPartner = <Result>(
  ctx: Context,
  partnerId: string,
  work: (tx: Context, partner: PartnerRow) => Promise<Result>,
) =>
  inTransaction(ctx, async (tx) => {
    const [partner] = await lockPartners(tx.db, [partnerId]);
    return work(tx, found(partner));
  });
