import type { Phase, PhotoKind, PhotoStep, Refusal, Step } from "./events";
import { type BookingStatus, finishedAt, type JobProgress, photosOf, unticked } from "./progress";
import { MAX_PHOTOS, MIN_PHOTOS } from "./thresholds";

/** The phase whose photos are being taken, if any. */
export const currentPhase = ({ status }: { status: BookingStatus }): Phase | null =>
  status === "arrived" ? "before" : status === "in_progress" ? "after" : null;

export const photosMissing = (job: Pick<JobProgress, "photos">, phase: Phase): number =>
  Math.max(0, MIN_PHOTOS - photosOf(job, phase).length);

/** Late work has no statuses, so its phases stay open until its Complete. */
function phaseIsOpen(job: JobProgress, phase: PhotoKind): boolean {
  if (phase === "report") return !finishedAt(job);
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
    case "mark_damage": {
      // A photo that has been removed meanwhile has nothing to mark, which is no fault.
      const phase = job.photos.find(({ id }) => id === step.photoId)?.phase ?? "before";
      return phase === "before" && !finishedAt(job) ? null : "wrong_status";
    }
    case "located":
    case "note":
    case "report":
      return null;
  }
}

/** Whether a step leaves its mark on the job. Work does so even after the assignment has ended. */
export function takesEffect(job: JobProgress, step: Step | PhotoStep): boolean {
  if (job.endedReason && !job.lateCompletedAt) {
    if (step.type === "arrive") return !job.arrivedAt;
    if (step.type === "start") return !!job.arrivedAt && !job.startedAt;
    // Even with proof missing, so that staff get to see it.
    if (step.type === "complete") return true;
  }
  return ruleAgainst(job, step) === null;
}

/** Why a step may not be taken now, or null if it may. */
export const refusalFor = (job: JobProgress, step: Step | PhotoStep): Refusal | null =>
  job.endedReason && step.type !== "report" && step.type !== "located"
    ? "assignment_ended"
    : ruleAgainst(job, step);
