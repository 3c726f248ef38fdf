import { expect, test } from "vitest";
import { covers, dutyWindow, jobWindow } from "./duty";
import { HOUR_MS, toInstant } from "./time";

const BEGAN = Date.parse("2027-01-06T00:30:00Z");
const after = (hours) => toInstant(BEGAN + hours * HOUR_MS);
const ARRIVED = { arrivedAt: after(0), completedAt: null, endedAt: null, cannotDoAt: null };

function expectToLast(window, hours) {
  const end = BEGAN + hours * HOUR_MS;
  const edges = [BEGAN - 1, BEGAN, end, end + 1];
  expect(edges.map((ms) => covers(window, ms))).toEqual([false, true, true, false]);
}

test("location is collected from going on duty to going off", () => {
  expectToLast(dutyWindow({ startAt: after(0), endAt: after(3) }), 3);
});

test("duty ends by itself after 12 hours, also when it is switched off later", () => {
  expectToLast(dutyWindow({ startAt: after(0), endAt: null }), 12);
  expectToLast(dutyWindow({ startAt: after(0), endAt: after(20) }), 12);
});

test("a job is not tracked before arrival", () => {
  expect(covers(jobWindow({ ...ARRIVED, arrivedAt: null }), BEGAN)).toBe(false);
});

test("an unfinished job is tracked for 12 hours from arrival", () => {
  expectToLast(jobWindow(ARRIVED), 12);
});

test.each(["completedAt", "endedAt", "cannotDoAt"])("a job's tracking stops at %s", (end) => {
  expectToLast(jobWindow({ ...ARRIVED, endedAt: after(5), [end]: after(1) }), 1);
});
