import { existsSync, linkSync } from "node:fs";
import { dirname, join } from "node:path";
import type { JobProgress } from "core/job/progress";
import type { Database } from "../db/database";
import { outageOf } from "../db/outage";
import type { Db } from "../db/tables";
import { syncFolder } from "../photos/onDisk";
import { ID_PHOTOS, JOB_PHOTOS, type PhotoStore } from "../photos/store";
import { namedPhotos, unnamedAmong } from "../photos/upkeep";
import { makePrivateFolder, PHOTO_FOLDER, photosIn } from "../storage";

const AT_ONCE = 16;

/** Told how many photos have been dealt with, and of how many. */
export type Progress = (done: number, total: number) => void;

export interface PhotoCopy {
  from: Pick<PhotoStore, "get">;
  /** A data folder. */
  to: string;
  /** An earlier backup, whose files are shared and not copied. */
  linkTo?: string;
  onProgress?: Progress;
}

/** The event of a photo still names its file after the partner has removed the photo. */
export async function isInUse(db: Db, file: string): Promise<boolean> {
  if (file.startsWith(ID_PHOTOS)) return (await unnamedAmong(db, [file])).length === 0;
  const events = await db
    .selectFrom("job_events")
    .innerJoin("assignments", "assignments.id", "job_events.assignmentId")
    .select(["job_events.id", "progress"])
    .where("photoFile", "=", file)
    .execute();
  return events.some(({ id, progress }) =>
    (JSON.parse(progress) as JobProgress).photos.some((photo) => photo.id === id),
  );
}

/** Hard-links the files that an earlier backup has. `finish` makes the links survive a power cut. */
function linker(earlier: string, to: string) {
  const folders = new Set([ID_PHOTOS, JOB_PHOTOS, ""].map((name) => join(to, PHOTO_FOLDER, name)));
  folders.forEach(makePrivateFolder);
  return {
    tryLink(file: string): boolean {
      const path = join(to, PHOTO_FOLDER, file);
      if (!folders.has(dirname(path))) makePrivateFolder(dirname(path));
      folders.add(dirname(path));
      try {
        linkSync(join(earlier, PHOTO_FOLDER, file), path);
      } catch (error) {
        const { code } = error as NodeJS.ErrnoException;
        if (code === "ENOENT") return false;
        if (code !== "EEXIST") throw error;
      }
      return true;
    },
    async finish() {
      for (const folder of folders) await syncFolder(folder);
    },
  };
}

/** A photo folder that is gone must not cost the backup of the database. */
function ignoreOutage(error: Error) {
  if (outageOf(error) !== "photos_down") throw error;
  return undefined;
}

/** Adds the photos that the database names and the folder lacks. Gives those that were not found. */
export async function copyPhotos(database: Database, { from, to, linkTo, onProgress }: PhotoCopy) {
  const target = photosIn(to);
  await target.prepare(false);
  const links = linkTo === undefined ? undefined : linker(linkTo, to);
  const missing: string[] = [];

  await database.snapshot(async ({ db, batches }) => {
    async function copy(file: string) {
      if (existsSync(join(to, PHOTO_FOLDER, file))) return;
      const bytes = await from.get(file).catch(ignoreOutage);
      if (bytes) await target.put(file, bytes);
      else if (await isInUse(db, file)) missing.push(file);
    }
    const { total } = await db
      .selectFrom(namedPhotos(db).as("named"))
      .select((eb) => eb.fn.countAll<number>().as("total"))
      .executeTakeFirstOrThrow();
    let done = 0;
    for await (const rows of batches(namedPhotos(db))) {
      const files = rows.map(({ file }) => file).filter((file) => !links?.tryLink(file));
      while (files.length > 0) {
        // All settle first, so that nothing is still being written when a failure is cleared up.
        const copies = files.splice(0, AT_ONCE).map(copy);
        await Promise.allSettled(copies);
        await Promise.all(copies);
      }
      onProgress?.((done += rows.length), total);
    }
  });
  await links?.finish();
  return missing;
}
