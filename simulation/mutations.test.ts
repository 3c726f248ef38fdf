import { expect, inject, test } from "vitest";
import { BrokenInvariant } from "./invariants";
import { MUTATIONS } from "./mutations";
import { simulate } from "./simulate";

const MOST_SEEDS = 200;
const rule = inject("brokenRule");

test(`the simulation fails without ${rule}`, async ({ annotate }) => {
  let failure;
  // A change to the calls that the phone makes gives each seed another morning.
  const { caughtBy } = MUTATIONS[rule];
  for (let seed = caughtBy; !failure && seed < caughtBy + MOST_SEEDS; seed++) {
    await simulate(seed).catch((error) => (failure = error));
  }
  expect(failure).toBeInstanceOf(BrokenInvariant);
  expect(MUTATIONS[rule].breaks, failure.message).toContain(failure.invariant);
  await annotate(failure.message);
});
