import { createHash } from "node:crypto";
import type { Job, JobPhoto } from "core/api/job";
import type { Point } from "core/geo";
import type { FlagName } from "core/job/flags";
import { awaitsGps } from "core/job/gps";
import { payOf } from "core/job/pay";
import { isUnfinished, type JobProgress, openFlags, type Pin } from "core/job/progress";
import { firstName } from "core/names";
import type { AssignedJob } from "./assignments";

export const openFlagNames = (progress: JobProgress): FlagName[] =>
  openFlags(progress).map(({ name }) => name);

/** The columns cannot be null, so a booking whose place is unknown is stored at 0, 0. */
export const bookingPin = ({ lat, lng }: Point): Pin => (lat || lng ? { lat, lng } : null);

const placeKeyOf = ({ partnerId, lat, lng }: AssignedJob) =>
  createHash("sha256").update(`${partnerId} ${lat} ${lng}`).digest("base64url").slice(0, 12);

export const photosView = ({ id, progress }: Pick<AssignedJob, "id" | "progress">): JobPhoto[] =>
  progress.photos.map((photo) => ({ fileUrl: `/jobs/${id}/photos/${photo.id}`, ...photo }));

/** What a partner and staff both see of an assignment. */
export const proofView = (job: AssignedJob) => ({
  assignmentId: job.id,
  ...job.progress,
  photos: photosView(job),
  pay: payOf(job.progress, job.credited === 1),
  payDecidedAt: job.payDecidedAt,
  deduction: job.deductionPaise
    ? { amountPaise: job.deductionPaise, note: job.deductionNote ?? "" }
    : null,
});

export function jobView(job: AssignedJob): Job {
  const whileUnfinished = <Value>(value: Value) => (isUnfinished(job.progress) ? value : null);
  const pin = isUnfinished(job.progress) || awaitsGps(job.progress) ? bookingPin(job) : null;
  return {
    id: job.bookingId,
    rev: job.rev,
    ...proofView(job),
    customerName: whileUnfinished(firstName(job.customerName)),
    customerPhone: whileUnfinished(job.customerPhone),
    address: whileUnfinished(job.address),
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    earlierPins: pin ? job.progress.earlierPins : [],
    notes: whileUnfinished(job.notes),
    placeKey: placeKeyOf(job),
    siteName: job.siteName,
    bay: job.bay,
    carColour: job.carColour,
    carMake: job.carMake,
    carModel: job.carModel,
    plate: job.plate,
    packageName: job.packageName,
    payoutAmountPaise: job.payoutAmountPaise,
    date: job.date,
    slotStart: job.slotStart,
    slotEnd: job.slotEnd,
    flags: openFlagNames(job.progress),
  };
}
