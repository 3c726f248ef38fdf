import type * as Native from "./textSize";

// Browsers apply the user's font size to rem only. react-native-web passes the string through.
export const textSize: typeof Native.textSize = (points, maxGrowth) =>
  `min(${points / 16}rem, ${points * maxGrowth}px)` as unknown as number;
