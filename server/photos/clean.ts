import { createHash } from "node:crypto";
import { PHOTO_LONG_EDGE_PX } from "core/job/thresholds";
import { LIMITS } from "core/limits";
import { greyOf, JUDGED_EDGE_PX, judgePhoto, type PhotoFault } from "core/photo/judge";
import sharp from "sharp";
import { refusal } from "../refusal";
import { type Caller, inTurn } from "./queue";

const STORED_QUALITY = 72;
/** An ID photo is the larger, so that small print stays legible. */
const STORED_EDGE_PX = { job: PHOTO_LONG_EDGE_PX, id: 2000 };
const THUMBNAIL_EDGE_PX = 320;
/** A baseline JPEG is shrunk as it is read. Any other kind may be held whole in memory. */
export const WHOLE_IMAGE_PIXELS = 16_000_000;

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

const within = (edgePx: number) =>
  ({ width: edgePx, height: edgePx, fit: "inside", withoutEnlargement: true }) as const;

function damaged(): never {
  throw refusal(400, "photo_damaged");
}

/** Judged by its first bytes, so that no other decoder (SVG, HEIC, TIFF) ever sees an upload. */
function isAllowedFormat(bytes: Buffer): boolean {
  const head = bytes.toString("latin1", 0, 12);
  return /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(head);
}

/** Reads the header alone, and refuses what may not be decoded. */
async function pixelsOf(bytes: Buffer): Promise<number> {
  if (bytes.length === 0) throw refusal(400, "photo_empty");
  if (!isAllowedFormat(bytes)) throw refusal(415, "photo_format");
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(damaged);
  const isBaselineJpeg = header.format === "jpeg" && !header.isProgressive;
  const limit = isBaselineJpeg ? LIMITS.photoPixels : WHOLE_IMAGE_PIXELS;
  const pixels = header.width * header.height;
  if (pixels > limit) throw refusal(413, "photo_pixels", { max: limit / 1e6 });
  return pixels;
}

async function decode(bytes: Buffer, edgePx: number): Promise<CleanPhoto> {
  const { data, info } = await sharp(bytes)
    .rotate()
    .resize(within(edgePx))
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const small = await sharp(data, { raw })
    .resize({ ...within(JUDGED_EDGE_PX), kernel: "cubic" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    jpeg: await sharp(data, { raw }).jpeg({ quality: STORED_QUALITY }).toBuffer(),
    doubt: judgePhoto(greyOf({ ...small.info, data: small.data })),
    pixelHash: createHash("sha256").update(`${info.width} `).update(data).digest("base64url"),
  };
}

/** Decodes an upload in full. Job photos go before ID photos. */
export async function cleanPhoto(
  { caller }: { caller?: Caller },
  bytes: Buffer,
  kind: keyof typeof STORED_EDGE_PX,
): Promise<CleanPhoto> {
  const turn = { caller, pixels: await pixelsOf(bytes), isUrgent: kind === "job" };
  return inTurn(turn, () => decode(bytes, STORED_EDGE_PX[kind]));
}

export const thumbnailOf = (jpeg: Buffer): Promise<Buffer> =>
  inTurn({ pixels: THUMBNAIL_EDGE_PX ** 2, isUrgent: true }, () =>
    sharp(jpeg).resize(within(THUMBNAIL_EDGE_PX)).jpeg({ quality: STORED_QUALITY }).toBuffer(),
  );
