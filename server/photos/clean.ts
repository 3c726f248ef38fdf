import { PHOTO_LONG_EDGE_PX } from "core/job/thresholds";
import { LIMITS } from "core/limits";
import sharp from "sharp";
import { refusal } from "../refusal";
import { type CleanPhoto, decode, STORED_QUALITY, within } from "./decode";
import { decodeApart } from "./decodeApart";
import { type Caller, inTurn } from "./queue";

/** An ID photo is the larger, so that small print stays legible. */
const STORED_EDGE_PX = { job: PHOTO_LONG_EDGE_PX, id: 2000 };
const THUMBNAIL_EDGE_PX = 320;

/**
 * A baseline JPEG is shrunk as it is read, and any other kind may be held whole in memory. What the
 * app sends is never large.
 */
const PIXELS = {
  baselineJpeg: { large: 4_200_000, most: LIMITS.photoPixels },
  // It may have any number of passes, and so take long at any size.
  progressiveJpeg: { large: 0, most: 16_000_000 },
  other: { large: 1_300_000, most: 16_000_000 },
};

function damaged(): never {
  throw refusal(400, "photo_damaged");
}

/** Judged by its first bytes, so that no other decoder (SVG, HEIC, TIFF) ever sees an upload. */
function isAllowedFormat(bytes: Buffer): boolean {
  const head = bytes.toString("latin1", 0, 12);
  return /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(head);
}

/** Reads the header alone, and refuses what may not be decoded. */
async function sizeOf(bytes: Buffer) {
  if (bytes.length === 0) throw refusal(400, "photo_empty");
  if (!isAllowedFormat(bytes)) throw refusal(415, "photo_format");
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(damaged);
  const jpeg = header.isProgressive ? PIXELS.progressiveJpeg : PIXELS.baselineJpeg;
  const { large, most } = header.format === "jpeg" ? jpeg : PIXELS.other;
  const pixels = header.width * header.height;
  if (pixels > most) throw refusal(413, "photo_pixels", { max: most / 1e6 });
  return { pixels, isLarge: pixels > large };
}

/** Decodes an upload in full. Job photos go before ID photos. */
export async function cleanPhoto(
  { caller }: { caller?: Caller },
  bytes: Buffer,
  kind: keyof typeof STORED_EDGE_PX,
): Promise<CleanPhoto> {
  const turn = { ...(await sizeOf(bytes)), caller, isUrgent: kind === "job" };
  const edgePx = STORED_EDGE_PX[kind];
  const photo = await inTurn(turn, () =>
    turn.isLarge ? decodeApart(bytes, edgePx, caller?.signal) : decode(bytes, edgePx),
  );
  return photo ?? damaged();
}

export const thumbnailOf = (jpeg: Buffer): Promise<Buffer> =>
  inTurn({ pixels: THUMBNAIL_EDGE_PX ** 2, isLarge: false, isUrgent: true }, () =>
    sharp(jpeg).resize(within(THUMBNAIL_EDGE_PX)).jpeg({ quality: STORED_QUALITY }).toBuffer(),
  );
