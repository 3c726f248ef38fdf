import { defineConfig } from "vitest/config";
import native from "./app/native-tests/vitest.projects.mts";
import server from "./server/vitest.projects.ts";
import simulation from "./simulation/vitest.projects.ts";

const [nativeBuilds, browserTwins] = native;
const PACKAGE_TEST = "scripts/package.test.ts";

const suite = (name, folder) => ({
  // No test is timed. The limit only ends one that hangs.
  test: { name, include: [`${folder}/**/*.test.ts`], testTimeout: 120_000, hookTimeout: 120_000 },
});

const quick = [
  suite("core", "core"),
  suite("app", "app/{i18n,outbox,state,utils}"),
  { test: { ...suite("scripts", "scripts").test, exclude: [PACKAGE_TEST] } },
  ...server,
  ...simulation,
  browserTwins,
];

const release = [
  {
    test: {
      name: "package",
      include: [PACKAGE_TEST],
      testTimeout: 1_800_000,
      hookTimeout: 600_000,
    },
  },
  nativeBuilds,
];

export default defineConfig(({ mode }) => ({
  // Much of the time goes in waiting for the disk, so no core is kept free.
  test: { maxWorkers: "100%", projects: mode === "release" ? release : quick },
}));
