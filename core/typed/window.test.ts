import { expect, test } from "vitest";
import { readWindow } from "./window";

test.each([
  [
    "05:00 09:00",
    [
      "5-9 am",
      "5 to 9 am",
      "5am-9am",
      "5 AM – 9 AM",
      "05:00-09:00",
      "5-9",
      "5 am to 9",
      "between 5 and 9 a.m.",
      "0500-0900 hrs",
      "सुबह 5 से 9 बजे",
      "5to9",
    ],
  ],
  ["05:30 07:00", ["5:30 am - 7 am", "5.30-7"]],
  ["14:00 16:00", ["2-4 pm", "2 pm - 4", "14:00-16:00", "दोपहर 2 से 4"]],
  ["11:00 13:00", ["11-1 pm", "11 am - 1"]],
  ["09:00 12:00", ["9-12 pm", "9-12"]],
  ["17:00 19:00", ["5-7 pm"]],
  ["04:00 06:00", ["4-6 am"]],
])("%s", (times, spellings) => {
  const [windowStart, windowEnd] = times.split(" ");
  for (const typed of spellings)
    expect(readWindow(typed), typed).toEqual({ windowStart, windowEnd });
});

test.each([
  ["6:30", "not_a_window"],
  ["morning", "not_a_window"],
  ["5-6-7", "not_a_window"],
  ["2-4", "ambiguous_time"],
  ["9-5 am", "window_ends_first"],
  ["10 pm - 1 am", "window_ends_first"],
  ["5-99", "not_a_typed_time"],
])("%s is refused", (typed, code) => expect(readWindow(typed).code).toBe(code));
