import { existsSync, realpathSync } from "node:fs";
import { chmod, copyFile, rename } from "node:fs/promises";
import { basename, join } from "node:path";
import { toInstant } from "core/time";
import type { Database } from "../db/database";
import { migrate } from "../db/migrate";
import { openSqlite, SQLITE_FILE } from "../db/sqlite";
import { hasLog, isIntact, withSideFiles } from "../db/sqliteFile";
import { NEVER } from "../db/tables";
import { unnamedAmong } from "../photos/upkeep";
import { lastWriteBefore } from "../restore/generations";
import { lockFolder, makePrivateFolder, photosIn, requireUnused } from "../storage";
import { discardDraft, draftIn, publishDraft } from "./draft";
import { copyPhotos, type Progress } from "./photos";
import { copyToPostgres, markAsBackup } from "./tables";

interface Target {
  dataDir: string;
  databaseUrl?: string;
}

function databaseOf(backup: string, dataDir: string): string {
  const file = join(backup, SQLITE_FILE);
  if (!existsSync(file)) throw new Error(`${backup} is not a finished backup.`);
  if (hasLog(file) || (existsSync(dataDir) && realpathSync(backup) === realpathSync(dataDir))) {
    throw new Error(`${backup} is a server's own folder, and not a backup.`);
  }
  return file;
}

/** Opens a copy of the backup's database, in the current format and marked as a backup. */
async function openDraft(file: string, dataDir: string, nowMs: number): Promise<Database> {
  await discardDraft(dataDir);
  await copyFile(file, draftIn(dataDir));
  await chmod(draftIn(dataDir), 0o600);
  if (!isIntact(draftIn(dataDir))) throw new Error(`${file} is damaged. Use another backup.`);
  const draft = openSqlite(draftIn(dataDir));
  try {
    await migrate(draft, nowMs);
    await markAsBackup(draft, await lastWriteBefore(draft.db, NEVER));
    return draft;
  } catch (error) {
    await draft.db.destroy();
    throw error;
  }
}

async function setAsideDatabase(file: string, aside: string) {
  for (const path of withSideFiles(file).filter(existsSync)) {
    makePrivateFolder(aside);
    await rename(path, join(aside, basename(path)));
  }
}

/** Nothing would ever serve or erase them. They are copied, since they may be on another disk. */
async function setAsideNewerPhotos({ db }: Database, dataDir: string, aside: string) {
  const [from, to] = [photosIn(dataDir), photosIn(aside)];
  for await (const files of from.list()) {
    for (const file of await unnamedAmong(db, files)) {
      await to.prepare(false);
      await to.put(file, (await from.get(file))!);
      await from.remove(file);
    }
  }
}

/**
 * Puts a backup in the place of the stored data, and deletes nothing. Gives the photos that the
 * backup lacks, and the folder with what was replaced, if anything was.
 */
export async function restore(
  backup: string,
  { dataDir, databaseUrl }: Target,
  { now = Date.now, onProgress }: { now?: () => number; onProgress?: Progress } = {},
) {
  const source = databaseOf(backup, dataDir);
  const served = join(dataDir, SQLITE_FILE);
  const aside = join(dataDir, `before-restore-${toInstant(now()).replaceAll(":", "")}`);
  const unlock = lockFolder(dataDir);
  try {
    if (existsSync(served)) requireUnused(served);
    const draft = await openDraft(source, dataDir, now());
    let lost: string[];
    try {
      lost = await copyPhotos(draft, { from: photosIn(backup), to: dataDir, onProgress });
      if (databaseUrl) await copyToPostgres(draft, databaseUrl);
      await setAsideDatabase(served, aside);
      await setAsideNewerPhotos(draft, dataDir, aside);
    } finally {
      await draft.db.destroy();
    }
    if (!databaseUrl) await publishDraft(dataDir);
    return { lost, setAside: existsSync(aside) ? aside : undefined };
  } finally {
    await discardDraft(dataDir);
    unlock();
  }
}
