import fc from "fast-check";
import { expect, test } from "vitest";
import { holds } from "../testing/property";
import { usualSlots } from "./fit";
import { cutRuns, cutSlots } from "./slots";

const clock = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
const minutesOf = (time) => Date.parse(`1970-01-01T${time}Z`) / 60_000;
const overlap = (a, b) => a.slotStart < b.slotEnd && b.slotStart < a.slotEnd;

const car = (id, details = {}) => ({
  id,
  plate: id,
  bay: null,
  lat: 12,
  lng: 77,
  windowStart: "05:00",
  windowEnd: "09:00",
  minutes: 12,
  ...details,
});
const many = (count, details) => Array.from({ length: count }, (_, n) => car(`car ${n}`, details));
const told = (slots) => [...slots].map(([id, slot]) => `${id} ${slot.slotStart}-${slot.slotEnd}`);

const anyStretch = fc
  .tuple(fc.integer({ min: 0, max: 1380 }), fc.integer({ min: 1, max: 400 }))
  .map(([start, length]) => [clock(start), clock(Math.min(1439, start + length))]);
const anyCars = fc
  .array(fc.tuple(anyStretch, fc.option(fc.integer({ min: 1, max: 90 })), fc.nat(2)), {
    size: "medium",
  })
  .map((all) =>
    all.map(([[windowStart, windowEnd], minutes, lat], n) =>
      car(`${n}`, { windowStart, windowEnd, minutes, lat }),
    ),
  );
const anySlots = fc.array(
  anyStretch.map(([slotStart, slotEnd]) => ({ slotStart, slotEnd })),
  { maxLength: 4 },
);
const anyNow = fc.oneof(fc.constant(0), fc.nat(1439)).map(clock);

function expectInsideWindow({ windowStart, windowEnd, minutes }, slot, now) {
  const from = minutes !== null && now > windowStart ? now : windowStart;
  expect(slot.slotStart >= from && slot.slotEnd <= windowEnd && slot.slotEnd > now).toBe(true);
  expect(minutesOf(slot.slotEnd) - minutesOf(slot.slotStart)).toBe(
    Math.min(minutes ?? Infinity, minutesOf(windowEnd) - minutesOf(from)),
  );
}

test("a partner's slots never overlap, and stay inside their windows", () => {
  holds(
    fc.property(anyCars, anySlots, anyNow, (cars, taken, now) => {
      const slots = cutSlots(cars, taken, now);
      for (const [id, slot] of slots) {
        expectInsideWindow(cars[id], slot, now);
        const others = [...taken, ...slots.values()].filter((other) => other !== slot);
        expect(others.filter((other) => overlap(slot, other))).toEqual([]);
      }
      expect(cutSlots(cars.toReversed(), taken, now)).toEqual(slots);
    }),
  );
});

test("every car with no partner has a slot inside its window, until that has passed", () => {
  holds(
    fc.property(anyCars, anySlots, anyNow, (cars, onOffer, now) => {
      const slots = cutRuns(cars, onOffer, now);
      expect(slots.size).toBe(cars.filter(({ windowEnd }) => windowEnd > now).length);
      for (const [id, slot] of slots) expectInsideWindow(cars[id], slot, now);
    }),
  );
});

test("the window that ends first goes first, then place and bay, around what is taken", () => {
  const cars = [
    car("far", { lat: 13, bay: "A1" }),
    car("ten", { bay: "B1-10" }),
    car("two", { bay: "b1-2" }),
    car("early", { windowEnd: "06:00", lat: 13 }),
    car("brief", { windowStart: "06:30", windowEnd: "06:35" }),
  ];
  expect(told(cutSlots(cars, [{ slotStart: "05:30", slotEnd: "05:45" }], "00:00"))).toEqual([
    "early 05:00-05:12",
    "brief 06:30-06:35",
    "two 05:12-05:24",
    "ten 05:45-05:57",
    "far 05:57-06:09",
  ]);
});

test("cars with no partner form runs, which later cars continue", () => {
  const first = cutRuns(many(24), [], "00:00");
  const starts = [...first.values()].map(({ slotStart }) => slotStart);
  expect(new Set(starts.slice(0, 20)).size).toBe(20);
  expect(starts.slice(20)).toEqual(["05:00", "05:12", "05:24", "05:36"]);
  expect(told(cutRuns([car("new")], [...first.values()], "00:00"))).toEqual(["new 05:48-06:00"]);
});

test("the cars that do not fit are counted among the new ones", () => {
  const daily = { weekdays: [1, 2, 3, 4, 5, 6], startDate: "2027-03-01", endDate: null };
  const own = many(19, { ...daily, isNew: false });
  const added = (id, details) => car(id, { ...daily, isNew: true, windowEnd: "06:00", ...details });
  function misfits(...more) {
    const slots = usualSlots([...own, ...more], "2027-03-10");
    return [...own, ...more].map(({ id }) => id).filter((id) => !slots.has(id));
  }
  expect(misfits(added("a"))).toEqual([]);
  expect(misfits(added("a"), added("b", { weekdays: [7] }))).toEqual([]);
  expect(misfits(added("a"), added("b", { startDate: "2027-06-01" }))).toEqual(["a"]);
});
