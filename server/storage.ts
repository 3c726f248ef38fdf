import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "./db/database";
import { openPostgres } from "./db/postgres";
import { openSqlite, SQLITE_FILE } from "./db/sqlite";
import { takeAlone } from "./db/sqliteFile";
import { photosOnDisk } from "./photos/onDisk";
import { photosInMemory, type PhotoStore } from "./photos/store";

export const PHOTO_FOLDER = "photos";
const LOCK_FILE = "server.lock";

export interface Storage {
  database: Database;
  photos: PhotoStore;
}

export const makePrivateFolder = (folder: string) =>
  void mkdirSync(folder, { recursive: true, mode: 0o700 });

export const photosIn = (dataDir: string) => photosOnDisk(join(dataDir, PHOTO_FOLDER));

/** Photos are always in `dataDir`. So is the database, unless it is PostgreSQL. */
export function storedIn(dataDir: string, databaseUrl?: string): Storage {
  makePrivateFolder(dataDir);
  return {
    database: databaseUrl ? openPostgres(databaseUrl) : openSqlite(join(dataDir, SQLITE_FILE)),
    photos: photosIn(dataDir),
  };
}

/** For commands that must not take a mistyped folder for a new installation. */
export function existingSqliteFile(dataDir: string): string {
  const file = join(dataDir, SQLITE_FILE);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  return file;
}

/** Keeps other servers off an SQLite folder, until the returned function is called or a crash. */
export function lockFolder(dataDir: string): () => void {
  makePrivateFolder(dataDir);
  const lock = takeAlone(join(dataDir, LOCK_FILE));
  if (!lock) throw new Error("The folder is already in use by a server. Stop the server first.");
  return () => void lock.close();
}

/** Before an SQLite file is moved, since what another program then wrote to it would be lost. */
export function requireUnused(file: string): void {
  const connection = takeAlone(file);
  if (!connection) throw new Error("The SQLite database is in use. Stop the server first.");
  connection.close();
}

export const inMemory = (): Storage => ({
  database: openSqlite(":memory:"),
  photos: photosInMemory(),
});
