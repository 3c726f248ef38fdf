import { addDays, dateOf, HOUR_MS, toInstant } from "core/time";
import { sql } from "kysely";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import { BATCH_ROWS } from "../db/database";
import { type Db, NEVER } from "../db/tables";
import { ID_PHOTOS, JOB_PHOTOS } from "./store";

/** Far longer than an upload takes from its file to its commit. */
const STRAY_AFTER_MS = HOUR_MS;

const jobPhotos = (db: Db) =>
  db.selectFrom("job_events").select("photoFile as file").where("photoFile", "is not", null);

const idPhotos = (db: Db) =>
  db.selectFrom("partners").select("idPhotoFile as file").where("idPhotoFile", "is not", null);

/** The file of every photo that the database names. */
export const namedPhotos = (db: Db) =>
  idPhotos(db).unionAll(jobPhotos(db)).$castTo<{ file: string }>();

/** Those of the files that the database does not name. */
export async function unnamedAmong(db: Db, files: string[]): Promise<string[]> {
  return inChunks(files, async (some) => {
    const owners = some.flatMap((file) => (file.startsWith(ID_PHOTOS) ? file.split("/")[1]! : []));
    const named = await jobPhotos(db).where("photoFile", "in", some).execute();
    if (owners.length > 0) named.push(...(await idPhotos(db).where("id", "in", owners).execute()));
    return some.filter((file) => !named.some((row) => row.file === file));
  });
}

/**
 * Removes the files of uploads whose commit failed. Only those written since this database has been
 * served count, so a wrong or an older database never takes the real photos for strays.
 */
export async function removeStrayPhotos({ db, photos, now }: Context): Promise<void> {
  const { straysRemovedUntil } = await db
    .selectFrom("installation")
    .select("straysRemovedUntil")
    .executeTakeFirstOrThrow();
  const [fromMs, toMs] = [Date.parse(straysRemovedUntil), now() - STRAY_AFTER_MS];
  if (toMs <= fromMs) return;
  for await (const files of photos.list(fromMs)) {
    for (const file of await unnamedAmong(db, files)) {
      const writtenMs = (await photos.writtenAtMs(file)) ?? 0;
      if (writtenMs >= fromMs && writtenMs < toMs) await photos.remove(file);
    }
  }
  await db
    .updateTable("installation")
    .set({ straysRemovedUntil: toInstant(toMs) })
    .execute();
}

/** A job keeps its photos past their time until its pay is decided. */
export async function removeExpiredPhotos({ db, photos, now, operator }: Context): Promise<void> {
  if (!operator.photoRetentionDays) return;
  // A photo's folder is named after the date that it arrived.
  const firstKept = `${JOB_PHOTOS}/${addDays(dateOf(now()), -operator.photoRetentionDays)}`;
  const expired = jobPhotos(db)
    .innerJoin("assignments", "assignments.id", "job_events.assignmentId")
    .where("photoFile", "<", firstKept)
    .where("listedUntil", "!=", NEVER)
    .where("gpsDueAt", "is", null)
    .where("reviewSince", "is", null)
    .orderBy("photoFile")
    .limit(sql.lit(BATCH_ROWS));
  for (;;) {
    const files = (await expired.execute()).map(({ file }) => file!);
    if (files.length === 0) return;
    // The files go first, so that a crash cannot leave one that nothing names.
    for (const file of files) await photos.remove(file);
    await db
      .updateTable("job_events")
      .set({ photoFile: null, pixelHash: null })
      .where("photoFile", "in", files)
      .execute();
  }
}
