import type { Db } from "./tables";

/** The tables that hold a partner's name and phone number, one row to an account. */
export const NAMED_TABLES = ["partners", "credentials"];

/** An open database, with the few things that differ between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /** The column type for text that sorts byte by byte. */
  textType: string;
  /** Keeps other processes from migrating until the transaction ends. */
  lockForMigration(transaction: Db): Promise<unknown>;
  /** Wipes what erased rows have left behind in the database's files. */
  wipeRemnants(): Promise<unknown>;
}
