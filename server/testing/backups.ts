import { toInstant } from "core/time";
import { copyAsBackup } from "../copy/tables";
import { inMemory } from "../storage";

/** A backup of any storage. Serving it, once, is a restore. */
export async function backupInMemory(storage, nowMs) {
  const backup = inMemory();
  await copyAsBackup(storage.database, backup.database, toInstant(nowMs));
  for (const file of await storage.photos.list("")) {
    const bytes = await storage.photos.get(file);
    if (bytes) await backup.photos.put(file, bytes);
  }
  return backup;
}
