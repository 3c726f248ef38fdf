import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { withDeadline } from "./deadline";
import { JPEG_QUALITY, keptSize, type Size } from "./photoSize";

/** A file in the cache, or in a browser the chosen file itself. */
export interface Picture {
  uri: string;
  file?: Blob;
}

function discard(uri: string) {
  try {
    new File(uri).delete();
  } catch {
    // The system may have emptied the cache first, and that must not cost the photo.
  }
}

/** Scales a picture through each of `sizes` in turn, and encodes it. The picture's file is removed. */
export async function rescale(
  uri: string,
  sizes: (upright: Size) => Size[],
  quality: number,
): Promise<Uint8Array> {
  const files = [uri];
  const context = ImageManipulator.manipulate(uri);
  // Decoded pictures are large, and the garbage collector does not know their weight.
  const held: { release(): void }[] = [context];
  try {
    // Only the decoded picture knows its upright size.
    const upright = await withDeadline(context.renderAsync());
    held.push(upright);
    for (const size of sizes(upright)) context.resize(size);
    const scaled = await withDeadline(context.renderAsync());
    held.push(scaled);
    const saved = await withDeadline(
      scaled.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    files.push(saved.uri);
    return await withDeadline(new File(saved.uri).bytes());
  } finally {
    held.forEach((object) => object.release());
    files.forEach(discard);
  }
}

/** Upright, scaled down and with no metadata. */
export const toJpeg = ({ uri }: Picture): Promise<Uint8Array> =>
  rescale(uri, (upright) => [keptSize(upright)], JPEG_QUALITY);
