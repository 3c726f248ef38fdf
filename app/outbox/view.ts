import type { Job } from "core/api/job";
import { applyEvent } from "core/job/apply";
import { UNDELIVERED } from "core/job/clock";
import type { JobEvent } from "core/job/events";
import { openFlags, pinOf } from "core/job/progress";
import type { Lane } from "./contents";

/** A photo that has not been sent has no `fileUrl`, and `outcomes` are the server's alone. */
function withEvent(job: Job, event: JobEvent): Job {
  if (event.id in job.outcomes) return job;
  const progress = applyEvent({ ...job, outcomes: {} }, event, pinOf(job), UNDELIVERED);
  return {
    ...job,
    ...progress,
    outcomes: job.outcomes,
    photos: progress.photos.map((photo) => ({ fileUrl: "", ...photo })),
    flags: openFlags(progress).map(({ name }) => name),
  };
}

/** The snapshot with the waiting events on top. */
export type JobOf = (lane: Lane) => Job;

/** Goes on from a lane's last replay, so that a tap costs the same however much waits before it. */
export function createJobCache(): JobOf {
  const replays = new WeakMap<Job, { events: JobEvent[]; job: Job }>();
  return ({ snapshot, waiting }) => {
    const last = replays.get(snapshot);
    if (last?.events === waiting) return last.job;
    const goesOn = last?.events.every((event, index) => event === waiting[index]);
    const from = last && goesOn ? last : { events: [], job: snapshot };
    const job = waiting.slice(from.events.length).reduce(withEvent, from.job);
    replays.set(snapshot, { events: waiting, job });
    return job;
  };
}
