// Runs the whole app as a phone does: each start evaluates its code afresh, with timers of its own.
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import NetInfo from "@react-native-community/netinfo";
import { act, cleanupAsync, render } from "@testing-library/react-native";
import { AppRegistry, AppState, Platform } from "react-native";
import { atDeath, kill, startProcess, system, systemTimers } from "./phone/process";
import { setAppState } from "./phone/system";
import { isRunningTask } from "./phone/tasks";

/** These keep nothing that a kill would lose, or sit on the stand-ins, so every start shares them. */
const SHARED = [
  ...["react", "react/*", "react-i18next", "react-native", "react-native-*", "@react-native*"],
  ...["@react-navigation/*", "@sentry/*", "@shopify/*", "expo", "expo-*", "@expo*", "*.svg"],
  ...["axios", "core/*", "dayjs", "dayjs/*", "formik", "jpeg-js", "yup"],
];

/** Two would remember that a sign-in is under way. Babel's version of the last is slow. */
const NOT_SHARED = ["expo-auth-session", "expo-web-browser", "core/photo/judge"];

function bundle() {
  const extensions = [`.${Platform.OS}`, ".native", ""].flatMap((kind) =>
    ["tsx", "ts", "js"].map((type) => `${kind}.${type}`),
  );
  const options = [
    ...["index.ts", "--bundle", "--format=cjs", "--jsx=automatic", "--log-level=error"],
    `--resolve-extensions=${extensions}`,
    ...NOT_SHARED.map((name) => `--alias:${name}=${require.resolve(name)}`),
    ...SHARED.map((name) => `--external:${name}`),
  ];
  const esbuild = join(require.resolve("esbuild/package.json"), "../bin/esbuild");
  const place = { cwd: join(__dirname, ".."), encoding: "utf8", maxBuffer: Infinity };
  const code = execFileSync(esbuild, options, place);
  return new Function(
    "require",
    "{ setTimeout, setInterval, clearTimeout, clearInterval }",
    `{${code}}`,
  );
}

const evaluate = bundle();
const listenToNetwork = NetInfo.addEventListener;
NetInfo.addEventListener = (listener) => {
  const stop = listenToNetwork(listener);
  atDeath(stop);
  return stop;
};

let App;
let shown = null;
AppRegistry.registerComponent = (_name, provide) => (App = provide());

// Jest is slow to find a module, and an app with no screen starts six times a minute.
const loaded = {};
const load = (name) => (loaded[name] ??= require(name));

system.boot = () => evaluate(load, startProcess().timers.globals);

/** Timers stand still behind another app or a dark screen, unless a task is running. */
function fireTimers() {
  const isAwake = AppState.currentState === "active" || isRunningTask();
  const fired = systemTimers.fireDue();
  return (isAwake && system.process?.timers.fireDue()) || fired;
}

const QUIET_TURNS = 3;

/** Resolves when the app has done all that it can without time passing. */
export async function settle() {
  for (let quiet = 0; quiet < QUIET_TURNS; quiet += 1) {
    await act(async () => {
      do {
        if (fireTimers() || system.callsInFlight > 0) quiet = 0;
        if (system.callsInFlight > 0) await new Promise((resolve) => (system.onAnswer = resolve));
        await new Promise((resolve) => setImmediate(resolve));
      } while (system.callsInFlight > 0);
    });
  }
  if (shown && shown !== system.process) {
    shown = null;
    await cleanupAsync();
    setAppState("background");
  }
}

/** The partner opens the app, which starts if it is not running. */
export async function openApp() {
  await settle();
  act(() => setAppState("active"));
  if (!system.process) system.boot();
  if (!shown) render(<App />);
  shown = system.process;
  await settle();
}

export async function pocketPhone() {
  act(() => setAppState("background"));
  await settle();
}

export async function killApp() {
  kill();
  await settle();
}

export const isOnScreen = () => shown !== null && AppState.currentState === "active";
