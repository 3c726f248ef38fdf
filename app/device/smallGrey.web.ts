import { greyOf } from "core/photo/judge";
import { drawn } from "./jpeg.web";
import { halvings } from "./photoSize";
import type * as Native from "./smallGrey";

export const smallGrey: typeof Native.smallGrey = async (jpeg) => {
  const bitmap = await createImageBitmap(new Blob([jpeg as Uint8Array<ArrayBuffer>]));
  // A browser's best smoothing halves by itself.
  const context = drawn(bitmap, halvings(bitmap).at(-1)!);
  return greyOf(context.getImageData(0, 0, context.canvas.width, context.canvas.height));
};
