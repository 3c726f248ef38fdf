import { rename } from "node:fs/promises";
import { openSqlite } from "../db/sqlite";
import { existingSqliteFile, lockFolder, requireUnused } from "../storage";
import { copyToPostgres } from "./tables";

/** Photos stay where they are. Gives the new name of the SQLite file, which is set aside. */
export async function moveToPostgres(dataDir: string, databaseUrl: string): Promise<string> {
  const file = existingSqliteFile(dataDir);
  const unlock = lockFolder(dataDir);
  try {
    requireUnused(file);
    const source = openSqlite(file);
    await copyToPostgres(source, databaseUrl).finally(() => source.db.destroy());
    // A server started without DATABASE_URL must not carry on a second ledger from the old file.
    const setAside = `${file}.moved`;
    await rename(file, setAside);
    return setAside;
  } finally {
    unlock();
  }
}
