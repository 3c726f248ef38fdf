import { applyEvent, eventTime } from "core/job/apply";
import type { Delivery } from "core/job/clock";
import type { JobEvent } from "core/job/events";
import { isSoundLateWork } from "core/job/lateWork";
import { takesEffect } from "core/job/transitions";
import { LIMITS } from "core/limits";
import { type Instant, toInstant } from "core/time";
import { type Context, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import type { AssignmentRow, JobEventRow } from "../db/tables";
import { dropUntrackedPings } from "../duty/pings";
import { requireAccess } from "../http/access";
import { againstRule, found } from "../refusal";
import { raiseStaffNotice } from "../staffNotices/notices";
import { type AssignedJob, loadOwnAssignment, saveProgress } from "./assignments";
import { noticeCancellations } from "./cancellations";
import { completeByLateWork, lockPartnersOfBookings } from "./lateWork";
import { endGpsWaitIfOverdue } from "./periodic";
import { eventColumns } from "./storedEvent";
import { bookingPin } from "./views";
import { noticeDoubtfulProof } from "./worthALook";

/** Room above the limit, so that a job which has hit it can still be reported. */
const SPARE_REPORTS = 10;

export interface JobAddress {
  partnerId: string;
  bookingId: string;
  assignmentId: string;
}

type StoredPhoto = Pick<JobEventRow, "photoFile" | "pixelHash">;
const NO_PHOTO: StoredPhoto = { photoFile: null, pixelHash: null };

export async function loadJob(ctx: Context, { partnerId, bookingId, assignmentId }: JobAddress) {
  const job = await loadOwnAssignment(ctx, partnerId, assignmentId);
  return found(job.bookingId === bookingId ? job : null);
}

function placeOf(event: JobEvent): Partial<Omit<AssignmentRow, "progress">> {
  if ((event.type !== "arrive" && event.type !== "complete") || !event.fix) return {};
  const { lat, lng } = event.fix;
  return event.type === "arrive"
    ? { arrivedLat: lat, arrivedLng: lng }
    : { completedLat: lat, completedLng: lng };
}

/** The job after the events that it has not seen, and the rows that record them. */
function play(job: AssignedJob, events: JobEvent[], delivery: Delivery, photo: StoredPhoto) {
  let { progress } = job;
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
    progress = applyEvent(progress, event, bookingPin(job), delivery);
    rows.push({
      assignmentId: job.id,
      id: event.id,
      position: position++,
      ...eventColumns(event),
      outcome: progress.outcomes[event.id]!,
      ...(effective ? photo : NO_PHOTO),
      at,
      receivedAt: toInstant(delivery.receivedMs),
    });
  }
  return { progress, rows, places };
}

/** A removed photo's pixels may come again. Gives the files that are no longer needed. */
async function releasePhotos(tx: Context, before: AssignedJob, after: AssignedJob) {
  const kept = new Set(after.progress.photos.map(({ id }) => id));
  const removed = before.progress.photos.map(({ id }) => id).filter((id) => !kept.has(id));
  if (removed.length === 0) return [];
  const rows = await tx.db
    .updateTable("job_events")
    .set({ pixelHash: null })
    .where("assignmentId", "=", after.id)
    .where("id", "in", removed)
    .returning("photoFile")
    .execute();
  return rows.flatMap(({ photoFile }) => photoFile ?? []);
}

/** What follows from the difference between a job before and after its events. */
async function followUp(tx: Context, before: AssignedJob, after: AssignedJob) {
  for (const { preset, reason } of after.progress.reports.slice(before.progress.reports.length)) {
    await raiseStaffNotice(tx, "report", after, reason || null, { preset, assignmentId: after.id });
  }
  await noticeDoubtfulProof(tx, before, after);
  if (after.endedAt && !before.endedAt) await noticeCancellations(tx, after, after.endedAt);
  if (after.trackedTo && before.trackedTo && after.trackedTo < before.trackedTo) {
    await dropUntrackedPings(tx, after.partnerId, Date.parse(after.trackedTo));
  }
  const isSound = (job: AssignedJob) => isSoundLateWork(job.progress, job.credited === 1);
  return isSound(after) && !isSound(before) ? completeByLateWork(tx, after) : after;
}

/** Events that may finish late work also concern whoever has the booking now. */
async function lockJob(tx: Context, address: JobAddress, events: JobEvent[]) {
  const partners = events.some(({ type }) => type === "complete" || type === "located")
    ? await lockPartnersOfBookings(tx, [address.assignmentId])
    : await lockPartners(tx.db, [address.partnerId]);
  requireAccess(found(partners.find(({ id }) => id === address.partnerId)), "partner");
  return endGpsWaitIfOverdue(tx, await loadJob(tx, address));
}

/** Skips known ids, and stores and applies the rest, all in one transaction. */
export function applyEvents(
  ctx: Context,
  address: JobAddress,
  events: JobEvent[],
  { sentAt, photo = NO_PHOTO }: { sentAt?: Instant; photo?: StoredPhoto },
) {
  const delivery = { receivedMs: ctx.now(), sentAt };
  return inTransaction(ctx, async (tx) => {
    const before = await lockJob(tx, address, events);
    const { progress, rows, places } = play(before, events, delivery, photo);
    if (rows.length === 0) return { job: before, rows, removedFiles: [] };
    await tx.db.insertInto("job_events").values(rows).execute();
    const after = await saveProgress(tx, before, progress, places);
    const removedFiles = await releasePhotos(tx, before, after);
    return { job: await followUp(tx, before, after), rows, removedFiles };
  });
}

export async function recordSteps(
  ctx: Context,
  address: JobAddress,
  events: JobEvent[],
  sentAt?: Instant,
): Promise<AssignedJob> {
  const { job, removedFiles } = await applyEvents(ctx, address, events, { sentAt });
  for (const file of removedFiles) await ctx.photos.remove(file);
  return job;
}
