import { type Instant, toInstant } from "../time";
import { clockMovedMs, correctedMs, type Delivery, UNDELIVERED } from "./clock";
import type { JobEvent } from "./events";
import { durationFlag, type Flag, placeFlag } from "./flags";
import { endProgress, type JobProgress, type Pin } from "./progress";
import { refusalFor, takesEffect } from "./transitions";

/** When an event happened by the server's clock. Nothing is dated before the status it follows. */
export function eventTime(job: JobProgress, event: JobEvent, delivery: Delivery): Instant {
  const previous = job.completedAt ?? job.startedAt ?? job.arrivedAt ?? job.acceptedAt;
  return toInstant(Math.max(Date.parse(previous), correctedMs(event, delivery)));
}

/** The flags that an arrival or a completion would raise. The phone warns of them before the tap. */
export function flagsRaisedBy(
  job: JobProgress,
  event: JobEvent,
  pin: Pin,
  delivery: Delivery = UNDELIVERED,
): Flag[] {
  if (event.type !== "arrive" && event.type !== "complete") return [];
  const flags = [placeFlag(event.type, event.fix, event.at, pin)];
  if (event.type === "complete" && job.startedAt) {
    const durationMs = Date.parse(eventTime(job, event, delivery)) - Date.parse(job.startedAt);
    flags.push(durationFlag(durationMs, job.startClockMovedMs, clockMovedMs(event, delivery)));
  }
  return flags.filter((flag) => flag !== null);
}

function effectOf(
  job: JobProgress,
  event: JobEvent,
  pin: Pin,
  delivery: Delivery,
): Partial<JobProgress> {
  const at = eventTime(job, event, delivery);
  const { id } = event;
  const goesOn = () => ({
    // A report may go past a stuck queue. Work done before it does not take it back.
    cannotDoAt: job.cannotDoAt && job.cannotDoAt > at ? job.cannotDoAt : null,
    flagDetails: [...job.flagDetails, ...flagsRaisedBy(job, event, pin, delivery)],
  });
  switch (event.type) {
    case "arrive":
      return { ...goesOn(), status: "arrived", arrivedAt: at };
    case "start": {
      const startClockMovedMs = clockMovedMs(event, delivery);
      return { ...goesOn(), status: "in_progress", startedAt: at, startClockMovedMs };
    }
    case "complete":
      return { ...goesOn(), status: "completed", completedAt: at };
    case "cancel":
      return endProgress(job, "partner_cancelled", at, event.reason);
    case "tick": {
      const isDone = (item: string) =>
        item === event.item ? event.done : job.ticked.includes(item);
      return { ticked: job.checklist.filter(isDone) };
    }
    case "photo":
      return { photos: [...job.photos, { id, phase: event.phase, takenAt: at }] };
    case "remove_photo":
      return {
        photos: job.photos.filter((photo) => photo.id !== event.photoId),
        // The tombstone: an upload that timed out may still land, and must not revive the photo.
        outcomes: { [event.photoId]: "removed", ...job.outcomes },
      };
    case "note":
      return { statusUpdates: [...job.statusUpdates, { id, text: event.text, createdAt: at }] };
    case "report":
      return {
        reports: [...job.reports, { id, reason: event.reason, createdAt: at }],
        cannotDoAt: job.cannotDoAt ?? (event.cannotDo ? at : null),
      };
  }
}

/** The job after one event. An id that already has an outcome changes nothing. */
export function applyEvent(
  job: JobProgress,
  event: JobEvent,
  pin: Pin,
  delivery: Delivery,
): JobProgress {
  if (event.id in job.outcomes) return job;
  const next = takesEffect(job, event) ? { ...job, ...effectOf(job, event, pin, delivery) } : job;
  const isLateWork = job.endedReason && event.type === "complete" && !job.lateCompletedAt;
  return {
    ...next,
    ...(isLateWork && { lateCompletedAt: eventTime(job, event, delivery) }),
    outcomes: { ...next.outcomes, [event.id]: refusalFor(job, event) ?? "applied" },
  };
}

/** What the server will make of events that still wait on the phone. */
export const replay = (job: JobProgress, waiting: JobEvent[], pin: Pin): JobProgress =>
  waiting.reduce((view, event) => applyEvent(view, event, pin, UNDELIVERED), job);
