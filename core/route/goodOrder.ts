import { byClosing, costOf, type Tour } from "./tour";

const SHAKES = 3;

/** Xorshift with a fixed seed: the same day always gets the same order. */
function dice() {
  let state = 0x2545f491;
  return (sides: number) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 1) % sides;
  };
}

function reverse(order: number[], from: number, to: number) {
  for (; from < to; from++, to--) {
    const stop = order[from]!;
    order[from] = order[to]!;
    order[to] = stop;
  }
}

/** Turns a stretch round, swaps its ends, or moves up to three stops from one end to the other. */
function change(order: number[], roll: (sides: number) => number) {
  const from = roll(order.length - 1);
  const to = from + 1 + roll(order.length - 1 - from);
  const kind = roll(4);
  reverse(order, from, to);
  if (kind === 1) reverse(order, from + 1, to - 1);
  if (kind < 2) return;
  const moved = 1 + roll(Math.min(3, to - from));
  const cut = kind === 2 ? from + moved : to + 1 - moved;
  reverse(order, from, cut - 1);
  reverse(order, cut, to);
}

/** Slot order, with each stop that would be missed put off to the end, where it delays no other. */
function missesLast({ size, time, opens, closes }: Tour, slotOrder: number[]): number[] {
  const [kept, missed]: [number[], number[]] = [[], []];
  let clock = 0;
  for (const stop of slotOrder) {
    const begins = Math.max(clock + time[(kept.at(-1) ?? size) * size + stop]!, opens[stop]!);
    if (begins > closes[stop]!) missed.push(stop);
    else {
      kept.push(stop);
      clock = begins;
    }
  }
  return [...kept, ...missed];
}

/**
 * Iterated local search, for a fixed number of tries: keep each change that does no harm, and when
 * none has helped for a while, shake the best order and go on from there. Never worse than slot order.
 */
export function goodOrder(tour: Tour, tries: number): number[] {
  let best = byClosing(tour);
  if (tour.size < 2) return best;
  let bestCost = costOf(tour, best);
  let [current, trial] = [missesLast(tour, best), [...best]];
  let currentCost = costOf(tour, current);
  const patience = tour.size ** 2;
  const roll = dice();
  for (let turn = 0, idle = 0; turn < tries; turn++, idle++) {
    if (idle > patience) {
      current = [...best];
      for (let shake = 0; shake < SHAKES; shake++) change(current, roll);
      currentCost = Infinity;
    }
    for (let place = 0; place < tour.size; place++) trial[place] = current[place]!;
    change(trial, roll);
    const cost = costOf(tour, trial, currentCost + 1);
    if (cost < currentCost) idle = 0;
    if (cost <= currentCost) [current, currentCost, trial] = [trial, cost, current];
    if (currentCost < bestCost) [best, bestCost] = [[...current], currentCost];
  }
  return best;
}
