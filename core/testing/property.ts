import fc from "fast-check";

/** Seeded, so that a failure comes back on every run. */
export function holds(property, numRuns = 200) {
  fc.assert(property, { seed: 20270106, numRuns });
}
