import { defineConfig } from "vitest/config";
import nativeBuilds from "./app/native-tests/vitest.projects.mts";
import server from "./server/vitest.projects.ts";
import simulation from "./simulation/vitest.projects.ts";

const PACKAGE_TEST = "scripts/package.test.ts";

const suite = (name, folder) => ({
  // No test is timed. The limit only ends one that hangs.
  test: { name, include: [`${folder}/**/*.test.ts`], testTimeout: 60_000 },
});

/** A bundle takes every core, so it waits until the other suites are done. */
const last = ({ test }) => ({ test: { ...test, sequence: { groupOrder: 9 } } });

export default defineConfig({
  test: {
    projects: [
      suite("core", "core"),
      suite("app", "app/{i18n,outbox,utils}"),
      { test: { ...suite("scripts", "scripts").test, exclude: [PACKAGE_TEST] } },
      last({ test: { name: "package", include: [PACKAGE_TEST], testTimeout: 1_800_000 } }),
      ...server,
      ...simulation,
      ...nativeBuilds.map(last),
    ],
  },
});
