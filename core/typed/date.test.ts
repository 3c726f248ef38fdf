import fc from "fast-check";
import { expect, test } from "vitest";
import { holds } from "../testing/property";
import { addDays } from "../time";
import { readDate } from "./date";

test.each([
  ...[
    "05/01/2027",
    "5/1/27",
    "5-1-2027",
    "05.01.27",
    " 5 1 2027 ",
    "2027-01-05",
    "2027/1/5",
    "05012027",
  ],
  ...[
    "5 Jan 2027",
    "5-JAN-27",
    "5th January, 2027",
    "5thjan2027",
    "Jan 5, 2027",
    "5th of Jan 2027",
  ],
  ...["Tue, 5 Jan 2027", "Tuesday 05/01/2027", "५/१/२०२७", "5 जनवरी 2027", "जनवरी 5, 2027"],
])("%j is 5 January 2027", (typed) => expect(readDate(typed)).toBe("2027-01-05"));

test.each([
  ["1 Sept 2027", "2027-09-01"],
  ["21st August 2027", "2027-08-21"],
  ["29/2/2028", "2028-02-29"],
  ["2 फ़रवरी 2027", "2027-02-02"],
  ["2 फरवरी 2027", "2027-02-02"],
  ["2 सितंबर 2027", "2027-09-02"],
  ["2 सितम्बर 2027", "2027-09-02"],
])("%j is %s", (typed, date) => expect(readDate(typed)).toBe(date));

test.each([
  ...["", "soon", "5/1", "29/2/2027", "31/4/2027", "1/25/2027", "0/1/2027", "5/1/202", "5/1/20277"],
  ...["Mon, 5 Jan 2027", "5 से 6 2027"],
])("%j is refused", (typed) => expect(readDate(typed)).toEqual({ code: "not_a_typed_date" }));

test.each([
  ...["8 Jan", "8/1", "08-01", "Jan 8", "Fri 8th Jan", "८ जनवरी"].map((typed) => [
    typed,
    "2027-01-08",
  ]),
  ["6/1", "2027-01-06"],
  ["5/1", "2028-01-05"],
  ["29 Feb", "2028-02-29"],
  ["5/1/26", "2026-01-05"],
  ...["31/4", "1/27", "Mon 8 Jan", "8"].map((typed) => [typed, { code: "not_a_typed_date" }]),
])("on 6 January 2027, %j is %j", (typed, date) => {
  expect(readDate(typed, "2027-01-06")).toEqual(date);
});

test("any date of the next ten years is read day first, with any separator", () => {
  holds(
    fc.property(fc.nat(3650), fc.constantFrom("/", "-", ".", " ", " / "), (days, separator) => {
      const date = addDays("2027-01-01", days);
      expect(readDate(date.split("-").reverse().join(separator))).toBe(date);
    }),
  );
});
