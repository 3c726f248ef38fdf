import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { Database } from "outbox/types";
import pLimit from "p-limit";
import { prepareStorage } from "./storage";

/** The web build fails a second open that comes while its worker is starting. */
const inTurn = pLimit(1);

export async function openDatabase(name: string): Promise<Database & { close(): Promise<void> }> {
  await prepareStorage();
  const file = await inTurn(() => openDatabaseAsync(name));
  return {
    exec: (sql) => file.execAsync(sql),
    async run(sql, params) {
      await file.runAsync(sql, params);
    },
    all: (sql, params) => file.getAllAsync(sql, params),
    close: () => file.closeAsync(),
  };
}

/** The database must be closed. One that does not exist counts as erased. */
export async function eraseDatabase(name: string): Promise<void> {
  // Phones refuse to delete a missing file, and would leave a killed app's journal behind.
  // Opening creates the one, and the first read folds in the other.
  const database = await openDatabase(name);
  await database.exec("PRAGMA journal_mode = DELETE").finally(database.close);
  await deleteDatabaseAsync(name);
}
