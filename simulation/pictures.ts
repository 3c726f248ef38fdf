import sharp from "sharp";

const blank = (width, height, more) =>
  sharp({ create: { width, height, channels: 3, background: "grey", ...more } });

export const SMALL_JPEG = new Uint8Array(await blank(8, 8).jpeg().toBuffer());
export const NOT_A_PHOTO = new TextEncoder().encode("These bytes are no picture.");

/** As heavy as a real photo. Decoders ignore what follows a JPEG's end. */
export function jpegOf(bytes) {
  const padded = new Uint8Array(bytes);
  padded.set(SMALL_JPEG);
  return padded;
}
