import { distanceM, shifted } from "core/geo";
import fc from "fast-check";
import { expect, test } from "vitest";
import { fitToBox } from "./projection";

const metres = fc.integer({ min: -15_000, max: 15_000 });
const point = fc.tuple(metres, metres).map((by) => shifted({ lat: 28.6, lng: 77.2 }, ...by));

test("points fit the box, to the scale of its grid, and a tap on one gives it back", () => {
  const property = fc.property(point, point, (a, b) => {
    const fit = fitToBox([a, b], 328, 150);
    const [from, to] = [a, b].map(fit.toScreen);
    for (const { x, y } of [from, to]) expect(x > 0 && x < 328 && y > 0 && y < 150).toBe(true);
    const drawnM = (Math.hypot(from.x - to.x, from.y - to.y) / fit.gridPx) * fit.gridM;
    expect(Math.abs(drawnM - distanceM(a, b))).toBeLessThan(1 + distanceM(a, b) / 1000);
    expect(distanceM(fit.toPoint(from), a)).toBeLessThan(0.01);
  });
  fc.assert(property, { seed: 1 });
});
