import { availableParallelism } from "node:os";
import { LIMITS } from "core/limits";
import fastq from "fastq";
import sharp, { type Sharp } from "sharp";
import { refusal } from "../refusal";

const STORED_QUALITY = 72;
const THUMBNAIL_EDGE_PX = 320;

// Each upload is seen once, and photos already run side by side on the thread pool.
sharp.cache(false);
sharp.concurrency(1);

/** Other calls keep half the cores, and one of the pool's four threads for files and passwords. */
const IMAGES_AT_ONCE = Math.min(3, Math.ceil(availableParallelism() / 2));

const encoder = fastq.promise(
  (image: Sharp) => image.jpeg({ quality: STORED_QUALITY }).toBuffer(),
  IMAGES_AT_ONCE,
);

/** Judged by its first bytes, so that no other decoder (SVG, HEIC, TIFF) ever sees an upload. */
function isAllowedFormat(bytes: Buffer): boolean {
  const head = bytes.toString("latin1", 0, 12);
  return /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(head);
}

const within = (edgePx: number) =>
  ({ width: edgePx, height: edgePx, fit: "inside", withoutEnlargement: true }) as const;

/** Decodes an upload in full, and gives an upright JPEG with no metadata. */
export async function cleanPhoto(bytes: Buffer, longEdgePx: number): Promise<Buffer> {
  if (bytes.length === 0) throw refusal(400, "photo_empty");
  if (!isAllowedFormat(bytes)) throw refusal(415, "photo_format");
  try {
    const image = sharp(bytes, { limitInputPixels: LIMITS.photoPixels });
    return await encoder.push(
      image.rotate().resize(within(longEdgePx)).flatten({ background: "white" }),
    );
  } catch (error) {
    throw String(error).includes("exceeds pixel limit")
      ? refusal(413, "photo_pixels", { max: LIMITS.photoPixels / 1e6 })
      : refusal(400, "photo_damaged");
  }
}

export const thumbnailOf = (jpeg: Buffer): Promise<Buffer> =>
  encoder.push(sharp(jpeg).resize(within(THUMBNAIL_EDGE_PX)));
