import { fromByteArray } from "base64-js";

/** An address at which an `Image` finds these bytes, until it is released. */
export const jpegUri = (bytes: Uint8Array): string =>
  `data:image/jpeg;base64,${fromByteArray(bytes)}`;

export const releaseJpegUri: (uri: string) => void = () => {};
