import { expect, test } from "vitest";
import { plainDigits } from "./digits";

const SCRIPTS = "deva beng guru gujr orya tamldec telu knda mlym arab arabext fullwide".split(" ");

test.each(SCRIPTS)("the digits of %s are digits", (numberingSystem) => {
  const format = new Intl.NumberFormat("en", { numberingSystem, useGrouping: false });
  const typed = format.format(1234567890);
  expect(typed).not.toMatch(/\d/);
  expect(plainDigits(typed)).toBe("1234567890");
});

test("everything else is left as it is", () => {
  expect(plainDigits("आशा ₹ ಬೆಂಗಳೂರು 🚗 12")).toBe("आशा ₹ ಬೆಂಗಳೂರು 🚗 12");
});
