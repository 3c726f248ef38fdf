import type { Instant } from "core/time";
import { sql } from "kysely";
import type { Database, Row, Snapshot } from "../db/database";
import { FORMAT_VERSION, migrate, requireReadable } from "../db/migrate";
import { openPostgres } from "../db/postgres";
import { COLUMNS } from "../deletion/columns";

/** In an order in which each row comes after those that it refers to. */
const TABLES = Object.keys(COLUMNS).filter((table) => table !== "format");

/** A copy never migrates its source, which a server of another version may be using. */
async function requireCurrentFormat({ db }: Snapshot): Promise<void> {
  const { version } = await db.selectFrom("format").selectAll().executeTakeFirstOrThrow();
  requireReadable(version);
  if (version < FORMAT_VERSION) {
    throw new Error(`The stored data is in format ${version}. Use the version that serves it.`);
  }
}

/** Copies every row, as of one instant, into a database that holds no records. */
const copyTables = (source: Database, target: Database) =>
  source.snapshot(async (snapshot) => {
    await requireCurrentFormat(snapshot);
    await migrate(target, Date.now());
    await target.longTransaction(async (transaction) => {
      // Every record but those that the migration adds comes from an account.
      if (await transaction.selectFrom("partners").select("id").limit(1).executeTakeFirst()) {
        throw new Error("The target database already holds records. Give an empty one.");
      }
      for (const table of TABLES.toReversed())
        await sql`delete from ${sql.table(table)}`.execute(transaction);
      for (const table of TABLES) {
        for await (const rows of snapshot.batches(sql<Row>`select * from ${sql.table(table)}`)) {
          await target.insertBatch(transaction, table, rows);
        }
      }
    });
  });

export async function copyToPostgres(source: Database, databaseUrl: string): Promise<void> {
  const target = openPostgres(databaseUrl);
  await copyTables(source, target).finally(() => target.db.destroy());
}

/** Serving data with this mark starts a new generation. A backup of a backup keeps the earlier time. */
export const markAsBackup = ({ db }: Database, backupAt: Instant) =>
  db.updateTable("installation").set({ backupAt }).where("backupAt", "is", null).execute();

export async function copyAsBackup(source: Database, target: Database, at: Instant): Promise<void> {
  await copyTables(source, target);
  await markAsBackup(target, at);
}
