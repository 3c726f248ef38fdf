import { byClosing, costOf, type Tour } from "./tour";

/** A change is taken if it beats the order of so many tries ago, which leads out of dead ends. */
const MEMORY = 40;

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

/** Late-acceptance hill climbing, for a fixed number of tries. Never worse than slot order. */
export function goodOrder(tour: Tour, tries: number): number[] {
  let best = byClosing(tour);
  if (tour.size < 2) return best;
  let bestCost = costOf(tour, best);
  let [current, currentCost, trial] = [[...best], bestCost, [...best]];
  const earlier = new Float64Array(MEMORY).fill(bestCost);
  const roll = dice();
  for (let turn = 0; turn < tries; turn++) {
    for (let place = 0; place < tour.size; place++) trial[place] = current[place]!;
    change(trial, roll);
    const limit = Math.max(currentCost, earlier[turn % MEMORY]!) + 1;
    const cost = costOf(tour, trial, limit);
    if (cost < limit) [current, currentCost, trial] = [trial, cost, current];
    if (cost < bestCost) [best, bestCost] = [[...current], cost];
    earlier[turn % MEMORY] = currentCost;
  }
  return best;
}
