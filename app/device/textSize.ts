/**
 * A text size that follows the user's setting, up to `maxGrowth` times. Phones scale plain numbers
 * by themselves, and take the limit from `maxFontSizeMultiplier`.
 */
export const textSize: (points: number, maxGrowth: number) => number = (points) => points;
