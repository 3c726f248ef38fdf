/**
 * The ordering problem, free of maps and clocks. Stops are 0 to `size - 1`, and the start is `size`.
 * Both tables hold the trip from a to b at `a * size + b`. Time begins at 0 and waiting is free.
 */
export interface Tour {
  size: number;
  /** Whole numbers, so that equal orders tie exactly. */
  length: Float64Array;
  /** Includes the work at a. Going by way of another stop is never quicker. */
  time: Float64Array;
  opens: Float64Array;
  closes: Float64Array;
}

/** Longer than any day's travel in metres, so no saving in length makes up for a missed slot. */
export const MISSED = 1e11;

/** `MISSED` for each stop reached after it closes, plus the length. Gives up at `limit`. */
export function costOf(tour: Tour, order: readonly number[], limit = Infinity): number {
  const { size, length, time, opens, closes } = tour;
  let cost = 0;
  let clock = 0;
  let last = size;
  for (let place = 0; place < size && cost < limit; place++) {
    const stop = order[place]!;
    const trip = last * size + stop;
    clock = Math.max(clock + time[trip]!, opens[stop]!);
    cost += length[trip]! + (clock > closes[stop]! ? MISSED : 0);
    last = stop;
  }
  return cost;
}

export const byClosing = ({ size, closes }: Tour): number[] =>
  Array.from({ length: size }, (_, stop) => stop).sort((a, b) => closes[a]! - closes[b]!);
