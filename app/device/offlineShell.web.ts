import { APP_PATH } from "core/api/common";
import type * as Native from "./offlineShell";

export const installOfflineShell: typeof Native.installOfflineShell = () => {
  // Only an exported build has the file. If this try fails, the next start makes another.
  if (!__DEV__) navigator.serviceWorker?.register(`${APP_PATH}sw.js`).catch(() => {});
};
