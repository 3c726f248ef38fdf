import { MUTATIONS, mutating } from "./mutations.ts";

// No test is timed. The limit only ends one that hangs.
const testTimeout = 600_000;
const MUTATION_TEST = "simulation/mutations.test.ts";

export default [
  {
    test: {
      name: "simulation",
      include: ["simulation/**/*.test.ts"],
      exclude: [MUTATION_TEST],
      globalSetup: ["server/testing/buildSetup.ts"],
      testTimeout,
      hookTimeout: testTimeout,
    },
  },
  ...Object.entries(MUTATIONS).map(([brokenRule, mutation]) => ({
    plugins: [mutating(mutation)],
    test: {
      name: `simulation without ${brokenRule}`,
      include: [MUTATION_TEST],
      provide: { brokenRule },
      testTimeout,
      hookTimeout: testTimeout,
    },
  })),
];
