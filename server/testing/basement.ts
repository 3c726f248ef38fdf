import { MINUTE_MS, toInstant } from "core/time";
import { HOME } from "./harness";

/** A good fix taken now, by default at the gate. */
export const fixNow = (clock, { lat, lng } = HOME, rest = {}) => ({
  lat,
  lng,
  accuracyM: 10,
  at: toInstant(clock.now()),
  ...rest,
});

/** Does a whole job with no GPS, after `lastFix`. */
export async function performUnderground(job, clock, lastFix, minutes = 12) {
  clock.advance(3 * MINUTE_MS);
  await job.send({ type: "arrive", lastFix });
  for (const phase of ["before", "before"]) await job.photo(phase);
  await job.send({ type: "start" });
  clock.advance(minutes * MINUTE_MS);
  for (const phase of ["after", "after"]) await job.photo(phase);
  const ticks = job.accepted.checklist.map((item) => ({ type: "tick", item, done: true }));
  return job.send(...ticks, { type: "complete", lastFix });
}
