import { APP_SCHEME } from "core/api/common";

/** Where the hosted page sends the code. */
export const REDIRECT_URI: string = `${APP_SCHEME}://auth`;

/** Whether this page is only the web's sign-in popup, which must render and open nothing. */
export const finishSignInPopup = (): boolean => false;
