import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceM, shifted } from "../geo";
import { at, deliver, fixAt, JOBS, ms, PIN, step, wholeJob } from "../testing/jobs";
import { holds } from "../testing/property";
import { flagsRaisedBy } from "./apply";
import { changesWait } from "./gps";
import { earnsCredit, payOf } from "./pay";
import { withNewFields } from "./progress";

const HOURS_5 = 5 * 3600;
const LATER = { receivedMs: ms(100_000) };
const GATE = fixAt(-600, 30);

/** A whole job, from 100 s to 2,000 s, with these in place of its own fixes. */
const jobWith = (arrive, complete = arrive, from = JOBS.accepted) =>
  deliver(
    from,
    wholeJob().map((event) => ({ ...event, fix: undefined, ...{ arrive, complete }[event.type] })),
    LATER,
  );
const UNDERGROUND = jobWith({ lastFix: GATE });
const located = (job, fix) => deliver(job, [step("located", 3000, { fix })], LATER);
const reasons = (job) => job.flagDetails.map(({ name, reason }) => `${name} ${reason}`);
const both = (reason) => [`arrival_far ${reason}`, `completion_far ${reason}`];

test("with a good fix at the gate and none at the car, a job awaits GPS and warns of nothing", () => {
  expect(
    flagsRaisedBy(JOBS.accepted, step("arrive", 100, { fix: undefined, lastFix: GATE }), PIN),
  ).toEqual([]);
  expect([reasons(UNDERGROUND), payOf(UNDERGROUND, false)]).toEqual([[], "awaiting_gps"]);
  expect(earnsCredit(UNDERGROUND)).toBe(false);
});

test.each([
  ["at the gate", fixAt(2500, 199), []],
  ["at the gate as the 5 hours end", fixAt(HOURS_5 - 600), []],
  ["at the gate a second later", fixAt(HOURS_5 - 599), both("no_fix")],
  ["201 m away", fixAt(2500, 201), both("far")],
  ["by a mocked fix", fixAt(2500, 0, { mocked: true }), both("mock_location")],
  ["never", undefined, both("no_fix")],
])("next seen %s", (_, fix, expected) => {
  const job = located(UNDERGROUND, fix);
  expect([reasons(job), job.awaitingGps, earnsCredit(job)]).toEqual([
    expected,
    [],
    !expected.length,
  ]);
});

test("a flag after a gap gives both fixes, and no later fix takes it back", () => {
  const flagged = located(UNDERGROUND, fixAt(2500, 339.5));
  expect(flagged.flagDetails[0]).toMatchObject({
    distanceM: 340,
    gap: { seenAt: at(-600), nextSeenAt: at(2500) },
  });
  expect(located(flagged, fixAt(2600)).flagDetails).toEqual(flagged.flagDetails);
});

test("a poor fix settles nothing, and a fix settles only the steps before it", () => {
  for (const fix of [
    fixAt(2500, 900, { accuracyM: 101 }),
    fixAt(2500, 0, { accuracyM: 101 }),
    GATE,
  ]) {
    expect(changesWait(UNDERGROUND, step("located", 3000, { fix }))).toBe(false);
    expect(located(UNDERGROUND, fix).awaitingGps).toHaveLength(2);
  }
  expect(located(UNDERGROUND, fixAt(1000)).awaitingGps).toMatchObject([{ name: "completion_far" }]);
});

test.each([
  ["201 m away", fixAt(0, 201)],
  ["poor", fixAt(0, 0, { accuracyM: 101 })],
  ["mocked", fixAt(0, 0, { mocked: true })],
  ["over 5 hours old", fixAt(99 - HOURS_5)],
  ["from the future", fixAt(5000)],
])("a last fix that is %s leaves the steps flagged", (_, lastFix) => {
  expect(reasons(jobWith({ lastFix }))).toEqual(both("no_fix"));
});

