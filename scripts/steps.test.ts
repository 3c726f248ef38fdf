import { beforeEach, expect, test, vi } from "vitest";
import { runSteps } from "./steps";

beforeEach(() => {
  vi.spyOn(console, "error").mockImplementation(() => {});
});

test("the steps go on after one fails or throws, and the summary names each", async () => {
  const steps = { a: () => false, b: () => Promise.reject(new Error("Broken")), c: () => true };
  const { passed, summary } = await runSteps(steps, false);
  expect(passed).toBe(false);
  expect(summary).toMatch(/^FAILED +a .*\nFAILED +b .*\npassed +c /);
});

test("a skipped step says why, and fails the run only in CI", async () => {
  const steps = { browser: () => ({ skipped: "Install it." }) };
  expect(await runSteps(steps, false)).toEqual({
    passed: true,
    summary: "skipped  browser. Install it.",
  });
  expect(await runSteps(steps, true)).toEqual({
    passed: false,
    summary: "FAILED   browser. Install it.",
  });
});
