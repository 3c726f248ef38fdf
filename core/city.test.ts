import { expect, test } from "vitest";
import { cityKey, cityName } from "./city";
import { rowsOf, testWithData } from "./testing/publicData";

test.each([
  ["bangalore", "Bengaluru"],
  [" BENGA LURU ", "Bengaluru"],
  ["Bengalūru", "Bengaluru"],
  ["बेंगलुरु", "Bengaluru"],
  ["बेंगलुरू", "Bengaluru"],
  ["new-delhi", "Delhi"],
  ["Bombay.", "Mumbai"],
  ["गुड़गाँव", "Gurugram"],
  ["इंदौर", "Indore"],
  ["Bengaluru, Karnataka", "Bengaluru"],
  ["Whitefield (Bangalore)", "Bengaluru"],
  ["Allahabad", "Prayagraj"],
])("%j is %s", (typed, name) => {
  expect(cityName(typed)).toBe(name);
  expect(cityKey(typed)).toBe(cityKey(name));
});

test("a city that is not listed keeps its spelling, and still matches whatever the case", () => {
  expect(cityName("Navi Mumbai")).toBe("Navi Mumbai");
  expect(cityKey("navimumbai")).toBe(cityKey("Navi Mumbai"));
  expect(cityKey("Navi Mumbai")).not.toBe(cityKey("Mumbai"));
});

const GEONAMES = "geo/india_cities_altnames.tsv";

testWithData(
  "no two cities in GeoNames are taken for one, but Delhi and New Delhi",
  GEONAMES,
  (text) => {
    const names = [...new Set(rowsOf(text, "\t").map(([, , name]) => name))];
    const merged = names.filter((name) =>
      names.some((other) => other !== name && cityKey(other) === cityKey(name)),
    );
    expect(merged.sort()).toEqual(["Delhi", "New Delhi"]);
  },
);

testWithData("a city's name matches with or without its accents", GEONAMES, (text) => {
  const rows = rowsOf(text, "\t");
  expect(rows).not.toHaveLength(0);
  expect(
    rows
      .filter(([, name, plain]) => cityKey(name) !== cityKey(plain))
      .map((row) => row.slice(1, 3)),
  ).toEqual([]);
});
