import { expect, test } from "vitest";
import { readWeekdays } from "./weekdays";

test.each([
  [
    "123456",
    [
      "Mon-Sat",
      "mon – sat",
      "Monday to Saturday",
      "MON TO SAT",
      "Mon. - Sat.",
      "Daily except Sunday",
      "All days (except Sun)",
      "सोमवार से शनिवार",
      "सोम-शनि",
    ],
  ],
  ["1234567", ["Daily", "daily.", "Every day", "everyday", "Mon-Sun", "All days", "रोज़"]],
  [
    "135",
    ["Mon, Wed, Fri", "Mon,Wed,Fri", "Mon Wed and Fri", "Mon-Wed-Fri", "MWF", "M/W/F", "Mo We Fr"],
  ],
  ["246", ["Tue/Thu/Sat", "Tues, Thurs & Sat", "Sat; Tue; Thu"]],
  ["12345", ["Weekdays", "Mon-Fri"]],
  ["167", ["Sat-Mon", "Weekends, Mon"]],
  ["7", ["Sun", "Sundays", "Every Sunday", "Sunday only", "रविवार"]],
])("days %s", (days, spellings) => {
  for (const typed of spellings) expect(readWeekdays(typed), typed).toEqual([...days].map(Number));
});

test.each([
  "Alternate days",
  "T",
  "1,3,5",
  "Mon-",
  "Mon, Funday",
  "Mon except Mon",
  "Daily except holidays",
  "?",
])("%s is refused", (typed) => expect(readWeekdays(typed)).toEqual({ code: "not_weekdays" }));
