import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from "core/job/thresholds";

interface Size {
  width: number;
  height: number;
}

/** From 0 to 1, as encoders take it. */
export const JPEG_QUALITY = PHOTO_JPEG_QUALITY / 100;

/** The size at which a picture is kept. It never grows. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
