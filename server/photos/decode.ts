import { createHash } from "node:crypto";
import { greyOf, JUDGED_EDGE_PX, judgePhoto, type PhotoFault } from "core/photo/judge";
import sharp from "sharp";

export const STORED_QUALITY = 72;

// Each upload is seen once, and photos already run side by side on the thread pool.
sharp.cache(false);
sharp.concurrency(1);

export interface CleanPhoto {
  /** Upright, with no metadata. */
  jpeg: Buffer;
  doubt: PhotoFault | null;
  /** Equal for uploads that decode to the same pixels, whatever their metadata. */
  pixelHash: string;
}

export const within = (edgePx: number) =>
  ({ width: edgePx, height: edgePx, fit: "inside", withoutEnlargement: true }) as const;

/** Gives null for an image that is cut off or damaged. */
export async function decode(bytes: Buffer, edgePx: number): Promise<CleanPhoto | null> {
  const jpeg = await sharp(bytes)
    .rotate()
    .resize(within(edgePx))
    .flatten({ background: "white" })
    .jpeg({ quality: STORED_QUALITY })
    .toBuffer()
    .catch(() => null);
  if (!jpeg) return null;
  const { data, info } = await sharp(jpeg)
    .resize({ ...within(JUDGED_EDGE_PX), kernel: "cubic" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    jpeg,
    doubt: judgePhoto(greyOf({ ...info, data })),
    // The stored file follows from the pixels alone, and is a twentieth of their size.
    pixelHash: createHash("sha256").update(jpeg).digest("base64url"),
  };
}
