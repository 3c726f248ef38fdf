import type { Job } from "core/api/job";
import { replay } from "core/job/apply";
import type { JobEvent, Refusal } from "core/job/events";
import { pinOf } from "core/job/progress";
import { refusalFor } from "core/job/transitions";
import { SECOND_MS } from "core/time";
import { type Lane, withWaiting } from "./contents";
import { serverMsOf } from "./stamps";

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
    case "mark_damage":
      return !job.photos.some(({ id, damage }) => id === event.photoId && damage !== event.damaged);
    case "note":
      return job.statusUpdates.some((note) => note.text === event.text && isJustNow(note));
    case "report":
      if (event.cannotDo && !job.cannotDoAt) return false;
      return job.reports.some(
        (report) =>
          report.preset === (event.preset ?? null) &&
          report.reason === (event.reason ?? "") &&
          isJustNow(report),
      );
    default:
      return false;
  }
}

/** A removed photo's bytes go, so it can never be sent again. */
function withPhotosOf(lane: Lane, event: JobEvent): Lane {
  if (event.type === "photo") return { ...lane, photoIds: [...lane.photoIds, event.id] };
  if (event.type !== "remove_photo") return lane;
  const photoIds = lane.photoIds.filter((id) => id !== event.photoId);
  return { ...lane, photoIds, sent: lane.sent.filter(({ id }) => id !== event.photoId) };
}

const outcomesOf = ({ snapshot, waiting }: Lane) =>
  replay(snapshot, waiting, pinOf(snapshot)).outcomes;

export const append = (lane: Lane, event: JobEvent): Lane =>
  withPhotosOf({ ...lane, waiting: [...lane.waiting, event] }, event);

/**
 * Puts events in the place of a waiting photo, which is then never sent. Refused if a step behind
 * it, such as Start, would no longer hold.
 */
export function inPlaceOf(lane: Lane, photoId: string, events: JobEvent[]): Lane | Refusal {
  const waiting = lane.waiting.flatMap((event) => (event.id === photoId ? events : [event]));
  const next = events.reduce(withPhotosOf, withWaiting(lane, waiting));
  const [before, outcomes] = [outcomesOf(lane), outcomesOf(next)];
  for (const { id } of waiting) {
    const outcome = outcomes[id];
    const isRefused = outcome && outcome !== "applied" && outcome !== "removed";
    if (isRefused && before[id] === "applied") return outcome;
  }
  return next;
}

/** The lane with one more event, checked against `job`, its present view. */
export function enqueue(lane: Lane, job: Job, event: JobEvent): Lane | Refusal {
  const refusal = refusalFor(job, event);
  if (event.type === "remove_photo" && lane.waiting.some(({ id }) => id === event.photoId)) {
    // A stuck photo may go even after its phase has ended, since it holds up all the rest.
    const mayGo = !refusal || lane.stuck?.eventId === event.photoId;
    if (mayGo && !addsNothing(job, event)) return inPlaceOf(lane, event.photoId, [event]);
  }
  if (refusal) return refusal;
  if (addsNothing(job, event)) return lane;
  return append(lane, event);
}