test("a step's own fix judges it if it is good or mocked, and a poor one never counts against it", () => {
  const withOwn = (metres, rest) =>
    jobWith(
      { lastFix: GATE, fix: fixAt(100, metres, rest) },
      { lastFix: GATE, fix: fixAt(2000, metres, rest) },
    );
  expect(reasons(withOwn(500))).toEqual(both("far"));
  expect(reasons(withOwn(0, { mocked: true }))).toEqual(both("mock_location"));
  expect(withOwn(900, { accuracyM: 1500 })).toMatchObject({
    flagDetails: [],
    awaitingGps: [{}, {}],
  });
  // Complete has never needed accuracy, so only the arrival waits.
  expect(withOwn(0, { accuracyM: 1500 }).awaitingGps).toMatchObject([{ name: "arrival_far" }]);
});

test("Complete's own good fix settles the arrival", () => {
  expect(earnsCredit(jobWith({ lastFix: GATE }, { fix: fixAt(2000) }))).toBe(true);
  expect(reasons(jobWith({ lastFix: GATE }, { fix: fixAt(2000, 500) }))).toEqual(both("far"));
});

test("a phone whose clock is corrected underground is confirmed all the same", () => {
  const day = 86_400;
  const behind = { at: at(3000 - day), clockOffsetMs: day * 1000, fix: fixAt(2990 - day) };
  expect(earnsCredit(deliver(UNDERGROUND, [step("located", 0, behind)], LATER))).toBe(true);
});

test("a job passes at any pin that it has had", () => {
  const moved = { ...JOBS.accepted, earlierPins: [shifted(PIN, 3000, 0)] };
  const job = jobWith({ fix: fixAt(100, 3000) }, { lastFix: fixAt(100, 3000) }, moved);
  expect(earnsCredit(located(job, fixAt(2500, 3050)))).toBe(true);
});

test("a job stored by the first release gains the new fields, and completes", () => {
  const { awaitingGps, earlierPins, restored, cancelPreset, ...old } = JOBS.readyToComplete;
  const photos = old.photos.map(({ id, phase, takenAt }) => ({ id, phase, takenAt }));
  const job = withNewFields({ ...old, photos });
  expect(job).toEqual({ ...old, awaitingGps, earlierPins, restored, cancelPreset });
  expect(earnsCredit(deliver(job, [step("complete", 2000)]))).toBe(true);
});

test("nothing is credited without a fix within 200 m at each step, or good ones on both sides", () => {
  const anyFix = (from, to) =>
    fc.option(
      fc
        .tuple(
          fc.integer({ min: from, max: to }),
          fc.constantFrom(0, 0, 150, 250),
          fc.constantFrom({}, {}, {}, { accuracyM: 400 }, { mocked: true }),
        )
        .map((parts) => fixAt(...parts)),
      { nil: undefined },
    );
  const near = (fix) => fix && !fix.mocked && distanceM(fix, PIN) <= 200;
  const good = (fix) => near(fix) && fix.accuracyM <= 100;
  const seconds = (fix) => (Date.parse(fix.at) - ms(0)) / 1000;
  let credited = 0;
  holds(
    fc.property(
      fc.record({ fix: anyFix(-100, 100), lastFix: anyFix(-HOURS_5, 0) }),
      fc.record({ fix: anyFix(1800, 2000), lastFix: anyFix(-HOURS_5, 0) }),
      fc.array(anyFix(0, HOURS_5), { maxLength: 3 }),
      (arrive, complete, later) => {
        const job = later.reduce((before, fix) => located(before, fix), jobWith(arrive, complete));
        expect(located(job, undefined).awaitingGps).toEqual([]);
        if (!earnsCredit(job)) return;
        credited++;
        for (const [{ fix, lastFix }, tapped, passes] of [
          [arrive, 100, good],
          [complete, 2000, near],
        ]) {
          const closesGap = (next) =>
            good(next) && seconds(next) >= tapped && seconds(next) - seconds(lastFix) <= HOURS_5;
          const atStep = passes(fix) && tapped - seconds(fix) <= 120;
          expect(atStep || (good(lastFix) && [complete.fix, ...later].some(closesGap))).toBe(true);
        }
      },
    ),
    1000,
  );
  expect(credited).toBeGreaterThan(30);
});
