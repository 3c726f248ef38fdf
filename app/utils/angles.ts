import type { JobPhoto } from "core/api/job";
import type { PhotoKind } from "core/job/events";
import { photosOf } from "core/job/progress";

type Photos = { photos: JobPhoto[] };

/** A retaken photo keeps the place of the one that it stands for. */
export const byAngle = (job: Photos, phase: PhotoKind): JobPhoto[] =>
  photosOf(job, phase).sort((a, b) => a.angle - b.angle);

/** The angle that the next shot will get, after those that are still being saved. */
export function nextAngle(job: Photos, phase: PhotoKind, saving: number): number {
  const taken = photosOf(job, phase).map(({ angle }) => angle);
  const angles = Array.from({ length: taken.length + saving + 1 }, (_, index) => index + 1);
  return angles.filter((angle) => !taken.includes(angle))[saving]!;
}
