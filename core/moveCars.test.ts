import fc from "fast-check";
import { expect, test } from "vitest";
import { fitCars } from "./moveCars";
import { holds } from "./testing/property";
import { hasEnded, MINUTE_MS, slotsOverlap, startOf, timeOf } from "./time";

const date = "2027-03-10";
const at = (minutes) => startOf(date) + minutes * MINUTE_MS;
const lengthOf = (slot) => startOf(date, slot.slotEnd) - startOf(date, slot.slotStart);

const minutes = fc.integer({ min: 300, max: 600 });
const slots = fc.array(
  fc.tuple(minutes, fc.integer({ min: 1, max: 20 })).map(([from, length]) => ({
    date,
    slotStart: timeOf(at(from)),
    slotEnd: timeOf(at(from + length)),
  })),
  { maxLength: 20 },
);

test("moved cars keep their length, overlap nothing, and move only later and when they must", () => {
  holds(
    fc.property(slots, slots, minutes.map(at), (cars, busy, nowMs) => {
      const fitted = fitCars(cars, busy, nowMs);
      cars.forEach((car, n) => {
        const overlaps = (slot, list) =>
          [...busy, ...list.filter((_, other) => other !== n)].some((b) => slotsOverlap(slot, b));
        expect(lengthOf(fitted[n])).toBe(lengthOf(car));
        expect(overlaps(fitted[n], fitted) || hasEnded(fitted[n], nowMs)).toBe(false);
        expect(fitted[n].slotStart >= car.slotStart).toBe(true);
        if (!overlaps(car, cars) && !hasEnded(car, nowMs)) expect(fitted[n]).toEqual(car);
      });
    }),
  );
});

test("no car is moved past midnight", () => {
  const car = { date, slotStart: "06:00", slotEnd: "06:20" };
  expect(fitCars([car, { ...car }, { ...car }], [], startOf(date, "23:20"))).toEqual({
    code: "no_free_time",
    values: { count: 2 },
  });
});
