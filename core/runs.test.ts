import fc from "fast-check";
import { expect, test } from "vitest";
import { runsOf } from "./runs";
import { holds } from "./testing/property";
import { MINUTE_MS, slotsOverlap, startOf, timeOf } from "./time";

const DATE = "2027-03-10";
const EARLY = startOf(DATE, "04:00");

const slot = (minute, length = 12, date = DATE) => ({
  date,
  slotStart: timeOf(startOf(date, "05:00") + minute * MINUTE_MS),
  slotEnd: timeOf(startOf(date, "05:00") + (minute + length) * MINUTE_MS),
});
const offer = (id, when, placeKey = "gate") => ({
  id: String(id),
  placeKey,
  payoutAmountPaise: 18_00,
  ...when,
});
const eight = Array.from({ length: 8 }, (_, n) => offer(n, slot(n * 12)));

test("eight cars at one place are one run, with its times and pay", () => {
  expect(runsOf([...eight].reverse(), [], EARLY)).toEqual([
    {
      key: "0",
      offers: eight,
      date: DATE,
      slotStart: "05:00",
      slotEnd: "06:36",
      payPaise: 144_00,
      snag: null,
    },
  ]);
});

test("cars whose slot has ended, or overlaps an accepted job, stand apart from the rest", () => {
  const runs = runsOf(eight, [slot(36)], startOf(DATE, "05:24"));
  expect(runs.map(({ snag, offers }) => [snag, offers.map(({ id }) => id).join("")])).toEqual([
    ["ended", "01"],
    [null, "24567"],
    ["overlaps", "3"],
  ]);
});

test("each offer is in one run, and no run mixes places or days or overlaps itself", () => {
  const some = fc.tuple(
    fc.nat(200),
    fc.integer({ min: 1, max: 60 }),
    fc.constantFrom(DATE, "2027-03-11"),
    fc.constantFrom("a", "b"),
  );
  holds(
    fc.property(fc.array(some, { maxLength: 40, size: "max" }), (drawn) => {
      const offers = drawn.map(([minute, length, date, place], id) =>
        offer(id, slot(minute, length, date), place),
      );
      const runs = runsOf(offers, [], EARLY);
      expect(runs.flatMap((run) => run.offers).sort((a, b) => a.id - b.id)).toEqual(offers);
      for (const {
        offers: [first, ...rest],
      } of runs) {
        for (const [at, one] of rest.entries()) {
          expect([one.placeKey, one.date]).toEqual([first.placeKey, first.date]);
          expect([first, ...rest.slice(0, at)].some((other) => slotsOverlap(one, other))).toBe(
            false,
          );
        }
      }
    }),
  );
});
