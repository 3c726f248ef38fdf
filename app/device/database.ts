import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { Database } from "outbox/types";
import pLimit from "p-limit";
import { withStorageDeadline } from "./deadline";
import { prepareStorage } from "./storage";

/** The web build fails a second open that comes while its worker is starting. */
const inTurn = pLimit(1);

export async function openDatabase(name: string): Promise<Database & { close(): Promise<void> }> {
  await withStorageDeadline(prepareStorage());
  const file = await inTurn(() => withStorageDeadline(openDatabaseAsync(name)));
  // A tap waits for its write, and a prepared one is a single trip to SQLite's thread, not three.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    exec: (sql) => withStorageDeadline(file.execAsync(sql)),
    async run(sql, params) {
      const statement = prepared.get(sql) ?? (await withStorageDeadline(file.prepareAsync(sql)));
      prepared.set(sql, statement);
      await withStorageDeadline(statement.executeAsync(params)).catch(async (error: unknown) => {
        // A failed statement would repeat its error at its next use.
        prepared.delete(sql);
        await withStorageDeadline(statement.finalizeAsync()).catch(() => {});
        throw error;
      });
    },
    all: (sql, params) => withStorageDeadline(file.getAllAsync(sql, params)),
    async close() {
      for (const statement of prepared.values())
        await withStorageDeadline(statement.finalizeAsync());
      prepared.clear();
      await withStorageDeadline(file.closeAsync());
    },
  };
}

/** The database must be closed. One that does not exist counts as erased. */
export async function eraseDatabase(name: string): Promise<void> {
  // Phones refuse to delete a missing file, and would leave a killed app's journal behind.
  // Opening creates the one, and the first read folds in the other.
  const database = await openDatabase(name);
  await database.exec("PRAGMA journal_mode = DELETE").finally(database.close);
  await withStorageDeadline(deleteDatabaseAsync(name));
}
