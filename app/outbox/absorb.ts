import type { Job } from "core/api/job";
import { type Contents, withLane, withWaiting } from "./contents";

/** Keeps the higher `rev`, and takes the events that have an outcome out of the queue. Nothing else does. */
export function absorbJob(contents: Contents, job: Job): Contents {
  const lane = contents.lanes.get(job.assignmentId);
  if (!lane) {
    return withLane(contents, { snapshot: job, waiting: [], sent: [], stuck: null, photoIds: [] });
  }
  const { predatesRestore, ...rest } = lane;
  const snapshot = predatesRestore || job.rev > lane.snapshot.rev ? job : lane.snapshot;
  const answered = lane.waiting.filter(({ id }) => id in job.outcomes);
  if (snapshot === lane.snapshot && answered.length === 0) return contents;
  const waiting = lane.waiting.filter(({ id }) => !(id in job.outcomes));
  const sent = [...lane.sent, ...answered];
  return withLane(contents, withWaiting({ ...rest, snapshot, sent }, waiting));
}
