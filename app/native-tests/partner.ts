// A partner with a fresh phone and the real server, for each test of the file that imports this.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { addDays, MINUTE_MS, SECOND_MS, startOf } from "core/time";
import { AppState, DeviceEventEmitter } from "react-native";
import { killApp, openApp, settle } from "./appProcess";
import { browser } from "./phone/browser";
import { moveTo, resetGps } from "./phone/location";
import { closeConnections, network } from "./phone/network";
import { notifications } from "./phone/notifications";
import { camera } from "./phone/pictures";
import { clock } from "./phone/process";
import { removeDatabases } from "./phone/sqlite";
import { keychain, keystore, openLink, permission } from "./phone/system";
import { backgroundTasks, runTask } from "./phone/tasks";
import { company, fillInSignIn, GATE, startServer, stopServer } from "./server";

const FIX_INTERVAL_MS = 10 * SECOND_MS;
/** Longer than the app ignores a second tap for. */
const TAP_GAP_MS = 500;

/** `place` is null where there is no GPS. */
export const partner = { account: null, place: null };

let nextFixMs = 0;
let day = 0;
let lastBackgroundMs = 0;

beforeAll(async () => {
  // The tab bar has a real timer, which may fire between two of the test's acts.
  const { error } = console;
  console.error = (...words) => /not wrapped in act/.test(words[0]) || error(...words);
  process.env.EXPO_PUBLIC_SERVER_URL = await startServer();
});

beforeEach(async () => {
  clock.set(startOf(addDays("2027-03-10", day++), "05:00"));
  nextFixMs = lastBackgroundMs = 0;
  await killApp();
  await AsyncStorage.clear();
  [keychain, backgroundTasks].forEach((store) => store.clear());
  resetGps();
  openLink(null);
  keystore.failures = 0;
  Object.assign(camera, { drops: () => false, scale: 1 / 8 });
  Object.assign(notifications, { permission: permission(), shown: [] });
  Object.assign(network, { link: "up", calls: [], bytes: 0 });
  Object.assign(partner, { account: await company("partner"), place: GATE });
  browser.visit = (address) => fillInSignIn(address, partner.account);
});

afterEach(killApp);

afterAll(() => {
  closeConnections();
  stopServer();
  removeDatabases();
});

/** What the server says to this partner on another phone. */
export const ask = (...call) => company("as", partner.account.token, ...call);

/** Time passes. The system gives fixes where there is GPS, and runs the background task when it may. */
export async function pass(ms) {
  const endMs = Date.now() + ms;
  while (Date.now() < endMs) {
    clock.set(Math.min(endMs, Math.max(nextFixMs, Date.now() + 1)));
    if (Date.now() >= nextFixMs) {
      nextFixMs = Date.now() + FIX_INTERVAL_MS;
      if (partner.place) act(() => void moveTo(partner.place));
      await settle();
      startBackgroundTasks();
    }
    await settle();
  }
}

function startBackgroundTasks() {
  if (AppState.currentState === "active" || network.link === "down") return;
  for (const [name, { minimumInterval }] of backgroundTasks) {
    if (Date.now() - lastBackgroundMs < minimumInterval * MINUTE_MS) continue;
    lastBackgroundMs = Date.now();
    act(() => void runTask(name));
  }
}

/** `unnoticed` is a signal that comes or goes with no word from the system. */
export async function setLink(link, { unnoticed = false } = {}) {
  network.link = link;
  const news = { type: link === "down" ? "none" : "cellular", isConnected: link !== "down" };
  if (!unnoticed) act(() => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", news));
  await settle();
}

const textIn = (node) => (typeof node === "string" ? node : node.children.map(textIn).join(""));

/** Of the screen in front. */
export const words = () => screen.queryAllByText(/./).map(textIn).join(" | ");

/** Gives a function that finds a control by its name, among those that are on screen now. */
export function look(role = "button", state = {}) {
  const controls = screen.queryAllByRole(role, state);
  const nameOf = (node) =>
    node.props["aria-label"] ?? node.props.accessibilityLabel ?? textIn(node);
  return (name) =>
    controls.find((node) => (name.test ? name.test(nameOf(node)) : name === nameOf(node)));
}

export async function press(control) {
  fireEvent.press(control);
  await settle();
  await pass(TAP_GAP_MS);
}

export function tap(name, role) {
  const control = look(role)(name);
  if (!control) throw new Error(`There is no "${name}" in: ${words()}`);
  return press(control);
}

export async function signIn() {
  await openApp();
  await tap("Sign in");
}

export async function goOnDuty() {
  await tap("On duty", "switch");
  if (look()("Continue")) await tap("Continue");
  await pass(FIX_INTERVAL_MS);
}

/** Staff give the partner a job, which the next poll brings. */
export async function giveJob(details) {
  const booking = await company("booking", details);
  const partnerId = partner.account.id;
  await company("staff", `POST /staff/bookings/${booking.id}/reassign`, { partnerId });
  return booking;
}

/** The times of the pings that the server has, oldest first. */
export async function pings() {
  const all = await company("list", `/staff/partners/${partner.account.id}/pings`);
  return all.map(({ at }) => Date.parse(at)).reverse();
}
