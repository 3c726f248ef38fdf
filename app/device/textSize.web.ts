import type * as phone from "./textSize";

// Browsers apply the user's font size to rem only. react-native-web passes the string through.
export const textSize: typeof phone.textSize = (points) => `${points / 16}rem` as unknown as number;
