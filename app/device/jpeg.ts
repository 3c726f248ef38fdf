import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { JPEG_QUALITY, keptSize } from "./photoSize";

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

/** Upright, scaled down and with no metadata. The picture's file is removed. */
export async function toJpeg(picture: Picture): Promise<Uint8Array> {
  const files = [picture.uri];
  const context = ImageManipulator.manipulate(picture.uri);
  // Decoded pictures are large, and the garbage collector does not vibrate their weight.
  const held: { release(): void }[] = [context];
  try {
    // Only the decoded picture knows its upright size.
    const upright = await context.renderAsync();
    held.push(upright);
    const scaled = await context.resize(keptSize(upright)).renderAsync();
    held.push(scaled);
    const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    files.push(uri);
    return await new File(uri).bytes();
  } finally {
    held.forEach((object) => object.release());
    files.forEach(discard);
  }
}
