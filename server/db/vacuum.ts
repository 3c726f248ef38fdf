import type Sqlite from "better-sqlite3";

// secure_delete zeroes a row where it is. A row that SQLite once moved can also leave a copy in the
// unused part of its old page, which only VACUUM clears. That stops all other work, so it waits for
// a quiet time. The file's `user_version` is not zero while one is owed, so a crash cannot lose it.

/** Call it within the transaction that erases. */
export const oweVacuum = (connection: Sqlite.Database) =>
  void connection.pragma("user_version = 1");

/** Moves the log into the file and empties it. Gives false, at once, if a backup is reading. */
export function emptyLog(connection: Sqlite.Database): boolean {
  const usualWait = connection.pragma("busy_timeout", { simple: true }) as number;
  connection.pragma("busy_timeout = 0");
  try {
    return connection.pragma("wal_checkpoint(truncate)", { simple: true }) === 0;
  } finally {
    connection.pragma(`busy_timeout = ${usualWait}`);
  }
}

/** Call it with the connection in no transaction. While a backup is reading, it stays owed. */
export function vacuumIfOwed(connection: Sqlite.Database): void {
  if (!connection.pragma("user_version", { simple: true }) || !emptyLog(connection)) return;
  // VACUUM makes a whole temporary copy, which must not be in memory.
  connection.pragma("temp_store = FILE");
  try {
    connection.exec("vacuum");
  } finally {
    connection.pragma("temp_store = MEMORY");
  }
  if (emptyLog(connection)) connection.pragma("user_version = 0");
}
