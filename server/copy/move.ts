import { rename } from "node:fs/promises";
import { sql } from "kysely";
import { openPostgres } from "../db/postgres";
import { openSqlite } from "../db/sqlite";
import { existingSqliteFile } from "../storage";
import { copyTables, requireCurrentFormat } from "./tables";

/** What a running server wrote after the copy would be lost, so no other program may have the file. */
async function requireUnused(file: string) {
  const { db } = openSqlite(file);
  await sql`pragma busy_timeout = 0`.execute(db);
  await sql`pragma locking_mode = exclusive`.execute(db);
  await db
    .transaction()
    .execute(async () => {})
    .catch((cause: NodeJS.ErrnoException) => {
      if (cause.code !== "SQLITE_BUSY") throw cause;
      throw new Error("The SQLite database is in use. Stop the server first.", { cause });
    })
    .finally(() => db.destroy());
}

/** Photos stay where they are. Gives the new name of the SQLite file, which is set aside. */
export async function moveToPostgres(dataDir: string, databaseUrl: string): Promise<string> {
  const file = existingSqliteFile(dataDir);
  await requireUnused(file);
  const [source, target] = [openSqlite(file), openPostgres(databaseUrl)];
  try {
    await source.snapshot(async (snapshot) => {
      await requireCurrentFormat(snapshot);
      await copyTables(snapshot, target);
    });
  } finally {
    await Promise.all([source.db.destroy(), target.db.destroy()]);
  }
  // A server started without DATABASE_URL must not carry on a second ledger from the old file.
  const setAside = `${file}.moved`;
  await rename(file, setAside);
  return setAside;
}
