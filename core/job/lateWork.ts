import { awaitsGps } from "./gps";
import { type BookingStatus, type JobProgress, unticked } from "./progress";
import { isRoutine } from "./review";
import { photosMissing } from "./transitions";

/** Whether every step, photo and tick that a job needs has arrived. Late work may lack some. */
export const hasAllProof = (job: Omit<JobProgress, "outcomes">): boolean =>
  job.startedAt !== null &&
  photosMissing(job, "before") + photosMissing(job, "after") + unticked(job).length === 0;

/**
 * Late work that would have been credited by itself, had its assignment not ended. If staff have
 * already paid it by hand it never comes before them, so a routine flag is let pass.
 */
export const isSoundLateWork = (job: JobProgress, credited: boolean): boolean =>
  job.lateCompletedAt !== null &&
  !job.restored &&
  hasAllProof(job) &&
  job.flagDetails.every((flag) => flag.settled || (credited && isRoutine(flag))) &&
  !awaitsGps(job);

/** A cancelled booking stays cancelled, and a next partner who has arrived keeps the job. */
export const isOpenToLateWork = (booking: BookingStatus): boolean =>
  booking === "open" || booking === "accepted";
