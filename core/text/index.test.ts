import { expect, test } from "vitest";
import { LANGUAGES } from "../language";
import { translationFaults } from "../testing/translations";
import { coreText } from "./index";

test.each(LANGUAGES)(
  "%s has every text and placeholder of the English, and no other",
  (language) => {
    expect(translationFaults(coreText.en, coreText[language])).toEqual([]);
  },
);

test("that comparison notices a missing text, a spare one and a changed placeholder", () => {
  const english = { a: "A", b: { lines: ["{{max}} at most"] } };
  expect(translationFaults(english, { b: { lines: ["{{min}}"] }, c: "C" })).toEqual([
    "a is not translated",
    'b.lines.0 has "{{min}}" in place of "{{max}}"',
    "c is not in the English",
  ]);
});
