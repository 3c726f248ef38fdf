import { EventEmitter } from "node:events";
import { AppState, Linking, PermissionsAndroid, Platform, ToastAndroid } from "react-native";

export const isAndroid = Platform.OS === "android";

const events = new EventEmitter().setMaxListeners(0);
const listen = (name, listener) => {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
};
Object.assign(AppState, { currentState: "active", addEventListener: listen });
Object.assign(Linking, { addEventListener: listen });

export function setAppState(state) {
  AppState.currentState = state;
  events.emit("change", state);
}

export const openLink = (url) => events.emit("url", { url });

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

PermissionsAndroid.request = jest.fn(async () => "granted");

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
export const ExpoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => void keychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};
