import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from "core/job/thresholds";
import { JUDGED_EDGE_PX } from "core/photo/judge";

export interface Size {
  width: number;
  height: number;
}

/** From 0 to 1, as encoders take it. */
export const JPEG_QUALITY = PHOTO_JPEG_QUALITY / 100;

function within({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The size at which a picture is kept. It never grows. */
export const keptSize = (size: Size): Size => within(size, PHOTO_LONG_EDGE_PX);

/** The way down to the size that is judged. Scaling in one step skips pixels, and hides a blur. */
export function halvings(size: Size): Size[] {
  const half = Math.max(size.width, size.height) / 2;
  if (half <= JUDGED_EDGE_PX) return [within(size, JUDGED_EDGE_PX)];
  const next = within(size, half);
  return [next, ...halvings(next)];
}
