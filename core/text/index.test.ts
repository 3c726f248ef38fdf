import { expect, test } from "vitest";
import { translationFaults } from "../testing/translations";
import { coreText } from "./index";

test("Hindi has every text and placeholder that English has, and no other", () => {
  expect(translationFaults(coreText.en, coreText.hi)).toEqual([]);
});

test("that comparison notices a missing text, a spare one and a changed placeholder", () => {
  const english = { a: "A", b: { lines: ["{{max}} at most"] } };
  expect(translationFaults(english, { b: { lines: ["{{min}}"] }, c: "C" })).toEqual([
    "a is not translated",
    'b.lines.0 has "{{min}}" in place of "{{max}}"',
    "c is not in the English",
  ]);
});
