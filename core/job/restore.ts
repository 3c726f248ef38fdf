import type { Job } from "../api/job";
import type { RestoreInput } from "../schemas/job";
import { pinOf } from "./progress";

/** The body of `POST /jobs/{assignmentId}/restore`, from the last snapshot that the phone has. */
export const restoreInputOf = (job: Job): RestoreInput => ({
  bookingId: job.id,
  acceptedAt: job.acceptedAt,
  ended: job.endedReason !== null,
  plate: job.plate,
  carMake: job.carMake,
  carModel: job.carModel,
  packageName: job.packageName,
  checklist: job.checklist,
  date: job.date,
  slotStart: job.slotStart,
  slotEnd: job.slotEnd,
  payoutAmountPaise: job.payoutAmountPaise,
  address: job.address ?? undefined,
  ...pinOf(job),
});
