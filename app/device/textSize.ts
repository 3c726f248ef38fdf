/** A text size that follows the user's setting. Phones scale plain numbers by themselves. */
export const textSize = (points: number): number => points;
