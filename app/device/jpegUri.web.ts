import type * as Native from "./jpegUri";

// A data address would go into the page's styles, where a photo's 200 KB are parsed at each draw.
export const jpegUri: typeof Native.jpegUri = (bytes) =>
  URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: "image/jpeg" }));

export const releaseJpegUri: typeof Native.releaseJpegUri = (uri) => URL.revokeObjectURL(uri);
