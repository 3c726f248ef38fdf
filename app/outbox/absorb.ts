import type { Job } from "core/api/job";
import { type Contents, withLane, withWaiting } from "./contents";

/** Keeps the higher `rev` and deletes the events that have an outcome. No other reply deletes one. */
export function absorbJob(contents: Contents, job: Job): Contents {
  const lane = contents.lanes.get(job.assignmentId);
  if (!lane) return withLane(contents, { snapshot: job, waiting: [], stuck: null, photoIds: [] });
  const snapshot = job.rev > lane.snapshot.rev ? job : lane.snapshot;
  const waiting = lane.waiting.filter(({ id }) => !(id in job.outcomes));
  if (snapshot === lane.snapshot && waiting.length === lane.waiting.length) return contents;
  return withLane(contents, withWaiting({ ...lane, snapshot }, waiting));
}
