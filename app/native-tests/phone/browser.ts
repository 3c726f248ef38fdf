import { native } from "./process";
import { isAndroid, openLink, setAppState } from "./system";

/** `visit` plays the user on the hosted page. It gives the last address, or null to close the page. */
export const browser = { visit: async (_url): Promise<string | null> => null };

const visit = native((url) => browser.visit(url));

const android = {
  async openBrowserAsync(url) {
    setAppState("background");
    void visit(url).then((redirect) => {
      if (redirect) openLink(redirect);
      setAppState("active");
    });
    return { type: "opened" };
  },
};

const ios = {
  async openAuthSessionAsync(url) {
    const redirect = await visit(url);
    return redirect ? { type: "success", url: redirect } : { type: "cancel" };
  },
};

export const ExpoWebBrowser = isAndroid ? android : ios;
