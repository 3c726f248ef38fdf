import { existsSync } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { toInstant } from "core/time";
import { sql } from "kysely";
import { openSqlite, SQLITE_FILE } from "../db/sqlite";
import { ID_PHOTOS } from "../photos/store";
import { makePrivateFolder, PHOTO_FOLDER, type Storage } from "../storage";
import { discardDraft, draftIn, publishDraft } from "./draft";
import { copyPhotos, isInUse, type PhotoCopy } from "./photos";
import { copyAsBackup } from "./tables";

const PASSES = 20;
/** Time for an erasure, which removes its photo first, to commit. */
const PAUSE_MS = 250;
/** Rows reach the indexes in no order, so a small cache would write each page many times. */
const CACHE_KB = 256 * 1024;

interface BackupOptions extends Pick<PhotoCopy, "linkTo" | "onProgress"> {
  now?: () => number;
}

/** Copies the database, which ends the source's snapshot, and then the photos that the copy names. */
async function copyOnce(source: Storage, folder: string, options: BackupOptions) {
  const { now = Date.now, ...ofPhotos } = options;
  await discardDraft(folder);
  // One from an earlier pass may be that of a partner who has been deleted since.
  await rm(join(folder, PHOTO_FOLDER, ID_PHOTOS), { recursive: true, force: true });
  const copy = openSqlite(draftIn(folder));
  try {
    await sql`pragma cache_size = ${sql.lit(-CACHE_KB)}`.execute(copy.db);
    await copyAsBackup(source.database, copy, toInstant(now()));
    return await copyPhotos(copy, { from: source.photos, to: folder, ...ofPhotos });
  } finally {
    await copy.db.destroy();
  }
}

async function copyWhole(source: Storage, folder: string, options: BackupOptions) {
  for (let pass = 0; pass < PASSES; pass++) {
    const missing = await copyOnce(source, folder, options);
    if (missing.length === 0) return missing;
    await setTimeout(PAUSE_MS);
    // A photo that was removed since the snapshot is no longer in use. A lost one still is.
    let areAllLost = true;
    for (const file of missing) areAllLost &&= await isInUse(source.database.db, file);
    if (areAllLost) return missing;
  }
  throw new Error("Photos kept being removed while they were copied. Try again.");
}

async function requireLinkable(earlier: string, folder: string) {
  if (!existsSync(join(earlier, SQLITE_FILE))) {
    throw new Error(`${earlier} is not a finished backup, so nothing can be linked to it.`);
  }
  if ((await stat(earlier)).dev !== (await stat(folder)).dev) {
    throw new Error(`${earlier} is on another file system, so nothing can be linked to it.`);
  }
}

/**
 * Makes `folder` a data folder as of one instant, while the server goes on. Gives the photos that
 * the source itself has lost.
 */
export async function backUp(source: Storage, folder: string, options: BackupOptions = {}) {
  makePrivateFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give a new or empty folder.`);
  }
  if (options.linkTo !== undefined) await requireLinkable(options.linkTo, folder);
  // Of two backups that start together, this fails for one.
  await mkdir(join(folder, PHOTO_FOLDER), { mode: 0o700 });
  try {
    const lost = await copyWhole(source, folder, options);
    await publishDraft(folder);
    return lost;
  } catch (error) {
    await discardDraft(folder);
    await rm(join(folder, PHOTO_FOLDER), { recursive: true, force: true });
    throw error;
  }
}
