import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceM, shifted } from "./geo";
import { holds } from "./testing/property";
import { rowsOf, testWithData } from "./testing/publicData";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const inIndia = fc.record({ lat: between(6, 37), lng: between(68, 98) });

test("a degree is 111 km, across the date line too, and the far side of the Earth is 20,015", () => {
  expect(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
  expect(distanceM({ lat: 13, lng: 77 }, { lat: -13, lng: -103 }) / 1000).toBeCloseTo(20_015, 0);
});

test("a distance is the same both ways, and no detour is shorter", () => {
  holds(
    fc.property(inIndia, inIndia, inIndia, (a, b, via) => {
      expect(distanceM(a, a)).toBe(0);
      expect(distanceM(a, b)).toBeCloseTo(distanceM(b, a), 6);
      expect(distanceM(a, via) + distanceM(via, b)).toBeGreaterThan(distanceM(a, b) - 1e-6);
    }),
  );
});

test("a point shifted within a city is as far away as asked, to 0.1%", () => {
  const metres = between(-15_000, 15_000);
  holds(
    fc.property(inIndia, metres, metres, (from, north, east) => {
      const asked = Math.hypot(north, east);
      const error = Math.abs(distanceM(from, shifted(from, north, east)) - asked);
      expect(error).toBeLessThan(asked * 0.001 + 0.001);
    }),
  );
});

testWithData(
  "distances are within 0.35% of GeographicLib's",
  "geo/geodesic_vectors.csv",
  (text) => {
    const errors = rowsOf(text, ",").map((row) => {
      const [lat, lng, toLat, toLng, metres] = row.map(Number);
      return Math.abs(distanceM({ lat, lng }, { lat: toLat, lng: toLng }) / metres - 1);
    });
    expect(errors).not.toHaveLength(0);
    expect(Math.max(...errors)).toBeLessThan(0.0035);
  },
);
