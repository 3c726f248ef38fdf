import type { Job } from "core/api/job";
import { replay } from "core/job/apply";
import { openFlags, pinOf } from "core/job/progress";
import type { Lane } from "./contents";

/** The snapshot with the waiting events on top. A photo that has not been sent has no `fileUrl`. */
export function replayed({ snapshot, waiting }: Lane): Job {
  if (waiting.length === 0) return snapshot;
  const progress = replay(snapshot, waiting, pinOf(snapshot));
  return {
    ...snapshot,
    ...progress,
    photos: progress.photos.map((photo) => ({ fileUrl: "", ...photo })),
    flags: openFlags(progress).map(({ name }) => name),
  };
}

export type JobOf = (lane: Lane) => Job;

/** Replays each lane once, however often it is asked for. */
export function createJobCache(): JobOf {
  const jobs = new WeakMap<Lane, Job>();
  return (lane) => {
    const job = jobs.get(lane) ?? replayed(lane);
    jobs.set(lane, job);
    return job;
  };
}
