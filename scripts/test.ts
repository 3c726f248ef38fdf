// `npm test` runs every suite, and `npm test -- vitest core/route` runs one with its own arguments.
import { buildAll } from "./build/all";
import { findChromium, HOW_TO_GET_CHROMIUM } from "./chromium";
import { findPostgres, NO_POSTGRES } from "./postgres";
import { runScript, type Steps } from "./steps";
import { APP, runTool } from "./tools";

const [only, ...args] = process.argv.slice(2);

const suites: Steps = {
  vitest: () => runTool("vitest", ["run", ...args]),
  jest: () => runTool("jest", args, { cwd: APP }),
  playwright() {
    const CHROMIUM_PATH = findChromium();
    if (!CHROMIUM_PATH) return { skipped: HOW_TO_GET_CHROMIUM };
    return runTool("playwright", ["test", "--config=app/e2e/playwright.config.ts", ...args], {
      from: "@playwright/test",
      env: { CHROMIUM_PATH },
    });
  },
};

const chosen = Object.entries(suites).filter(([name]) => !only || name === only);
if (chosen.length === 0) {
  console.error(`There is no suite "${only}". Choose from: ${Object.keys(suites).join(", ")}.`);
  process.exit(1);
}

const steps: Steps = { build: () => buildAll().then(() => true), ...Object.fromEntries(chosen) };
if (steps.vitest && !findPostgres())
  steps["vitest on PostgreSQL"] = () => ({ skipped: NO_POSTGRES });
await runScript(steps);
