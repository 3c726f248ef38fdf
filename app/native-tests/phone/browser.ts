import { isAndroid, openLink, setAppState } from "./system";

/** `visit` plays the user on the hosted page. It gives the last address, or null to close the page. */
export const browser = { visit: async (_url): Promise<string | null> => null };

const android = {
  async openBrowserAsync(url) {
    setAppState("background");
    void browser.visit(url).then((redirect) =>
      setImmediate(() => {
        if (redirect) openLink(redirect);
        setAppState("active");
      }),
    );
    return { type: "opened" };
  },
};

const ios = {
  async openAuthSessionAsync(url) {
    const redirect = await browser.visit(url);
    return redirect ? { type: "success", url: redirect } : { type: "cancel" };
  },
};

export const ExpoWebBrowser = isAndroid ? android : ios;
