import type { Operator } from "core/api/common";
import type { Pace } from "core/route/pace";
import { type Instant, toInstant } from "core/time";
import type { Database } from "./db/database";
import { lockPartners } from "./db/locks";
import type { Db, PartnerRow } from "./db/tables";
import type { Caller } from "./photos/queue";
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
  /** Which company's data this is, and which restore of it. Every reply carries both. */
  installation: { id: string; generation: string };
  /** A random key of this company's, which never leaves the server. */
  secret: string;
  /** Set for a request that brings a file. */
  caller?: Caller;
  /** Opens a transaction. That of a staff write also records it in the history. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  wipeRemnants: Database["wipeRemnants"];
  vacuumIfOwed: Database["vacuumIfOwed"];
}

export const instantNow = (ctx: Context): Instant => toInstant(ctx.now());

/** Joins the transaction that `ctx` is already in, if any. */
export const inTransaction = <Result>(ctx: Context, work: (tx: Context) => Promise<Result>) =>
  ctx.db.isTransaction ? work(ctx) : ctx.transaction((db) => work({ ...ctx, db }));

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
