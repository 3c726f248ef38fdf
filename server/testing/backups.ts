import { toInstant } from "core/time";
import { copyAsBackup } from "../copy/tables";
import { inMemory } from "../storage";

/** A backup of any storage. Serving it, once, is a restore. */
export async function backupInMemory(storage, nowMs) {
  const backup = inMemory();
  await copyAsBackup(storage.database, backup.database, toInstant(nowMs));
  for await (const files of storage.photos.list()) {
    for (const file of files) await backup.photos.put(file, await storage.photos.get(file));
  }
  return backup;
}
