import { byClosing, type Tour } from "./tour";

// A set of stops is a number with one bit for each.
const lowestStop = (stops: number) => 31 - Math.clz32(stops & -stops);

/** Held and Karp's table. At `left * size + last`: the shortest way through `left`, slots aside. */
export function shortestRests({ size, length }: Tour): Float64Array {
  const rests = new Float64Array(size << size);
  const all = (1 << size) - 1;
  for (let left = 1; left < all; left++) {
    for (let done = all ^ left; done; done &= done - 1) {
      const last = lowestStop(done);
      let shortest = Infinity;
      for (let untried = left; untried; untried &= untried - 1) {
        const next = lowestStop(untried);
        const way = length[last * size + next]! + rests[(left ^ (1 << next)) * size + next]!;
        if (way < shortest) shortest = way;
      }
      rests[left * size + last] = shortest;
    }
  }
  return rests;
}

/** Gives a function that counts slots among `left` that are missed in whatever order. */
export function sureMisses(tour: Tour) {
  const { size, time, closes } = tour;
  const stops = byClosing(tour);
  const quickest = Math.min(
    ...time.subarray(0, size * size).filter((_, trip) => trip % (size + 1) !== 0),
  );
  return (left: number, last: number, clock: number): number => {
    let misses = 0;
    let soonest = clock + quickest;
    for (const stop of stops) {
      if (!(left & (1 << stop))) continue;
      if (Math.max(soonest, clock + time[last * size + stop]!) > closes[stop]!) misses++;
      else soonest += quickest;
    }
    return misses;
  };
}
