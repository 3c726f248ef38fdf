import { defineConfig } from "vitest/config";
import nativeBuilds from "./app/native-tests/vitest.projects";
import server from "./server/vitest.projects";
import simulation from "./simulation/vitest.projects";

const suite = (name, folder) => ({
  // No test is timed. The limit only ends one that hangs.
  test: { name, include: [`${folder}/**/*.test.ts`], testTimeout: 60_000 },
});

/** A phone bundle takes every core, so it waits until the other suites are done. */
const last = ({ test }) => ({ test: { ...test, sequence: { groupOrder: 9 } } });

export default defineConfig({
  test: {
    projects: [
      suite("core", "core"),
      suite("app", "app/{i18n,outbox,utils}"),
      suite("scripts", "scripts"),
      ...server,
      ...simulation,
      ...nativeBuilds.map(last),
    ],
  },
});
