import fc from "fast-check";
import { expect, test } from "vitest";
import { LIMITS } from "../limits";
import { formatRupees } from "../money";
import { holds } from "../testing/property";
import { readRupees } from "./amount";

test.each([
  ...[
    "500",
    " 500 ",
    "₹500",
    "₹ 500.00",
    "Rs. 500/-",
    "RS500",
    "Rs . 500",
    "rs.500",
    "500rs",
    "500 Rs.",
    "500INR",
  ],
  ...[
    "INR 500",
    "500 rupees",
    "Rupees 500 only",
    "Rs 500/- only",
    "500/=",
    "500.",
    "₨ 500",
    "500₹",
  ],
  ...["५००", "रु. ५००", "500 रुपये", "೫೦೦", "\u200e500\u00a0"],
])("%j is 500 rupees", (typed) => expect(readRupees(typed)).toBe(500_00));

test.each([
  ["₹ 1,250.5", 1250_50],
  ["1,23,456.78", 123456_78],
  ["123,456", 123456_00],
  ["1 250", 1250_00],
  ["1, 250", 1250_00],
  [".5", 50],
  ["0.01", 1],
  ["19.99", 1999],
  ["1.15", 115],
])("%j is %i paise", (typed, paise) => expect(readRupees(typed)).toBe(paise));

test.each([
  "",
  "₹",
  ".",
  "five",
  "-500",
  "1e3",
  "1.2.3",
  "12,50",
  "12 50",
  "500 rs 50",
  "5₹0",
  "5k",
])("%j is refused, and not guessed at", (typed) =>
  expect(readRupees(typed)).toEqual({ code: "not_an_amount" }),
);

test("a third decimal is named as the fault", () => {
  expect(readRupees("1.250")).toEqual({ code: "third_decimal" });
});

test("any amount that the app shows reads back as itself", () => {
  const amounts = fc.integer({ min: 0, max: LIMITS.payoutPaise });
  holds(fc.property(amounts, (paise) => readRupees(formatRupees(paise)) === paise));
});
