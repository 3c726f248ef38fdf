import fc from "fast-check";
import { expect, test } from "vitest";
import { holds } from "../testing/property";
import { readTime } from "./time";

test.each([
  ...[
    "9:30",
    "09.30",
    "930",
    "0930",
    "9 30",
    " 9 : 30 ",
    "9:30 am",
    "9.30A.M.",
    "9:30a",
    "09:30:00",
  ],
  ...["0930 hrs", "९:३०", "सुबह 9:30 बजे", "9:30\u202fAM"],
])("%j is 09:30", (typed) => expect(readTime(typed)).toBe("09:30"));

test.each([
  ["9", "09:00"],
  ["9 बजे", "09:00"],
  ["शाम 5 बजे", "17:00"],
  ["12", "12:00"],
  ["12 am", "00:00"],
  ["12:15 pm", "12:15"],
  ["14:30 pm", "14:30"],
  ["03:00", "03:00"],
])("%j is %s", (typed, time) => expect(readTime(typed)).toBe(time));

test.each(["", "soon", "24:00", "9:60", "9.5", "14 am", "0 pm", "1 2", "9-10", "सुबह 9 pm"])(
  "%j is refused",
  (typed) => expect(readTime(typed)).toEqual({ code: "not_a_typed_time" }),
);

test.each(["3", "3:30", "330"])("%j asks whether it is morning or afternoon", (typed) => {
  expect(readTime(typed)).toEqual({ code: "ambiguous_time", values: { hour: 3 } });
});

test("any time reads the same on the 12-hour and the 24-hour clock", () => {
  holds(
    fc.property(fc.nat(24 * 60 - 1), (minutes) => {
      const moment = new Date(minutes * 60_000);
      const time = moment.toISOString().slice(11, 16);
      expect(readTime(time)).toBe(time);
      const spoken = moment.toLocaleTimeString("en-IN", { timeZone: "UTC", timeStyle: "short" });
      expect(readTime(spoken)).toBe(time);
    }),
  );
});
