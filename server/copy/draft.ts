import { rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { SQLITE_FILE } from "../db/sqlite";
import { sealAsBackup, withSideFiles } from "../db/sqliteFile";
import { syncFolder } from "../photos/onDisk";

/** A copied database takes its real name last, so a copy that was cut off cannot pass for whole. */
export const draftIn = (folder: string) => join(folder, "unfinished.sqlite");

export async function discardDraft(folder: string): Promise<void> {
  for (const file of withSideFiles(draftIn(folder))) await rm(file, { force: true });
}

export async function publishDraft(folder: string): Promise<void> {
  sealAsBackup(draftIn(folder));
  await rename(draftIn(folder), join(folder, SQLITE_FILE));
  await syncFolder(folder);
}
