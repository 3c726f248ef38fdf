import type { Job, JobPhoto } from "core/api/job";
import type { FlagName } from "core/job/flags";
import { payOf } from "core/job/pay";
import { isUnfinished, type JobProgress, openFlags } from "core/job/progress";
import { firstName } from "core/names";
import type { AssignedJob } from "./assignments";

export const openFlagNames = (progress: JobProgress): FlagName[] =>
  openFlags(progress).map(({ name }) => name);

// Here and in other lists' views, no object begins with a spread. Adding fields to one that does
// is twenty times slower on Node 20.

export const photosView = ({ id, progress }: Pick<AssignedJob, "id" | "progress">): JobPhoto[] =>
  progress.photos.map((photo) => ({ fileUrl: `/jobs/${id}/photos/${photo.id}`, ...photo }));

/** What a partner and staff both see of an assignment. */
export const proofView = (job: AssignedJob) => ({
  assignmentId: job.id,
  ...job.progress,
  photos: photosView(job),
  pay: payOf(job.progress, job.credited === 1),
  deduction: job.deductionPaise
    ? { amountPaise: job.deductionPaise, note: job.deductionNote ?? "" }
    : null,
});

export function jobView(job: AssignedJob): Job {
  const whileUnfinished = <Value>(value: Value) => (isUnfinished(job.progress) ? value : null);
  return {
    id: job.bookingId,
    rev: job.rev,
    ...proofView(job),
    customerName: whileUnfinished(firstName(job.customerName)),
    customerPhone: whileUnfinished(job.customerPhone),
    address: whileUnfinished(job.address),
    lat: whileUnfinished(job.lat),
    lng: whileUnfinished(job.lng),
    notes: whileUnfinished(job.notes),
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
