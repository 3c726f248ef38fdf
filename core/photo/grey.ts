/** One byte of luma a pixel, row by row. */
export interface GreyImage {
  width: number;
  height: number;
  luma: Uint8Array;
}

interface ColourImage {
  width: number;
  height: number;
  /** Red, green, blue and alpha for each pixel. */
  data: ArrayLike<number>;
}

export function greyOf({ width, height, data }: ColourImage): GreyImage {
  const luma = new Uint8Array(width * height);
  for (let pixel = 0; pixel < luma.length; pixel++) {
    const red = pixel * 4;
    luma[pixel] = 0.299 * data[red]! + 0.587 * data[red + 1]! + 0.114 * data[red + 2]! + 0.5;
  }
  return { width, height, luma };
}
