import { buildAll } from "./build/all";
import { findChromium, HOW_TO_GET_CHROMIUM } from "./chromium";
import { runScript, type Steps } from "./steps";
import { APP, runTool } from "./tools";

/** A command line may name one suite, and give it arguments of its own. */
const [only, ...args] = process.argv.slice(2);

export const jest = () => runTool("jest", args, { cwd: APP });

export const vitest = (mode: "test" | "release") => () =>
  runTool("vitest", ["run", `--mode=${mode}`, ...args]);

export const playwright = (project: "flows" | "tours") => () => {
  const CHROMIUM_PATH = findChromium();
  if (!CHROMIUM_PATH) return { skipped: HOW_TO_GET_CHROMIUM };
  const options = ["--config=app/e2e/playwright.config.ts", `--project=${project}`];
  return runTool("playwright", ["test", ...options, ...args], {
    from: "@playwright/test",
    env: { CHROMIUM_PATH },
  });
};

/** Builds, and then runs the suite that was named, or else all. */
export async function runSuites(suites: Steps) {
  const chosen = Object.entries(suites).filter(([name]) => !only || name.split(" ")[0] === only);
  if (chosen.length === 0) {
    console.error(`There is no suite "${only}". Choose from: ${Object.keys(suites).join(", ")}.`);
    process.exit(1);
  }
  await runScript({ build: () => buildAll().then(() => true), ...Object.fromEntries(chosen) });
}
