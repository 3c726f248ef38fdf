import { expect, test } from "vitest";
import { at, deliver, JOBS, step, wholeJob } from "../testing/jobs";
import { earnsCredit, needsReview, payOf } from "./pay";
import { endProgress } from "./progress";

const standing = (job, credited = false) => ({
  earns: earnsCredit(job),
  pay: payOf(job, credited),
  review: needsReview(job, credited),
});

const flagged = deliver(JOBS.accepted, [step("arrive", 100, { fix: undefined })]);
const cleared = (job) => ({
  ...job,
  flagDetails: job.flagDetails.map((flag) => ({ ...flag, settled: true })),
});
const finish = (job) => deliver(job, wholeJob().slice(1));

test("a completed job with no flag is credited", () => {
  expect(standing(JOBS.completed, true)).toEqual({ earns: true, pay: "credited", review: false });
});

test("a flag holds the pay until staff settle it", () => {
  expect(standing(finish(flagged))).toEqual({ earns: false, pay: "under_review", review: true });
  expect(earnsCredit(cleared(finish(flagged)))).toBe(true);
});

test("staff see an arrival flag at once, and clearing it pays nothing until completion", () => {
  expect(standing(flagged)).toEqual({ earns: false, pay: "none", review: true });
  expect(standing(cleared(flagged))).toEqual({ earns: false, pay: "none", review: false });
  expect(earnsCredit(finish(cleared(flagged)))).toBe(true);
});

test("an ended job is for staff to judge only once its Complete has come", () => {
  const ended = endProgress(flagged, "staff_cancelled", at(120), "Customer away");
  expect(standing(ended)).toEqual({ earns: false, pay: "none", review: false });
  expect(standing(finish(ended))).toEqual({ earns: false, pay: "under_review", review: true });
});
