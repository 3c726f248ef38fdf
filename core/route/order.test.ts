import fc from "fast-check";
import { expect, test } from "vitest";
import { holds } from "../testing/property";
import { testWithData } from "../testing/publicData";
import { bestOrder } from "./bestOrder";
import { EXACT_UP_TO, orderStops } from "./order";
import { byClosing, costOf, MISSED } from "./tour";

/** `places` ends with the start. */
function tourOf(places, length, time) {
  const stops = places.slice(0, -1);
  const table = (measure) =>
    Float64Array.from(places.flatMap((a) => stops.map((b) => measure(a, b))));
  return {
    size: stops.length,
    length: table(length),
    time: table(time),
    opens: Float64Array.from(stops, (stop) => stop.opens),
    closes: Float64Array.from(stops, (stop) => stop.closes),
  };
}

const between = (min, max) => fc.noBias(fc.integer({ min, max }));

/** From a basement to a city, with slots that are tight, loose, overlapping or long past. */
const tours = (size) =>
  fc
    .tuple(fc.constantFrom(0, 500, 3000, 12000), fc.constantFrom(10, 30, 200))
    .chain(([m, slot]) => {
      const place = fc
        .tuple(between(0, m), between(0, m), between(-60, size * 30), between(1, slot))
        .map(([x, y, opens, minutes]) => ({ x, y, opens, closes: opens + minutes }));
      const metres = (a, b) => Math.round(Math.hypot(a.x - b.x, a.y - b.y));
      return fc
        .array(place, { minLength: size + 1, maxLength: size + 1 })
        .map((places) => tourOf(places, metres, (a, b) => 23 + Math.round(metres(a, b) / 250)));
    });

/** Tries every order, and leaves one only once it is sure to cost more than a finished one. */
function bruteForce({ size, length, time, opens, closes }, best = Infinity) {
  function walk(last, visited, clock, cost) {
    let closed = 0;
    for (let stop = 0; stop < size; stop++)
      if (!(visited & (1 << stop)) && closes[stop] < clock) closed++;
    if (cost + closed * MISSED >= best) return;
    if (visited === 2 ** size - 1) best = cost;
    for (let next = 0; next < size; next++) {
      if (visited & (1 << next)) continue;
      const trip = last * size + next;
      const begins = Math.max(clock + time[trip], opens[next]);
      const missed = begins > closes[next] ? MISSED : 0;
      walk(next, visited | (1 << next), begins, cost + length[trip] + missed);
    }
  }
  walk(size, 0, 0, 0);
  return best;
}

function expectTheBest(tour) {
  const best = bruteForce(tour);
  // From slot order too, or a lucky first guess would hide a fault in the exact search.
  for (const order of [orderStops(tour), bestOrder(tour, byClosing(tour))]) {
    expect(order.toSorted((a, b) => a - b)).toEqual([...Array(tour.size).keys()]);
    expect(costOf(tour, order)).toBe(best);
  }
}

test("the order of up to 9 stops is the one that brute force finds", () => {
  holds(fc.property(between(0, 9).chain(tours), expectTheBest), 400);
});

test.each([10, 11, EXACT_UP_TO])("so is the order of %i stops", (size) =>
  holds(fc.property(tours(size), expectTheBest), 3),
);

test("a day of 30 stops is never worse than slot order", () => {
  holds(
    fc.property(tours(30), (tour) => {
      expect(costOf(tour, orderStops(tour))).toBeLessThanOrEqual(costOf(tour, byClosing(tour)));
    }),
    20,
  );
});

/** The way home is one more stop, which opens after all others have closed. Node 0 is home. */
function closedTourLength(windows, measure) {
  const nodes = windows.map(([opens, closes], node) => ({ node, opens, closes }));
  const home = { node: 0, opens: 1e9, closes: Infinity };
  const time = (a, b) => measure(a.node, b.node);
  const tour = tourOf(
    [...nodes.slice(1), home, nodes[0]],
    (a, b) => Math.round(time(a, b) * 1e4),
    time,
  );
  return costOf(tour, orderStops(tour)) / 1e4;
}

const numbersIn = (text) => text.trim().split(/\s+/).map(Number);

const BEST_KNOWN = { "202.2": 304.14, "205.1": 343.21, "206.1": 117.85, "207.4": 119.64 };

for (const [name, best] of Object.entries(BEST_KNOWN)) {
  testWithData(
    `Potvin and Bengio's ${name} gets its best known tour`,
    `routes/rc_${name}.txt`,
    (text) => {
      const [size, ...numbers] = numbersIn(text);
      const times = numbers.splice(0, size * size);
      const windows = Array.from({ length: size }, () => numbers.splice(0, 2));
      expect(closedTourLength(windows, (a, b) => times[a * size + b])).toBeCloseTo(best, 2);
    },
  );
}

testWithData("TSPLIB's burma14 gets its shortest tour", "routes/burma14.tsp", (text) => {
  // TSPLIB's GEO distance: its coordinates are degrees and minutes, and its km are cut short.
  const radians = (value) => (3.141592 * (Math.trunc(value) + ((value % 1) * 5) / 3)) / 180;
  const lines = text
    .split(/NODE_COORD_SECTION|EOF/)[1]
    .trim()
    .split("\n");
  const towns = lines.map((line) => numbersIn(line).slice(1).map(radians));
  const km = (a, b) => {
    const [[latA, lngA], [latB, lngB]] = [towns[a], towns[b]];
    const { sin, cos } = Math;
    const angle = Math.acos(
      Math.min(1, sin(latA) * sin(latB) + cos(latA) * cos(latB) * cos(lngA - lngB)),
    );
    return Math.trunc(6378.388 * angle + 1);
  };
  expect(
    closedTourLength(
      towns.map(() => [0, 1e8]),
      km,
    ),
  ).toBe(3323);
});
