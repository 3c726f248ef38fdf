import type { Compilable, RawBuilder } from "kysely";
import type { Db } from "./tables";

export type Row = Record<string, string | number | null>;

/** Few enough that the widest table's rows fit in one insert. */
export const BATCH_ROWS = 500;

export type Selection<Result> = Compilable<Result> | RawBuilder<Result>;

/** The database as it was at one instant. */
export interface Snapshot {
  db: Db;
  /** Reads a result of any size, up to `BATCH_ROWS` at a time. */
  batches<Result>(query: Selection<Result>): AsyncIterable<Result[]>;
}

/** An open database, with the few things that differ between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /** The column type for text that sorts byte by byte. */
  textType: string;
  /** A transaction for a migration or a copy. It has no time limit, and one runs at a time. */
  longTransaction(work: (transaction: Db) => Promise<void>): Promise<void>;
  /** Reads without holding up those who write. */
  snapshot<Result>(read: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  /** Inserts a batch of rows that have the same columns, in the way that is quickest here. */
  insertBatch(transaction: Db, table: string, rows: Row[]): Promise<unknown>;
  /** Runs `erase` in a transaction, and wipes what it can of the old rows from the files. */
  wipeRemnants(erase: (transaction: Db) => Promise<void>): Promise<void>;
  /** Wipes the rest, after an erasure. On SQLite nothing else runs meanwhile. */
  vacuumIfOwed(): Promise<void>;
}
