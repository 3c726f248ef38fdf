import type { GreyImage } from "./grey";

/** The change in luma across a pixel that makes it part of an edge, and not noise. */
const EDGE_SLOPE = 20;
const TILES_A_SIDE = 3;
/** With fewer edge pixels than this, a tile says nothing of sharpness. */
const MIN_EDGE_PIXELS = 10;

export function strongEdgeShare({ width, height, luma }: GreyImage): number {
  let edges = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      const across = Math.abs(luma[at + 1]! - luma[at - 1]!);
      const down = Math.abs(luma[at + width]! - luma[at - width]!);
      if (across + down >= EDGE_SLOPE) edges++;
    }
  }
  return edges / luma.length;
}

/** Where a tile starts along a side. Tiles leave out the rim, whose pixels lack a neighbour. */
const tileStart = (tile: number, side: number) =>
  1 + Math.floor((tile * (side - 2)) / TILES_A_SIDE);

/** Curvature over slope at one tile's edges. `step` leads to the next pixel in one direction. */
function tileSharpness(
  { width, height, luma }: GreyImage,
  column: number,
  row: number,
  step: number,
) {
  const [left, right] = [tileStart(column, width), tileStart(column + 1, width)];
  const [top, bottom] = [tileStart(row, height), tileStart(row + 1, height)];
  let [edges, slopes, curvatures] = [0, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let at = y * width + left; at < y * width + right; at++) {
      const before = luma[at]! - luma[at - step]!;
      const after = luma[at + step]! - luma[at]!;
      const slope = Math.abs(before) + Math.abs(after);
      if (slope < EDGE_SLOPE) continue;
      edges++;
      slopes += slope;
      curvatures += Math.abs(after - before);
    }
  }
  return edges < MIN_EDGE_PIXELS ? 0 : curvatures / slopes;
}

/**
 * From 0 to 1. The sharpest tile counts, since a background may be soft, and its worst direction,
 * since a moving camera blurs only one.
 */
export function sharpnessOf(grey: GreyImage): number {
  const steps = [1, grey.width - 1, grey.width, grey.width + 1];
  let sharpest = 0;
  for (let row = 0; row < TILES_A_SIDE; row++) {
    for (let column = 0; column < TILES_A_SIDE; column++) {
      const directions = steps.map((step) => tileSharpness(grey, column, row, step));
      sharpest = Math.max(sharpest, Math.min(...directions));
    }
  }
  return sharpest;
}
