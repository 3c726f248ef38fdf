import { defineConfig } from "@playwright/test";

export default defineConfig({
  projects: [
    { name: "flows", testMatch: "e2e/*.spec.ts" },
    { name: "tours", testMatch: "e2e/tours/*.spec.ts" },
  ],
  outputDir: "../../test-results",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  // One that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  // No test is timed. These only end one that hangs on a busy machine.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: ["--use-fake-device-for-media-stream", "--disable-background-networking"],
    },
  },
});
