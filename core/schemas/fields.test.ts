import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { codesOf, ID } from "../testing/inputs";
import { holds } from "../testing/property";
import { check } from "./check";
import * as field from "./fields";

const FIELDS = {
  line: field.line(10),
  paragraph: field.paragraph(10),
  omittable: field.omittable(field.line(10)),
  id: field.id(),
  phone: field.phone(),
  plate: field.plate(),
  date: field.date(),
  time: field.time(),
  instant: field.instant(),
  number: field.number(0, 10),
  numeric: field.numeric(field.wholeNumber(2, 15)),
  yesOrNo: field.yesOrNo(),
  list: field.list(field.yesOrNo(), 1, 2),
};

test.each([
  ["line", "  Asha \n\u00a0Rao ", "Asha Rao"],
  ["line", "<b>'; --", "<b>'; --"],
  ["line", "e\u0301", "\u00e9"],
  ["paragraph", " a\r\nb ", "a\nb"],
  ["paragraph", "1234567890", "1234567890"],
  ["omittable", "  ", undefined],
  ["omittable", null, undefined],
  ["id", ID.toUpperCase(), ID],
  ["phone", "098765 43210", "+919876543210"],
  ["plate", " ka 01 ab 1234 ", "KA01AB1234"],
  ["plate", "KA-01–AB.१२३४", "KA01AB1234"],
  ["plate", "\u200e22 bh 1234 aa", "22BH1234AA"],
  ["instant", "2027-01-06T06:00+05:30", "2027-01-06T06:00+05:30"],
  ["numeric", " ५ ", 5],
  ["phone", "+91 \u202a98765 43210\u202c", "+919876543210"],
  ["line", "\u3164As\u200bh\u00ada\u200d", "Asha"],
  ["line", "\u200eक्\u200dष\u200f", "क्\u200dष"],
  ["paragraph", "👩\u200d🔧 ❤\ufe0f", "👩\u200d🔧 ❤\ufe0f"],
  ["omittable", "\u2060\u200e", undefined],
  ["date", "\u200e2027-01-06", "2027-01-06"],
  ["numeric", "\u202a5\u202c", 5],
])("the %s field takes %j as %j", (name, typed, value) => {
  expect(check(FIELDS[name], typed)).toEqual({ value });
});

test.each([
  ["line", " \u200b ", "required"],
  ["line", 5, "not_text"],
  ["line", "a\0", "unprintable"],
  ["line", "a\ud800", "unprintable"],
  ["paragraph", "12345678901", "too_long"],
  ["id", "1", "not_an_id"],
  ["phone", "98765", "not_a_phone"],
  ["plate", "कर्नाटक 01", "not_a_plate"],
  ["plate", " - ", "required"],
  ["date", "2027-02-30", "not_a_date"],
  ["time", "24:00", "not_a_time"],
  ["instant", "2027-13-45T99:00:00Z", "not_an_instant"],
  ["instant", "2027-02-30T00:00:00Z", "not_an_instant"],
  ["instant", "2027-01-06T06:00:00", "not_an_instant"],
  ["number", "5", "not_a_number"],
  ["number", NaN, "not_a_number"],
  ["number", Infinity, "out_of_range"],
  ["numeric", "1 2", "not_a_number"],
  ["numeric", "2.5", "not_whole"],
  ["numeric", "16", "out_of_range"],
  ["numeric", "", "required"],
  ["yesOrNo", "true", "not_yes_or_no"],
  ["list", "[true]", "not_a_list"],
  ["list", [], "too_few"],
])("the %s field refuses %j as %s", (name, typed, code) => {
  expect(codesOf(FIELDS[name], typed)).toEqual({ "": code });
});

test("an oversized list is refused without a look at each item", () => {
  const items = Array(100_000).fill(true);
  Object.defineProperty(items, 50, { get: () => expect.unreachable() });
  expect(codesOf(FIELDS.list, items)).toEqual({ "": "too_many" });
});

test("a letter takes 30 marks and no more, counted as it is typed and as it is stored", () => {
  const codesFor = (marks) => codesOf(field.line(100), `1${marks}`);
  expect(codesFor("\u0316".repeat(30))).toEqual({});
  // The last is one mark that normalises to two.
  for (const marks of ["\u0316".repeat(31), "\uff9e".repeat(31), "\u0344".repeat(16)]) {
    expect(codesFor(marks)).toEqual({ "": "unprintable" });
  }
});

test("a great pile of marks is refused without being normalised", () => {
  const normalize = vi.spyOn(String.prototype, "normalize");
  const pile = "\u0301\u0316".repeat(60_000);
  const normalised = (text) => text.normalize();
  const line = field.line(100).transform(field.tidied(normalised));
  expect(codesOf(line, pile)).toEqual({ "": "unprintable" });
  expect(codesOf(field.typed(line, normalised), pile)).toEqual({ "": "too_long" });
  expect(normalize.mock.contexts.filter((text) => text.length > 100)).toEqual([]);
  normalize.mockRestore();
});

test("unseen characters count for nothing, wherever in a field they are", () => {
  const clean = {
    line: "Asha Rao",
    id: ID,
    phone: "+91 98765 43210",
    plate: "KA 01 AB 1234",
    date: "2027-01-06",
    time: "06:30",
    numeric: "12",
  };
  const unseen = fc.constantFrom(..."\u00ad\u200b\u200d\u200e\u202a\u2060\u3164\ufe0f\ufeff");
  const insertions = fc.array(fc.tuple(fc.nat(40), unseen));
  holds(
    fc.property(fc.constantFrom(...Object.keys(clean)), insertions, (name, inserted) => {
      const insert = (text, [at, char]) => text.slice(0, at) + char + text.slice(at);
      const { value } = check(FIELDS[name], clean[name]);
      expect(check(FIELDS[name], inserted.reduce(insert, clean[name]))).toEqual({ value });
    }),
  );
});
