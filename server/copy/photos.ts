import { existsSync } from "node:fs";
import { join } from "node:path";
import type { JobProgress } from "core/job/progress";
import { sql } from "kysely";
import type { Snapshot } from "../db/database";
import { ID_PHOTOS } from "../partners/profile";
import { photosOnDisk, type PhotoStore } from "../photos/store";

interface Named {
  file: string;
  id: string;
  assignmentId: string | null;
}

const NAMED = sql<Named>`
  select "idPhotoFile" as file, id, null as "assignmentId" from partners
    where "idPhotoFile" is not null
  union all
  select "photoFile", id, "assignmentId" from job_events where "photoFile" is not null`;

const AT_ONCE = 16;

/** The event of a photo stays after its partner has removed the photo. */
async function isInUse({ db }: Snapshot, { id, assignmentId }: Named) {
  if (!assignmentId) return true;
  const { progress } = await db
    .selectFrom("assignments")
    .select("progress")
    .where("id", "=", assignmentId)
    .executeTakeFirstOrThrow();
  return (JSON.parse(progress) as JobProgress).photos.some((photo) => photo.id === id);
}

/** Adds to `folder` the photos that the snapshot names, and gives those that were not found. */
export async function copyPhotos(snapshot: Snapshot, source: PhotoStore, folder: string) {
  const target = photosOnDisk(folder);
  // One from an earlier pass may be that of a partner who has been deleted since.
  await target.remove(ID_PHOTOS);
  const missing: string[] = [];
  async function copy(photo: Named) {
    if (existsSync(join(folder, photo.file))) return;
    const bytes = await source.get(photo.file);
    if (bytes) await target.put(photo.file, bytes);
    else if (await isInUse(snapshot, photo)) missing.push(photo.file);
  }
  for await (const photos of snapshot.batches(NAMED)) {
    while (photos.length > 0) {
      // All settle first, so that nothing is still being written when a failure is cleared up.
      const copies = photos.splice(0, AT_ONCE).map(copy);
      await Promise.allSettled(copies);
      await Promise.all(copies);
    }
  }
  return missing;
}
