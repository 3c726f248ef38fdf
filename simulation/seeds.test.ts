import { test } from "vitest";
import { simulate } from "./simulate";

const SEEDS_PER_TEST = 20;
const { SIMULATION_SEED, SIMULATION_SEEDS } = process.env;
const first = Number(SIMULATION_SEED ?? 1);
const last = first - 1 + Number(SIMULATION_SEEDS ?? (SIMULATION_SEED ? 1 : 60));

for (let from = first; from <= last; from += SEEDS_PER_TEST) {
  const to = Math.min(last, from + SEEDS_PER_TEST - 1);
  test(`all invariants hold for seeds ${from} to ${to}`, async () => {
    for (let seed = from; seed <= to; seed++) await simulate(seed);
  });
}
