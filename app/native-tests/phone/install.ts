// Puts a stand-in behind each native module. The libraries' own JavaScript runs unchanged above it.
// The stand-ins follow the libraries' Kotlin and Swift sources, and are no proof of what a phone does.
import { createHash, randomFillSync, randomUUID } from "node:crypto";
import "react-native-gesture-handler/jestSetup";
import { NativeModules, UIManager } from "react-native";
import { ExpoWebBrowser } from "./browser";
import { ExpoLocation } from "./location";
import { Networking } from "./network";
import { notificationModules } from "./notifications";
import { CameraView, ExpoCamera, ExpoImageManipulator, ExponentImagePicker } from "./pictures";
import { native } from "./process";
import { ExpoSQLite } from "./sqlite";
import { ExpoHaptics, ExpoLinking, ExpoSecureStore, SimpleToast } from "./system";
import { ExpoBackgroundTask, ExpoTaskManager } from "./tasks";

const modules = {
  ...notificationModules,
  ExpoBackgroundTask,
  ExpoCamera,
  ExpoCrypto: {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      createHash("sha256").update(text).digest(encoding),
  },
  ExpoGo: null,
  ExpoHaptics,
  ExpoImageManipulator,
  ExpoLinking,
  ExpoLocation,
  ExpoSecureStore,
  ExpoSQLite,
  ExpoTaskManager,
  ExpoUI: { getMaterialColors: () => ({}) },
  ExpoWebBrowser,
  ExponentImagePicker,
};

const core = jest.requireMock("expo-modules-core");
const { requireNativeModule, requireOptionalNativeModule, requireNativeViewManager } = core;
Object.assign(core, {
  requireNativeModule: (name) => (name in modules ? modules[name] : requireNativeModule(name)),
  requireOptionalNativeModule: (name) =>
    name in modules ? modules[name] : requireOptionalNativeModule(name),
  requireNativeViewManager: (name, view) =>
    name === "ExpoCamera" ? CameraView : requireNativeViewManager(name, view),
});

const turboModules = {
  Networking: { ...Networking, addListener() {}, removeListeners() {} },
  RNSimpleToast: SimpleToast,
  RNMapsAirModule: {},
  RNCNetInfo: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: "cellular", isConnected: true, details: {} }),
  },
};
Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(turboModules));

// axios goes through this, as on a phone. Sign-in uses Expo's native fetch, for which Node's stands in.
globalThis.XMLHttpRequest = jest.requireActual(
  "react-native/Libraries/Network/XMLHttpRequest",
).default;
globalThis.fetch = native(fetch);

// An iOS build with a Maps key has Google's views.
UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap";

// There is no development server to report to.
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

// These libraries ship their own stand-ins.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-safe-area-context", () => {
  return jest.requireActual("react-native-safe-area-context/jest/mock").default;
});
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// Nothing is laid out here, and a list with no height would draw no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(640),
    measureFirstChildLayout: box(640),
    measureItemLayout: box(100),
  };
});

// Hermes has none of these.
delete Array.prototype.toSorted;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// An app's timers run for as long as it does, and must not keep Jest alive after the last test.
for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  globalThis[name] = (...details) => start(...details).unref();
}
