import { applyEvent, eventTime } from "core/job/apply";
import type { JobEvent } from "core/job/events";
import { CANCELLATION_NOTICE, PHOTO_LONG_EDGE_PX } from "core/job/thresholds";
import { takesEffect } from "core/job/transitions";
import { LIMITS } from "core/limits";
import type { PhotoHeader } from "core/schemas/job";
import { dateOf, DAY_MS, type Instant, toInstant } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, withPartner } from "../context";
import type { AssignmentRow, JobEventRow } from "../db/tables";
import { dropUntrackedPings } from "../duty/pings";
import { requireAccess } from "../http/access";
import { cleanPhoto } from "../photos/image";
import { againstRule, found, Refusal } from "../refusal";
import { raiseStaffNotice } from "../staffNotices/notices";
import { type AssignedJob, loadOwnAssignment, saveProgress } from "./assignments";
import { eventColumns } from "./storedEvent";

/** Room above the limit, so that a job which has hit it can still be reported. */
const SPARE_REPORTS = 10;

export interface JobAddress {
  partnerId: string;
  bookingId: string;
  assignmentId: string;
}

async function loadJob(ctx: Context, { partnerId, bookingId, assignmentId }: JobAddress) {
  const job = await loadOwnAssignment(ctx, partnerId, assignmentId);
  return found(job.bookingId === bookingId ? job : null);
}

function placeOf(event: JobEvent): Partial<Omit<AssignmentRow, "progress">> {
  if (!("fix" in event) || !event.fix || event.type === "photo") return {};
  const { lat, lng } = event.fix;
  return event.type === "arrive"
    ? { arrivedLat: lat, arrivedLng: lng }
    : { completedLat: lat, completedLng: lng };
}

async function noticeCancellations(tx: Context, job: AssignedJob, at: Instant) {
  const recent = await tx.db
    .selectFrom("assignments")
    .select("id")
    .where("partnerId", "=", job.partnerId)
    .where("endedAt", ">", toInstant(Date.parse(at) - CANCELLATION_NOTICE.days * DAY_MS))
    .where("endedReason", "=", "partner_cancelled")
    .execute();
  if (recent.length < CANCELLATION_NOTICE.count) return;
  await raiseStaffNotice(tx, "cancellations", job, job.progress.cancelReason);
}

/** What follows from the difference between a job before and after its events. */
async function followUp(tx: Context, before: AssignedJob, after: AssignedJob) {
  for (const { reason } of after.progress.reports.slice(before.progress.reports.length)) {
    await raiseStaffNotice(tx, "report", after, reason);
  }
  if (after.endedAt && !before.endedAt) await noticeCancellations(tx, after, after.endedAt);
  if (after.trackedTo && before.trackedTo && after.trackedTo < before.trackedTo) {
    await dropUntrackedPings(tx, after.partnerId, Date.parse(after.trackedTo));
  }
}

/** Skips known ids, and stores and applies the rest, all in one transaction. */
const applyEvents = (
  ctx: Context,
  address: JobAddress,
  events: JobEvent[],
  { sentAt, photoFile = null }: { sentAt?: Instant; photoFile?: string | null },
) => {
  const delivery = { receivedMs: ctx.now(), sentAt };
  return withPartner(ctx, address.partnerId, async (tx, partner) => {
    requireAccess(partner, "partner");
    const before = await loadJob(tx, address);
    let { progress } = before;
    let position = Object.keys(progress.outcomes).length;
    const rows: JobEventRow[] = [];
    const places = {};
    for (const event of events) {
      if (event.id in progress.outcomes) continue;
      if (position >= LIMITS.eventsPerJob + (event.type === "report" ? SPARE_REPORTS : 0)) {
        throw againstRule("too_many_events", { max: LIMITS.eventsPerJob });
      }
      const effective = takesEffect(progress, event);
      if (effective) Object.assign(places, placeOf(event));
      const at = eventTime(progress, event, delivery);
      progress = applyEvent(progress, event, before, delivery);
      rows.push({
        assignmentId: before.id,
        id: event.id,
        position: position++,
        ...eventColumns(event),
        outcome: progress.outcomes[event.id]!,
        photoFile: effective ? photoFile : null,
        at,
        receivedAt: toInstant(delivery.receivedMs),
      });
    }
    if (rows.length === 0) return { before, after: before, rows };
    await tx.db.insertInto("job_events").values(rows).execute();
    const after = await saveProgress(tx, before, progress, places);
    await followUp(tx, before, after);
    return { before, after, rows };
  });
};

export async function photoFileOf(ctx: Context, assignmentId: string, photoId: string) {
  const row = await ctx.db
    .selectFrom("job_events")
    .select("photoFile")
    .where("assignmentId", "=", assignmentId)
    .where("id", "=", photoId)
    .executeTakeFirst();
  return found(row?.photoFile);
}

export async function recordSteps(
  ctx: Context,
  address: JobAddress,
  events: JobEvent[],
  sentAt?: Instant,
): Promise<AssignedJob> {
  const { before, after } = await applyEvents(ctx, address, events, { sentAt });
  const kept = new Set(after.progress.photos.map(({ id }) => id));
  for (const { id } of before.progress.photos) {
    if (!kept.has(id)) await ctx.photos.remove(await photoFileOf(ctx, after.id, id));
  }
  return after;
}

export async function recordPhoto(
  ctx: Context,
  address: JobAddress,
  { id, phase, at, clockOffsetMs, fix }: Omit<PhotoHeader, "assignmentId">,
  bytes: Buffer,
): Promise<AssignedJob> {
  const cleaning = cleanPhoto(bytes, PHOTO_LONG_EDGE_PX);
  // A fault in the image is raised further down, since a repeat succeeds whatever its bytes.
  const [job] = await Promise.all([loadJob(ctx, address), cleaning.catch(() => {})]);
  if (id in job.progress.outcomes) return job;

  // Each upload has a file of its own, so a racing repeat cannot overwrite one that was acknowledged.
  const photoFile = `jobs/${dateOf(ctx.now())}/${newId()}.jpg`;
  await ctx.photos.put(photoFile, await cleaning);
  const event: JobEvent = { type: "photo", id, phase, at, clockOffsetMs, fix };
  try {
    const { after, rows } = await applyEvents(ctx, address, [event], { photoFile });
    if (!rows[0]?.photoFile) await ctx.photos.remove(photoFile);
    return after;
  } catch (error) {
    // After any other failure the commit may yet have gone through, so the file stays.
    if (error instanceof Refusal) await ctx.photos.remove(photoFile);
    throw error;
  }
}
