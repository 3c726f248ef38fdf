import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPhone, maskPhone, readPhone } from "./phone";
import { holds } from "./testing/property";
import { rowsOf, testWithData } from "./testing/publicData";

const SAMPLE = "+919876543210";

test.each([
  ...[
    "9876543210",
    " 98765 43210 ",
    "098765-43210",
    "+91 98765 43210",
    "919876543210",
    "98765.43210",
  ],
  ...["९८७६५४३२१०", "೯೮೭೬೫೪೩೨೧೦", "tel:+919876543210", "\u202a+91 98765\u201143210\u202c"],
])("%j is the one number", (typed) => expect(readPhone(typed)).toBe(SAMPLE));

test.each([
  "",
  "none",
  "98765",
  "987654321",
  "98765432100",
  "9876543210 ext 5",
  "9876543210, 9876543211",
])("%j is no phone number", (typed) => expect(readPhone(typed)).toBeNull());

test("any mobile number reads back from the way it is shown", () => {
  holds(
    fc.property(fc.noBias(fc.integer({ min: 7e9, max: 1e10 - 1 })), (digits) => {
      expect(readPhone(String(digits))).toBe(`+91${digits}`);
      expect(readPhone(formatPhone(`+91${digits}`))).toBe(`+91${digits}`);
    }),
  );
});

test("a masked number shows its last four digits alone", () => {
  expect(maskPhone(SAMPLE).replace(/\D/g, "")).toBe("3210");
});

testWithData("each spelling gets libphonenumber's verdict", "phones/india_numbers.tsv", (text) => {
  const rows = rowsOf(text, "\t");
  expect(rows).not.toHaveLength(0);
  expect(rows.map(([typed]) => [typed, readPhone(typed)])).toEqual(
    rows.map(([typed, , , , e164]) => [typed, e164 || null]),
  );
});
