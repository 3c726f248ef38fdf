import { bestOrder } from "./bestOrder";
import { goodOrder } from "./goodOrder";
import { byClosing, costOf, MISSED, type Tour } from "./tour";

export const EXACT_UP_TO = 12;

/** Work is counted in stops walked and never in time, so an answer is the same on any machine. */
const STOPS_WALKED = 1_000_000;

export function orderStops(tour: Tour): number[] {
  // The usual day: the slots do not overlap and can all be kept, which only their own order does.
  const inTime = byClosing(tour);
  const apart = inTime.slice(1).every((stop, n) => tour.opens[stop]! >= tour.closes[inTime[n]!]!);
  if (apart && costOf(tour, inTime) < MISSED) return inTime;
  if (tour.size > EXACT_UP_TO) return goodOrder(tour, STOPS_WALKED / tour.size);
  // A good order to start from lets the exact search drop most paths early.
  return bestOrder(tour, goodOrder(tour, 2 * tour.size ** 3));
}
