import { expect, test } from "vitest";
import { at, fixAt, PIN } from "../testing/jobs";
import { durationFlag, placeFlag } from "./flags";

const flagFor = (type, fix) => placeFlag(type, fix, at(1000), PIN);

test.each([
  ["arrive", "arrival_far"],
  ["complete", "completion_far"],
])("to %s up to 200 m away is on site, and any further is %s", (type, name) => {
  expect(flagFor(type, fixAt(1000, 199.999))).toBeNull();
  expect(flagFor(type, fixAt(1000, 200.001))).toEqual({
    name,
    reason: "far",
    distanceM: 201,
    accuracyM: 10,
  });
});

test("an arrival must be accurate to 100 m, and a completion need not be", () => {
  expect(flagFor("arrive", fixAt(1000, 0, { accuracyM: 100 }))).toBeNull();
  const vague = fixAt(1000, 0, { accuracyM: 100.1 });
  expect(flagFor("arrive", vague)).toMatchObject({ reason: "poor_accuracy", accuracyM: 101 });
  expect(flagFor("complete", vague)).toBeNull();
});

test("a fix counts for 120 s, and then it is no fix, with no distance claimed", () => {
  expect(flagFor("arrive", fixAt(880))).toBeNull();
  for (const fix of [fixAt(879.999), fixAt(1120.001), undefined]) {
    expect(flagFor("arrive", fix)).toEqual({ name: "arrival_far", reason: "no_fix" });
  }
});

test("a mocked position is flagged even at the car", () => {
  expect(flagFor("complete", fixAt(1000, 0, { mocked: true })).reason).toBe("mock_location");
});

test("600 s is long enough, and anything less is too fast", () => {
  expect(durationFlag(600_000, 0, 0)).toBeNull();
  expect(durationFlag(599_999, 0, 0)).toEqual({
    name: "too_fast",
    reason: "short",
    durationS: 599,
  });
});

test("one move of the clock comes off the duration once, though both events saw it", () => {
  expect(durationFlag(900_000, 300_000, 300_000)).toBeNull();
  expect(durationFlag(899_000, 300_000, 300_000)).toEqual({
    name: "too_fast",
    reason: "clock_changed",
    durationS: 599,
    clockMovedS: 300,
  });
});

test("moves in opposite directions add up, and a duration is never negative", () => {
  expect(durationFlag(500_000, 300_000, -300_000)).toMatchObject({
    clockMovedS: 600,
    durationS: 0,
  });
});
