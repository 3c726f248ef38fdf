import { APP_SCHEME } from "core/api/common";
import { useLinkingURL } from "expo-linking";

/** Where the hosted page sends the code. */
export const REDIRECT_URI: string = `${APP_SCHEME}://auth`;

/** Whether this page is only the web's sign-in popup, which must render and open nothing. */
export const finishSignInPopup = (): boolean => false;

/** The hosted page's redirect, also when it came before the app's code was running. */
export function useRedirect(): string | null {
  const url = useLinkingURL();
  return url?.startsWith(REDIRECT_URI) ? url : null;
}
