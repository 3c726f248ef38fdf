import { expect, test } from "vitest";
import { codesOf, INPUTS } from "../testing/inputs";
import { broadcastSchema } from "./broadcast";
import { check } from "./check";
import { partnerStatusSchema } from "./partner";
import { payoutStatusSchema } from "./payout";
import { deductSchema } from "./flag";

test("rejecting and suspending need a reason, and approving does not", () => {
  const codesFor = (status) => codesOf(partnerStatusSchema, { status, reason: " " });
  expect(["rejected", "suspended", "approved"].map(codesFor)).toEqual([
    { reason: "required" },
    { reason: "required" },
    {},
  ]);
});

test("a paid payout needs its reference, and a failed one its reason", () => {
  const codesFor = (status) => codesOf(payoutStatusSchema, { status });
  expect(["paid", "failed", "processing"].map(codesFor)).toEqual([
    { providerRef: "required" },
    { failureReason: "required" },
    {},
  ]);
});

test("a deduction is whole paise from 1, and its limits are given in rupees", () => {
  const problemWith = (amountPaise) =>
    check(deductSchema, { amountPaise, note: "Why" }).problems?.amountPaise;
  expect(problemWith(1)).toBeUndefined();
  expect(problemWith(1.5)).toEqual({ code: "not_whole" });
  expect(problemWith(0)).toEqual({
    code: "out_of_range",
    values: { min: "₹0.01", max: "₹1,00,000.00" },
  });
});

test("a broadcast goes to a city under today's name, or to all when it is blank", () => {
  const audience = (audienceCity) =>
    check(broadcastSchema, { ...INPUTS.broadcastSchema, audienceCity }).value.audienceCity;
  expect([" bangalore ", ""].map(audience)).toEqual(["Bengaluru", undefined]);
});
