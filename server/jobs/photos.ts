import type { PhotoEvent } from "core/job/events";
import { takesEffect } from "core/job/transitions";
import type { PhotoHeader } from "core/schemas/job";
import { dateOf } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, withPartner } from "../context";
import { ONE } from "../db/paging";
import { cleanPhoto } from "../photos/clean";
import { found, Refusal } from "../refusal";
import type { AssignedJob } from "./assignments";
import { applyEvents, type JobAddress, loadJob } from "./events";

export async function photoFileOf(ctx: Context, assignmentId: string, photoId: string) {
  const row = await ctx.db
    .selectFrom("job_events")
    .select("photoFile")
    .where("assignmentId", "=", assignmentId)
    .where("id", "=", photoId)
    .executeTakeFirst();
  return found(row?.photoFile);
}

const isStored = async (ctx: Context, pixelHash: string) =>
  Boolean(
    await ctx.db
      .selectFrom("job_events")
      .select("position")
      .where("pixelHash", "=", pixelHash)
      .limit(ONE)
      .executeTakeFirst(),
  );

export async function recordPhoto(
  ctx: Context,
  address: JobAddress,
  { id, phase, at, clockOffsetMs, fix }: Omit<PhotoHeader, "assignmentId">,
  bytes: Buffer,
): Promise<AssignedJob> {
  const event: PhotoEvent = { type: "photo", id, phase, at, clockOffsetMs, fix };
  // A repeat succeeds whatever its bytes, and a refused photo is not kept, so neither is decoded.
  const known = await loadJob(ctx, address);
  if (id in known.progress.outcomes) return known;
  if (!takesEffect(known.progress, event)) {
    const refused = await withPartner(ctx, address.partnerId, async (tx) => {
      if (takesEffect((await loadJob(tx, address)).progress, event)) return null;
      return applyEvents(tx, address, [event], {});
    });
    if (refused) return refused.job;
  }

  const { jpeg, doubt, pixelHash } = await cleanPhoto(ctx, bytes, "job");
  // Each upload has a file of its own, so a racing repeat cannot overwrite one that was acknowledged.
  const photoFile = `jobs/${dateOf(ctx.now())}/${newId()}.jpg`;
  await ctx.photos.put(photoFile, jpeg);
  try {
    const { job, rows } = await withPartner(ctx, address.partnerId, async (tx) => {
      // Black frames are all alike, which says nothing about where they came from.
      const isReused = doubt !== "dark" && (await isStored(tx, pixelHash));
      const judged = { ...event, doubt: isReused ? "reused" : (doubt ?? undefined) } as const;
      return applyEvents(tx, address, [judged], { photo: { photoFile, pixelHash } });
    });
    if (!rows[0]?.photoFile) await ctx.photos.remove(photoFile);
    return job;
  } catch (error) {
    // After any other failure the commit may yet have gone through, so the file stays.
    if (error instanceof Refusal) await ctx.photos.remove(photoFile);
    throw error;
  }
}
