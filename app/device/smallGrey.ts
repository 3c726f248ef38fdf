import { type GreyImage, greyOf } from "core/photo/judge";
import { File, Paths } from "expo-file-system";
import { decode } from "jpeg-js";
import { newId } from "./ids";
import { rescale } from "./jpeg";
import { halvings } from "./photoSize";

/** The copy of a photo that is judged. The manipulator gives no pixels, so it comes as a JPEG. */
export async function smallGrey(jpeg: Uint8Array): Promise<GreyImage> {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.write(jpeg);
  return greyOf(decode(await rescale(file.uri, halvings, 1), { useTArray: true }));
}
