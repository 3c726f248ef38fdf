import type { Phase, PhotoStep, Refusal, Step } from "./events";
import { type BookingStatus, type JobProgress, photosOf, unticked } from "./progress";
import { MAX_PHOTOS, MIN_PHOTOS } from "./thresholds";

/** The phase whose photos are being taken, if any. */
export const currentPhase = ({ status }: { status: BookingStatus }): Phase | null =>
  status === "arrived" ? "before" : status === "in_progress" ? "after" : null;

export const photosMissing = (job: JobProgress, phase: Phase): number =>
  Math.max(0, MIN_PHOTOS - photosOf(job, phase).length);

/** Late work has no statuses, so its phases stay open until its Complete. */
function phaseIsOpen(job: JobProgress, phase: Phase): boolean {
  if (!job.endedReason) return currentPhase(job) === phase;
  return !job.lateCompletedAt && (phase === "after" || !job.startedAt);
}

function ruleAgainst(job: JobProgress, step: Step | PhotoStep): Refusal | null {
  switch (step.type) {
    case "arrive":
    case "cancel":
      return job.status === "accepted" ? null : "wrong_status";
    case "start":
      if (job.status !== "arrived") return "wrong_status";
      return photosMissing(job, "before") ? "needs_before_photos" : null;
    case "complete":
      if (job.status !== "in_progress") return "wrong_status";
      if (photosMissing(job, "after")) return "needs_after_photos";
      return unticked(job).length ? "needs_checklist" : null;
    case "tick":
      if (!phaseIsOpen(job, "after")) return "wrong_status";
      return job.checklist.includes(step.item) ? null : "unknown_item";
    case "photo":
      if (!phaseIsOpen(job, step.phase)) return "wrong_status";
      return photosOf(job, step.phase).length < MAX_PHOTOS ? null : "too_many_photos";
    case "remove_photo": {
      const photo = job.photos.find(({ id }) => id === step.photoId);
      return !photo || phaseIsOpen(job, photo.phase) ? null : "wrong_status";
    }
    case "note":
    case "report":
      return null;
  }
}

/** Whether a step leaves its mark on the job. Proof does so even after the assignment has ended. */
export const takesEffect = (job: JobProgress, step: Step | PhotoStep): boolean =>
  ruleAgainst(job, step) === null;

/** Why a step may not be taken now, or null if it may. */
export const refusalFor = (job: JobProgress, step: Step | PhotoStep): Refusal | null =>
  job.endedReason && step.type !== "report" ? "assignment_ended" : ruleAgainst(job, step);
