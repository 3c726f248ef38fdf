import fc from "fast-check";
import { expect, test } from "vitest";
import { holds } from "./testing/property";
import * as time from "./time";

const slot = (slotStart, slotEnd, date = "2027-01-06") => ({ date, slotStart, slotEnd });

test("the day turns at midnight in India", () => {
  const midnight = Date.parse("2026-12-31T18:30:00Z");
  expect(time.dateOf(midnight - 1)).toBe("2026-12-31");
  expect(time.dateOf(midnight)).toBe("2027-01-01");
  expect(time.startOf("2027-01-01")).toBe(midnight);
});

test("any moment has the date, time and weekday that the zone database gives Kolkata", () => {
  holds(
    fc.property(fc.nat(60_000_000), (minutes) => {
      const ms = minutes * time.MINUTE_MS;
      const inKolkata = (options) =>
        new Date(ms).toLocaleString("sv", { timeZone: "Asia/Kolkata", ...options });
      const [date, clock] = [time.dateOf(ms), time.timeOf(ms)];
      expect(`${date} ${clock}:00`).toBe(inKolkata({}));
      expect(time.startOf(date, clock)).toBe(ms);
      expect(time.weekdayOf(date) === 1).toBe(inKolkata({ weekday: "long" }) === "måndag");
    }),
  );
});

test("a week runs from Monday to Sunday, across the new year too", () => {
  expect(["2026-12-28", "2027-01-03", "2027-01-04"].map(time.weekStart)).toEqual([
    "2026-12-28",
    "2026-12-28",
    "2027-01-04",
  ]);
});

test("months and leap days are counted", () => {
  expect(time.monthStart("2028-02-29")).toBe("2028-02-01");
  expect(time.addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(time.addDays("2027-03-01", -1)).toBe("2027-02-28");
});

test.each([
  [slot("06:30", "07:00"), false],
  [slot("06:29", "07:00"), true],
  [slot("06:10", "06:20"), true],
  [slot("06:00", "06:30"), true],
  [slot("06:00", "06:30", "2027-01-07"), false],
])("whether %j overlaps 06:00 to 06:30 is %s, either way round", (other, overlaps) => {
  expect(time.slotsOverlap(slot("06:00", "06:30"), other)).toBe(overlaps);
  expect(time.slotsOverlap(other, slot("06:00", "06:30"))).toBe(overlaps);
});

test("slots sort by date and then by time", () => {
  const slots = [
    slot("07:00", "08:00"),
    slot("09:00", "10:00"),
    slot("05:00", "06:00", "2027-01-07"),
  ];
  expect(slots.toReversed().sort(time.bySlot)).toEqual(slots);
});

test("a repeat falls on the chosen weekdays, both ends included", () => {
  const dates = time.repeatDates("2027-01-04", "2027-01-11", [1, 7]);
  expect(dates).toEqual(["2027-01-04", "2027-01-10", "2027-01-11"]);
});

test.each(["2027-02-29", "2027-13-01", "2027-01-00", "2027-1-6", "0027-01-06", "9999-12-31", ""])(
  "%j is no real date",
  (text) => expect(time.isRealDate(text)).toBe(false),
);
