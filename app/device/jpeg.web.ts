import type * as Native from "./jpeg";
import { JPEG_QUALITY, keptSize, type Size } from "./photoSize";

/**
 * Scales the bitmap onto a canvas, and closes it. expo-image-manipulator's web build scales pixel by
 * pixel in script, which freezes the page.
 */
export function drawn(bitmap: ImageBitmap, { width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("No canvas to draw on");
  // JPEG would turn a scan's transparent paper black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

export async function encodeJpeg(bitmap: ImageBitmap): Promise<Uint8Array> {
  const { canvas } = drawn(bitmap, keptSize(bitmap));
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const toJpeg: typeof Native.toJpeg = async ({ uri, file }) => {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error("No file was chosen");
  return encodeJpeg(await createImageBitmap(file));
};
