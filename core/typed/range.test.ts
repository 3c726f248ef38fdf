import { expect, test } from "vitest";
import { readDateRange } from "./range";

const read = (typed) => Object.values(readDateRange(typed, "2027-03-10")).join(" ");

test.each([
  [
    "2027-03-12 2027-03-18",
    [
      "12 to 18 Mar",
      "12-18 March",
      "12 Mar-18 Mar",
      "12/3 - 18/3",
      "12-03-2027 to 18-03-2027",
      "from 12 Mar till 18 Mar",
      "12 से 18 मार्च तक",
    ],
  ],
  ["2027-03-08 2027-03-18", ["8 Mar – 18 Mar"]],
  // Dates that have just passed must not become a pause of a year, or one in next year.
  ["2027-03-02 2027-03-04", ["2 Mar to 4 Mar", "2 to 4 Mar"]],
  ["2027-12-28 2028-01-02", ["28 Dec to 2 Jan"]],
  ["2027-03-12 2027-03-12", ["12 Mar", "12-03-2027", "2027-03-12"]],
  ["dates_reversed", ["18 Mar to 12 Mar", "28 to 2 Apr"]],
  ["not_a_range", ["next week", "12 to", "12 to 18", "31 to 30 Apr"]],
])("%s", (result, spellings) => {
  for (const typed of spellings) expect(read(typed), typed).toBe(result);
});
