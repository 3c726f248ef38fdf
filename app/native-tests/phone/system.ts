import { EventEmitter } from "node:events";
import { AppState, Linking, Platform, ToastAndroid } from "react-native";
import { atDeath, nativeModule } from "./process";

export const isAndroid = Platform.OS === "android";

const events = new EventEmitter().setMaxListeners(0);
const listen = (name, listener) => {
  const remove = () => events.off(name, listener);
  events.on(name, listener);
  atDeath(remove);
  return { remove };
};
Object.assign(AppState, { currentState: "active", addEventListener: listen });
Object.assign(Linking, { addEventListener: listen });

export function setAppState(state) {
  AppState.currentState = state;
  events.emit("change", state);
}

/** Android's shade is pulled down and closed again. */
export const closeShade = () => events.emit("focus");

let lastLink = null;
export const ExpoLinking = nativeModule("ExpoLinking", { getLinkingURL: () => lastLink });

export function openLink(url) {
  lastLink = url;
  if (!url) return;
  ExpoLinking.emit("onURLReceived", { url });
  events.emit("url", { url });
}

export function setAndroidVersion(level) {
  if (isAndroid) Object.defineProperty(Platform, "Version", { value: level, configurable: true });
}
setAndroidVersion(34);

/** A permission, with the answer that the user will give when asked. */
export const permission = () => ({
  status: "undetermined",
  answer: "granted",
  prompts: 0,
  async get() {
    return { status: this.status, granted: this.status === "granted", canAskAgain: true };
  },
  async request() {
    if (this.status === "undetermined") {
      this.prompts += 1;
      this.status = this.answer;
    }
    return this.get();
  },
});

export const toasts = [];
const show = (text) => void toasts.push(text);
export const SimpleToast = { show, getConstants: () => ({ SHORT: 2, LONG: 3.5 }) };
jest.mock("react-native/Libraries/Components/ToastAndroid/ToastAndroid", () => ({ default: {} }));
Object.assign(ToastAndroid, { show, LONG: 1 });

export const ExpoHaptics = {
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
};

export const keychain = new Map();

/** The next `failures` reads and writes throw. Removing an entry needs no key. */
export const keystore = { failures: 0 };

function unlock() {
  if (keystore.failures <= 0) return;
  keystore.failures -= 1;
  throw new Error("Could not decrypt the value: Keystore operation failed");
}

export const ExpoSecureStore = nativeModule("ExpoSecureStore", {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
  getValueWithKeyAsync(key) {
    if (keychain.has(key)) unlock();
    return keychain.get(key)?.value ?? null;
  },
  setValueWithKeyAsync(value, key, options) {
    unlock();
    keychain.set(key, { value, options });
  },
  deleteValueWithKeyAsync: (key) => void keychain.delete(key),
});
