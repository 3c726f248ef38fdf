import { expect, test } from "vitest";
import { fixAt, PIN } from "../testing/jobs";
import { followFix } from "./trail";

const GATE = fixAt(0);
const lastFixAfter = (...fixes) =>
  fixes.reduce((trail, fix) => followFix(trail, fix, [PIN]), {}).lastFix;

test("one wrong position is not believed, however often it comes", () => {
  expect(lastFixAfter(GATE, fixAt(60, 900), fixAt(120, 900), fixAt(180, 949))).toBe(GATE);
});

test("a second far fix, 50 m from the first, is", () => {
  const second = fixAt(120, 551);
  expect(lastFixAfter(GATE, fixAt(60, 500), second)).toBe(second);
});

test("a fix at the gate clears the doubt, so two far ones apart in time do not add up", () => {
  const back = fixAt(120, 20);
  expect(lastFixAfter(GATE, fixAt(60, 900), back, fixAt(180, 400))).toBe(back);
});

test("on the road every good fix is believed, and so is the first at the gate", () => {
  const fixes = [fixAt(0, 3000), fixAt(60, 2000), fixAt(120, 10)];
  expect([1, 2, 3].map((count) => lastFixAfter(...fixes.slice(0, count)))).toEqual(fixes);
});

test("a poor fix changes nothing, and a mocked one wipes the trail", () => {
  expect(lastFixAfter(GATE, fixAt(60, 0, { accuracyM: 101 }))).toBe(GATE);
  expect(lastFixAfter(GATE, fixAt(60, 0, { mocked: true }))).toBeUndefined();
});
