import type { Job, JobPhoto } from "core/api/job";
import type { FlagName } from "core/job/flags";
import { payOf } from "core/job/pay";
import { isUnfinished, type JobProgress, openFlags } from "core/job/progress";
import { firstName } from "core/names";
import type { Work } from "./assignments";

export const openFlagNames = (progress: JobProgress): FlagName[] =>
  openFlags(progress).map(({ name }) => name);

// Here and in other lists' views, no object begins with a spread. Adding fields to one that does
// is twenty times slower on Node 20.

export const photosView = ({ id, progress }: Pick<Work, "id" | "progress">): JobPhoto[] =>
  progress.photos.map((photo) => ({ fileUrl: `/jobs/${id}/photos/${photo.id}`, ...photo }));

/** What a partner and staff both see of an assignment. */
export const proofView = (work: Work) => ({
  assignmentId: work.id,
  ...work.progress,
  photos: photosView(work),
  pay: payOf(work.progress, work.credited === 1),
  deduction: work.deductionPaise
    ? { amountPaise: work.deductionPaise, note: work.deductionNote ?? "" }
    : null,
});

export function jobView(work: Work): Job {
  const whileUnfinished = <Value>(value: Value) => (isUnfinished(work.progress) ? value : null);
  return {
    id: work.bookingId,
    rev: work.rev,
    ...proofView(work),
    customerName: whileUnfinished(firstName(work.customerName)),
    customerPhone: whileUnfinished(work.customerPhone),
    address: whileUnfinished(work.address),
    lat: whileUnfinished(work.lat),
    lng: whileUnfinished(work.lng),
    notes: whileUnfinished(work.notes),
    carMake: work.carMake,
    carModel: work.carModel,
    plate: work.plate,
    packageName: work.packageName,
    payoutAmountPaise: work.payoutAmountPaise,
    date: work.date,
    slotStart: work.slotStart,
    slotEnd: work.slotEnd,
    flags: openFlagNames(work.progress),
  };
}
