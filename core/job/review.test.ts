import { expect, test } from "vitest";
import { JOBS } from "../testing/jobs";
import { standsApart } from "./review";

const held = (flag, rest = {}) => ({
  ...JOBS.completed,
  date: "2027-01-06",
  standing: { others: [] },
  flagDetails: [{ name: "arrival_far", ...flag }],
  ...rest,
});
const NO_FIX = { reason: "no_fix" };

test.each([
  ["no GPS", false, held(NO_FIX)],
  [
    "a weak fix that could be on site",
    false,
    held({ reason: "poor_accuracy", distanceM: 900, accuracyM: 700 }),
  ],
  [
    "a weak fix that could not",
    true,
    held({ reason: "poor_accuracy", distanceM: 901, accuracyM: 700 }),
  ],
  ["a real distance", true, held({ reason: "far", distanceM: 201, accuracyM: 10 })],
  ["a mocked position", true, held({ reason: "mock_location" })],
  ["5 minutes", false, held({ reason: "short", durationS: 300 })],
  ["less", true, held({ reason: "short", durationS: 299 })],
  ["a changed clock", true, held({ reason: "clock_changed", durationS: 590 })],
  ["a doubtful photo", true, held(NO_FIX, { photos: [{ phase: "after", doubt: "blurred" }] })],
  ["a day early", true, held(NO_FIX, { date: "2027-01-07" })],
  ["another partner paid", true, held(NO_FIX, { standing: { others: [{ stage: "paid" }] } })],
])("with %s, a job needs its own decision: %s", (_, expected, job) => {
  expect(standsApart(job)).toBe(expected);
});
