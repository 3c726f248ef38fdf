import { holds } from "core/testing/property";
import fc from "fast-check";
import { expect, test } from "vitest";
import { HEAD_RADIUS, placeHeads } from "./pinHeads";

const BOX = { width: 328, height: 250 };

test("a pin with room stands upright", () => {
  expect(placeHeads([{ x: 100, y: 100 }], BOX)).toEqual([{ x: 100, y: 76 }]);
});

test("no pin hides another, however close their places", () => {
  const tip = fc.record({ x: fc.integer({ min: 32, max: 296 }), y: fc.constantFrom(42, 44, 208) });
  holds(
    fc.property(fc.array(tip, { maxLength: 20 }), (tips) => {
      const heads = placeHeads(tips, BOX);
      for (const [n, head] of heads.entries()) {
        const gaps = heads.slice(n + 1).map(({ x, y }) => Math.hypot(x - head.x, y - head.y));
        expect(Math.min(...gaps)).toBeGreaterThan(2 * HEAD_RADIUS);
      }
    }),
  );
});
