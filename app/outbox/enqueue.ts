import type { Job } from "core/api/job";
import type { JobEvent, Refusal } from "core/job/events";
import { refusalFor } from "core/job/transitions";
import { SECOND_MS } from "core/time";
import { type Lane, withWaiting } from "./contents";
import { serverMsOf } from "./stamps";
import { replayed } from "./view";

const REPEAT_MS = 10 * SECOND_MS;

/** Whether the event says only what the job already shows, as the second tap of a double tap does. */
function addsNothing(job: Job, event: JobEvent): boolean {
  const isJustNow = (last: { createdAt: string }) =>
    Math.abs(serverMsOf(event) - Date.parse(last.createdAt)) < REPEAT_MS;
  switch (event.type) {
    case "tick":
      return job.checklist.includes(event.item) && job.ticked.includes(event.item) === event.done;
    case "remove_photo":
      return !job.photos.some(({ id }) => id === event.photoId);
    case "note":
      return job.statusUpdates.some((note) => note.text === event.text && isJustNow(note));
    case "report":
      if (event.cannotDo && !job.cannotDoAt) return false;
      return job.reports.some((report) => report.reason === event.reason && isJustNow(report));
    default:
      return false;
  }
}

function withPhotoIdsFor(lane: Lane, events: JobEvent[]): Lane {
  const photoIds = events.reduce((ids, event) => {
    if (event.type === "remove_photo") return ids.filter((id) => id !== event.photoId);
    return event.type === "photo" ? [...ids, event.id] : ids;
  }, lane.photoIds);
  return { ...lane, photoIds };
}

/**
 * Puts events in the place of a waiting photo, which is then never sent. Refused if a step behind
 * it, such as Start, would no longer hold.
 */
export function inPlaceOf(
  lane: Lane,
  job: Job,
  photoId: string,
  events: JobEvent[],
): Lane | Refusal {
  const waiting = lane.waiting.flatMap((event) => (event.id === photoId ? events : [event]));
  const next = withPhotoIdsFor(withWaiting(lane, waiting), events);
  const { outcomes } = replayed(next);
  for (const { id } of waiting) {
    const outcome = outcomes[id];
    const isRefused = outcome && outcome !== "applied" && outcome !== "removed";
    if (isRefused && job.outcomes[id] === "applied") return outcome;
  }
  return next;
}

/** The lane with one more event, checked against `job`, its present view. */
export function enqueue(lane: Lane, job: Job, event: JobEvent): Lane | Refusal {
  const refusal = refusalFor(job, event);
  if (event.type === "remove_photo" && lane.waiting.some(({ id }) => id === event.photoId)) {
    // A stuck photo may go even after its phase has ended, since it holds up all the rest.
    const mayGo = !refusal || lane.stuck?.eventId === event.photoId;
    if (mayGo && !addsNothing(job, event)) return inPlaceOf(lane, job, event.photoId, [event]);
  }
  if (refusal) return refusal;
  if (addsNothing(job, event)) return lane;
  return withPhotoIdsFor(withWaiting(lane, [...lane.waiting, event]), [event]);
}
