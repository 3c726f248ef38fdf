/** With no slash at the end. The native build has already checked the setting. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? "")
  .trim()
  .replace(/\/+$/, "");
