import { expect, test } from "vitest";
import { codesOf, INPUTS } from "../testing/inputs";
import { bookingForm, bookingSchema } from "./booking";
import { check } from "./check";
import { packageSchema } from "./package";

test("a form filled in as people type gives the booking that the server takes", () => {
  const { value } = check(bookingForm, {
    ...INPUTS.bookingForm,
    customerPhone: "98765 43210",
    plate: "ka-01 ab 1234",
    pin: "https://maps.google.com/?q=12.97,77.59",
    date: "6/1/27",
    slotStart: "6",
    slotEnd: "6.30 am",
    payoutAmountPaise: "Rs. 1,250.5/-",
    repeatUntil: "20 Jan 2027",
  });
  const { pin, ...rest } = value;
  expect(check(bookingSchema, { ...rest, ...pin })).toEqual({ value: INPUTS.bookingSchema });
});

test("each fault of a form is at its own field", () => {
  const faults = {
    customerName: " ",
    pin: "here",
    date: "31/2/27",
    slotStart: "3",
    payoutAmountPaise: "0",
  };
  expect(codesOf(bookingForm, { ...INPUTS.bookingForm, ...faults })).toEqual({
    customerName: "required",
    pin: "not_a_pin",
    date: "not_a_typed_date",
    slotStart: "ambiguous_time",
    payoutAmountPaise: "out_of_range",
  });
});

test.each([
  [{ slotEnd: "06:00" }, { slotEnd: "slot_ends_first" }],
  [{ slotEnd: "06:01" }, {}],
  [{ repeatUntil: "2027-02-05" }, {}],
  [{ repeatUntil: "2027-02-06" }, { repeatUntil: "repeat_too_long" }],
  [{ repeatUntil: "2027-01-05" }, { repeatUntil: "repeat_no_days" }],
  [{ repeatWeekdays: [] }, { repeatUntil: "repeat_no_days" }],
  [{ repeatUntil: "" }, { repeatUntil: "required" }],
  [{ repeatUntil: "", repeatWeekdays: [] }, {}],
])("the form and the server agree on %j", (change, codes) => {
  expect(codesOf(bookingSchema, { ...INPUTS.bookingSchema, ...change })).toEqual(codes);
  expect(codesOf(bookingForm, { ...INPUTS.bookingForm, ...change })).toEqual(codes);
});

test("a typed slot is compared as times, and not as text", () => {
  const codesFor = (slotStart, slotEnd) =>
    codesOf(bookingForm, { ...INPUTS.bookingForm, slotStart, slotEnd });
  expect(codesFor("9", "10")).toEqual({});
  expect(codesFor("1 pm", "11")).toEqual({ slotEnd: "slot_ends_first" });
});

test("a repeat up to the last day of the calendar is refused, and not counted for ever", () => {
  const dates = { date: "9999-12-01", repeatUntil: "9999-12-31" };
  expect(codesOf(bookingSchema, { ...INPUTS.bookingSchema, ...dates })).toEqual({
    date: "not_a_date",
    repeatUntil: "not_a_date",
  });
});

test("a checklist cannot hold an item twice, however it is spaced", () => {
  const checklist = ["Wash body", " Wash  body"];
  expect(codesOf(packageSchema, { ...INPUTS.packageSchema, checklist })).toEqual({
    checklist: "repeated_item",
  });
});
