import { type Instant, toInstant } from "../time";
import { clockMovedMs, correctedMs, type Delivery, UNDELIVERED } from "./clock";
import type { JobEvent, PhotoKind, PlaceStep, Stamp } from "./events";
import { durationFlag, type Flag } from "./flags";
import { afterPlaceStep, afterSighting } from "./gps";
import {
  type BookingStatus,
  endProgress,
  finishedAt,
  type JobProgress,
  photosOf,
  type Pin,
} from "./progress";
import { refusalFor, takesEffect } from "./transitions";

/** When an event happened by the server's clock. Nothing is dated before the status it follows. */
export function eventTime(job: JobProgress, event: Stamp, delivery: Delivery): Instant {
  const previous = finishedAt(job) ?? job.startedAt ?? job.arrivedAt ?? job.acceptedAt;
  return toInstant(Math.max(Date.parse(previous), correctedMs(event, delivery)));
}

function judged(job: JobProgress, event: PlaceStep & Stamp, pin: Pin, delivery: Delivery) {
  // With a restored job's booking gone, nobody knows its pin. Staff judge such a job anyway.
  const { flagDetails, awaitingGps } = !pin && job.restored ? job : afterPlaceStep(job, event, pin);
  if (event.type === "arrive" || !job.startedAt) return { flagDetails, awaitingGps };
  const durationMs = Date.parse(eventTime(job, event, delivery)) - Date.parse(job.startedAt);
  const tooFast = durationFlag(durationMs, job.startClockMovedMs, clockMovedMs(event, delivery));
  return { flagDetails: tooFast ? [...flagDetails, tooFast] : flagDetails, awaitingGps };
}

/** The flags that an arrival or a completion would raise. The phone warns of them before the tap. */
export function flagsRaisedBy(
  job: JobProgress,
  event: JobEvent,
  pin: Pin,
  delivery: Delivery = UNDELIVERED,
): Flag[] {
  if (event.type !== "arrive" && event.type !== "complete") return [];
  return judged(job, event, pin, delivery).flagDetails.slice(job.flagDetails.length);
}

function firstFreeAngle(job: JobProgress, phase: PhotoKind): number {
  const taken = photosOf(job, phase).map(({ angle }) => angle);
  let angle = 1;
  while (taken.includes(angle)) angle++;
  return angle;
}

function effectOf(
  job: JobProgress,
  event: JobEvent,
  pin: Pin,
  delivery: Delivery,
): Partial<JobProgress> {
  const at = eventTime(job, event, delivery);
  const { id } = event;
  const movesTo = (status: BookingStatus) => ({
    // Late work is timed and judged like any other, but its assignment stays ended.
    status: job.endedReason ? job.status : status,
    // A report may go past a stuck queue. Work done before it does not take it back.
    cannotDoAt: job.cannotDoAt && job.cannotDoAt > at ? job.cannotDoAt : null,
  });
  switch (event.type) {
    case "arrive":
      return { ...movesTo("arrived"), ...judged(job, event, pin, delivery), arrivedAt: at };
    case "start": {
      const startClockMovedMs = clockMovedMs(event, delivery);
      return { ...movesTo("in_progress"), startedAt: at, startClockMovedMs };
    }
    case "complete": {
      const finish = job.endedReason ? { lateCompletedAt: at } : { completedAt: at };
      return { ...movesTo("completed"), ...judged(job, event, pin, delivery), ...finish };
    }
    case "located":
      return afterSighting(job, event, pin);
    case "cancel": {
      const ended = endProgress(job, "partner_cancelled", at, event.reason ?? null);
      return { ...ended, cancelPreset: event.preset ?? null };
    }
    case "tick": {
      const isDone = (item: string) =>
        item === event.item ? event.done : job.ticked.includes(item);
      return { ticked: job.checklist.filter(isDone) };
    }
    case "photo": {
      const { phase, doubt = null } = event;
      const angle = firstFreeAngle(job, phase);
      return { photos: [...job.photos, { id, phase, angle, takenAt: at, doubt, damage: false }] };
    }
    case "mark_damage":
      return {
        photos: job.photos.map((photo) =>
          photo.id === event.photoId ? { ...photo, damage: event.damaged } : photo,
        ),
      };
    case "remove_photo":
      return {
        photos: job.photos.filter((photo) => photo.id !== event.photoId),
        // The tombstone: an upload that timed out may still land, and must not revive the photo.
        outcomes: { [event.photoId]: "removed", ...job.outcomes },
      };
    case "note":
      return { statusUpdates: [...job.statusUpdates, { id, text: event.text, createdAt: at }] };
    case "report": {
      const { preset = null, reason = "", cannotDo } = event;
      return {
        reports: [...job.reports, { id, preset, reason, createdAt: at }],
        cannotDoAt: job.cannotDoAt ?? (cannotDo ? at : null),
      };
    }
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
  return {
    ...next,
    outcomes: { ...next.outcomes, [event.id]: refusalFor(job, event) ?? "applied" },
  };
}

/** What the server will make of events that still wait on the phone. */
export const replay = (job: JobProgress, waiting: JobEvent[], pin: Pin): JobProgress =>
  waiting.reduce((view, event) => applyEvent(view, event, pin, UNDELIVERED), job);
