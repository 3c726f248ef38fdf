import { mkdir, readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { openSqlite, SQLITE_FILE } from "../db/sqlite";
import { syncFolder } from "../photos/store";
import { PHOTO_FOLDER, type Storage } from "../storage";
import { copyPhotos } from "./photos";
import { copyTables, requireCurrentFormat } from "./tables";

const PASSES = 20;
const PAUSE_MS = 250;
/** Rows reach the indexes in no order, so a small cache would write each page many times. */
const CACHE_KB = 256 * 1024;
/** The database takes its real name last, so a backup that was cut off cannot pass for whole. */
const DRAFT = "unfinished.sqlite";

async function copyInto({ database, photos }: Storage, folder: string): Promise<string[]> {
  let missedBefore = new Set<string>();
  for (let pass = 0; pass < PASSES; pass++) {
    const lost = await database.snapshot(async (snapshot) => {
      await requireCurrentFormat(snapshot);
      const missing = await copyPhotos(snapshot, photos, join(folder, PHOTO_FOLDER));
      // A photo that was removed just now is not named by the next snapshot. A lost one still is.
      const isSettled = missing.every((file) => missedBefore.has(file));
      missedBefore = new Set(missing);
      if (!isSettled) return undefined;
      const copy = openSqlite(join(folder, DRAFT));
      await sql`pragma cache_size = ${sql.lit(-CACHE_KB)}`.execute(copy.db);
      await copyTables(snapshot, copy).finally(() => copy.db.destroy());
      return missing;
    });
    if (lost) return lost;
    await setTimeout(PAUSE_MS);
  }
  throw new Error("Photos kept being removed while they were copied. Try again.");
}

/**
 * Makes `folder` a data folder as of one instant, while the server goes on. Gives the photos that
 * the source itself has lost.
 */
export async function backUp(source: Storage, folder: string): Promise<string[]> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give a new or empty folder.`);
  }
  // Of two backups that start together, this fails for one.
  await mkdir(join(folder, PHOTO_FOLDER), { mode: 0o700 });
  try {
    const lost = await copyInto(source, folder);
    await rename(join(folder, DRAFT), join(folder, SQLITE_FILE));
    await syncFolder(folder);
    return lost;
  } catch (error) {
    for (const made of [PHOTO_FOLDER, DRAFT, `${DRAFT}-wal`, `${DRAFT}-shm`]) {
      await rm(join(folder, made), { recursive: true, force: true });
    }
    throw error;
  }
}
