import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Database } from "./db/database";
import { openPostgres } from "./db/postgres";
import { openSqlite, SQLITE_FILE } from "./db/sqlite";
import { photosInMemory, photosOnDisk, type PhotoStore } from "./photos/store";

export const PHOTO_FOLDER = "photos";

export interface Storage {
  database: Database;
  photos: PhotoStore;
}

/** Photos are always in `dataDir`. So is the database, unless it is PostgreSQL. */
export function storedIn(dataDir: string, databaseUrl?: string): Storage {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return {
    database: databaseUrl ? openPostgres(databaseUrl) : openSqlite(join(dataDir, SQLITE_FILE)),
    photos: photosOnDisk(join(dataDir, PHOTO_FOLDER)),
  };
}

/** For commands that must not take a mistyped folder for a new installation. */
export function existingSqliteFile(dataDir: string): string {
  const file = join(dataDir, SQLITE_FILE);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  return file;
}

export const inMemory = (): Storage => ({
  database: openSqlite(":memory:"),
  photos: photosInMemory(),
});
