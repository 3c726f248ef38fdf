import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { codesOf, INPUTS } from "../testing/inputs";
import { holds } from "../testing/property";
import { LOCALES } from "../locales/index";
import { check } from "./check";

const FILES = import.meta.glob(["./*.ts", "!./*.test.ts"], { eager: true });
const SCHEMAS = Object.assign({}, ...Object.values(FILES));

const HOSTILE = [
  ...[undefined, null, true, 0, -1, 0.5, 1e308, Infinity, NaN],
  ...["", " ", "\0", "\ud800", "${path}", "[]", "constructor", "x".repeat(5000), "9999-12-31"],
  ...[[], [[]], [null], {}, { length: 1e9 }, { code: "required" }, { type: "__proto__" }],
  ...[
    { toString: 1, valueOf: 1 },
    [{ toString: 1 }],
    { constructor: 1 },
    { __isYupSchema__: true },
  ],
  JSON.parse('{"__proto__": {"toString": 1}}'),
];

/** Copies of `input`, each with `value` in one place: as the whole, a field, or deeper. */
const withAnywhere = (input, value) => [
  value,
  ...(typeof input === "object" ? Object.keys(input) : []).flatMap((key) =>
    withAnywhere(input[key], value).map((part) =>
      Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: part }),
    ),
  ),
];

function expectAnAnswer(schema, input) {
  for (const { code, values = {} } of Object.values(check(schema, input).problems ?? {})) {
    const wanted = LOCALES.en.text.problems[code].match(/(?<={{)\w+/g) ?? [];
    expect(Object.keys(values)).toEqual(expect.arrayContaining(wanted));
  }
}

describe.each(Object.entries(INPUTS))("%s", (name, good) => {
  const schema = SCHEMAS[name];

  test("takes a good input, and names a field that it does not know", () => {
    expect(codesOf(schema, good)).toEqual({});
    expect(check(schema, { ...good, constructor: 1 }).problems).toEqual({
      "": { code: "unknown_field", values: { name: "constructor" } },
    });
  });

  test("answers any value in any place with a result or a sentence, and never throws", () => {
    const tryEverywhere = (value) =>
      withAnywhere(good, value).forEach((input) => expectAnAnswer(schema, input));
    HOSTILE.forEach(tryEverywhere);
    holds(fc.property(fc.jsonValue({ maxDepth: 2 }), tryEverywhere), 15);
  });
});
