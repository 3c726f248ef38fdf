import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { LANGUAGES } from "../language";
import { translationFaults } from "../testing/translations";
import { LOCALES } from "./index";

test.each(LANGUAGES)(
  "%s has every text and placeholder of the English, and no other",
  (language) => {
    expect(translationFaults(LOCALES.en.text, LOCALES[language].text)).toEqual([]);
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

test("no two features' files define the same key, which would hide one of them", () => {
  const folder = new URL("en/", import.meta.url);
  const keys = readdirSync(folder)
    .filter((name) => name.endsWith(".json"))
    .flatMap((name) => Object.entries(JSON.parse(readFileSync(new URL(name, folder), "utf8"))))
    .flatMap(([namespace, texts]) => Object.keys(texts).map((key) => `${namespace}:${key}`));
  expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([]);
});
