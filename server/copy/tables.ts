import type { Instant } from "core/time";
import { sql } from "kysely";
import type { Database, Row, Snapshot } from "../db/database";
import { FORMAT_VERSION, migrate, requireReadable } from "../db/migrate";
import { COLUMNS } from "../deletion/columns";

/** In an order in which each row comes after those that it refers to. */
const TABLES = Object.keys(COLUMNS).filter((table) => table !== "format");

/** A copy never migrates its source, which a server of another version may be using. */
export async function requireCurrentFormat({ db }: Snapshot): Promise<void> {
  const { version } = await db.selectFrom("format").selectAll().executeTakeFirstOrThrow();
  requireReadable(version);
  if (version < FORMAT_VERSION) {
    throw new Error(`The stored data is in format ${version}. Use the version that serves it.`);
  }
}

/** Copies every row into a database that holds no records, in one transaction. */
export async function copyTables(source: Snapshot, target: Database): Promise<void> {
  await migrate(target, Date.now());
  await target.db.transaction().execute(async (transaction) => {
    await target.lockForMigration(transaction);
    // Every record but the starter packages comes from an account.
    if (await transaction.selectFrom("partners").select("id").limit(1).executeTakeFirst()) {
      throw new Error("The target database already holds records. Give an empty one.");
    }
    await transaction.deleteFrom("packages").execute();
    await transaction.deleteFrom("installation").execute();
    for (const table of TABLES) {
      for await (const rows of source.batches(sql<Row>`select * from ${sql.table(table)}`)) {
        await target.insertBatch(transaction, table, rows);
      }
    }
  });
}

/** Copies the database as of one instant, marked so that serving the copy is known for a restore. */
export async function copyAsBackup(source: Database, target: Database, at: Instant): Promise<void> {
  await source.snapshot(async (snapshot) => {
    await requireCurrentFormat(snapshot);
    await copyTables(snapshot, target);
  });
  await markAsBackup(target, at);
}

/** A backup of a backup keeps the earlier time. */
export const markAsBackup = ({ db }: Database, backupAt: Instant) =>
  db.updateTable("installation").set({ backupAt }).where("backupAt", "is", null).execute();
