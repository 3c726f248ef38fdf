import fc from "fast-check";
import { expect, test } from "vitest";
import { holds } from "../testing/property";
import { addDays } from "../time";
import { covers, datesFrom, endedPauses, firstSharedDate, isPaused, withPause } from "./dates";

const day = (n) => addDays("2027-02-20", n);
const DATES = datesFrom(day(0), 60);
const anyRange = fc
  .tuple(fc.nat(25), fc.nat(12))
  .map(([from, days]) => ({ from: day(from), to: day(from + days) }));
const anySchedule = fc
  .tuple(anyRange, fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), fc.boolean())
  .map(([{ from, to }, weekdays, ends]) => ({
    startDate: from,
    endDate: ends ? to : null,
    weekdays,
  }));

test("the first shared date is the one that a search day by day finds", () => {
  holds(
    fc.property(anySchedule, anySchedule, fc.nat(20).map(day), (a, b, today) => {
      const shared = DATES.find((date) => date >= today && covers(a, date) && covers(b, date));
      expect(firstSharedDate(a, b, today)).toBe(shared);
    }),
  );
});

test("joined pauses hold just the days asked for, and ending them keeps the past", () => {
  holds(
    fc.property(fc.array(anyRange), fc.nat(40).map(day), (asked, today) => {
      const joined = asked.reduce(withPause, []);
      const daysOf = (pauses) => DATES.filter((date) => isPaused({ pauses }, date));
      expect(daysOf(joined)).toEqual(daysOf(asked));
      expect(asked.reduce(withPause, joined)).toEqual(joined);
      expect(daysOf(endedPauses(joined, today))).toEqual(
        daysOf(asked).filter((date) => date < today),
      );
    }),
  );
});
