import { shortestRests, sureMisses } from "./bounds";
import { costOf, MISSED, type Tour } from "./tour";

/** The beginning of an order. */
interface Path {
  last: number;
  left: number;
  cost: number;
  clock: number;
  before: Path | null;
}

const beats = (a: Path, b: Path) => a.cost <= b.cost && a.clock <= b.clock;

const stopsOf = ({ before, last }: Path): number[] => (before ? [...stopsOf(before), last] : []);

/**
 * The best order of all. Paths grow a stop at a time. One is dropped when it cannot end up cheaper
 * than `known`, or when another through the same stops to the same place is as cheap and as early.
 * Time and memory double with each stop.
 */
export function bestOrder(tour: Tour, known: number[]): number[] {
  const { size, length, time, opens, closes } = tour;
  const toBeat = costOf(tour, known);
  const rests = shortestRests(tour);
  const misses = sureMisses(tour);
  let paths: Path[] = [{ last: size, left: (1 << size) - 1, cost: 0, clock: 0, before: null }];

  for (let place = 0; place < size; place++) {
    const longer = new Map<number, Path[]>();
    for (const before of paths) {
      for (let last = 0; last < size; last++) {
        if (!(before.left & (1 << last))) continue;
        const left = before.left ^ (1 << last);
        const trip = before.last * size + last;
        const clock = Math.max(before.clock + time[trip]!, opens[last]!);
        const cost = before.cost + length[trip]! + (clock > closes[last]! ? MISSED : 0);
        const state = left * size + last;
        if (cost + rests[state]! + misses(left, last, clock) * MISSED >= toBeat) continue;

        const path = { last, left, cost, clock, before };
        const rivals = longer.get(state) ?? [];
        if (rivals.some((rival) => beats(rival, path))) continue;
        longer.set(state, [...rivals.filter((rival) => !beats(path, rival)), path]);
      }
    }
    paths = [...longer.values()].flat();
  }

  const [best] = paths.sort((a, b) => a.cost - b.cost);
  return best ? stopsOf(best) : known;
}
