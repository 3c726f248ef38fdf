import { APP_PATH } from "core/api/common";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type * as Native from "./signInReturn";

const PATH = `${APP_PATH}auth`;
const OPENER_WAIT_MS = 3000;

export const REDIRECT_URI: typeof Native.REDIRECT_URI = window.location.origin + PATH;

export const finishSignInPopup: typeof Native.finishSignInPopup = () => {
  if (window.location.pathname !== PATH) return false;
  const leave = () => {
    // A page that no script opened may not close, so it becomes the app.
    if (window.opener) window.close();
    window.location.replace(APP_PATH);
  };
  // The opener closes the popup once it has the code, unless it has been reloaded meanwhile.
  setTimeout(leave, window.opener ? OPENER_WAIT_MS : 0);
  maybeCompleteAuthSession();
  return true;
};

/** The redirect goes to the popup, and never to this page. */
export const useRedirect: typeof Native.useRedirect = () => null;
