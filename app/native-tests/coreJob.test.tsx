import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { act, configure, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { MINUTE_MS, startOf } from "core/time";
import { buttonGuard } from "state/tapGuard";
import { AppRegistry, DeviceEventEmitter } from "react-native";
import { browser } from "./phone/browser";
import { gps, moveTo } from "./phone/location";
import { cachedFiles } from "./phone/pictures";
import { removeDatabases } from "./phone/sqlite";
import { keychain, setAppState } from "./phone/system";

// The limit only ends a wait that would never finish.
configure({ asyncUtilTimeout: 30_000 });

const realFetch = fetch;
const realNow = Date.now;
const user = userEvent.setup();
const hosts = new Set();
let signal = true;
let server;
let company;

const setClock = (ms) => {
  const aheadMs = ms - realNow();
  Date.now = () => realNow() + aheadMs;
};

async function wait(ms) {
  server.send(ms);
  setClock((await once(server, "message"))[0]);
}

async function ask(path) {
  const headers = { authorization: `Bearer ${company.token}` };
  return (await realFetch(company.url + path, { headers })).json();
}

async function tap(name, role = "button") {
  await waitFor(() => expect(buttonGuard.isPaused()).toBe(false));
  await user.press(await screen.findByRole(role, { name, disabled: false }));
}

const standAtCar = () => act(() => moveTo(company.car));

function setSignal(isConnected) {
  signal = isConnected;
  const type = isConnected ? "cellular" : "none";
  act(() => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type, isConnected }));
}

async function takeTwoPhotos(phase) {
  for (const number of [1, 2]) {
    await tap("Take photo");
    await screen.findByRole("button", { name: new RegExp(`^${phase} photo ${number}`) });
  }
}

/** Fills in the hosted page, and gives the address that it redirects to. */
async function signInAt(address) {
  const { phone, password } = company;
  const form = { ...Object.fromEntries(new URL(address).searchParams), phone, password };
  const reply = await realFetch(`${company.url}/auth/authorize`, {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: String(new URLSearchParams({ ...form, intent: "sign-in" })),
    redirect: "manual",
  });
  return reply.headers.get("location");
}

beforeAll(async () => {
  const morning = String(startOf("2027-03-10", "06:00"));
  server = fork(join(__dirname, "company.mts"), [morning], { execArgv: ["--import=tsx"] });
  server.on("exit", (code) => code && server.emit("error", new Error("The server has stopped")));
  [company] = await once(server, "message");
  setClock(company.now);
  process.env.EXPO_PUBLIC_SERVER_URL = company.url;
  globalThis.fetch = async (request, options) => {
    hosts.add(new URL(request.url ?? request).origin);
    if (!signal) throw new TypeError("Network request failed");
    return realFetch(request, options);
  };
});

afterAll(() => {
  server.kill();
  removeDatabases();
});

test("a partner signs in, accepts a job, proves it with no signal, and is paid", async () => {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../index");
  const App = register.mock.lastCall[1]();
  render(<App />);

  browser.visit = async () => null;
  await tap("Sign in");
  browser.visit = signInAt;
  await tap("Sign in");
  await screen.findByText("Off duty");
  expect(keychain.size).toBeGreaterThan(0);

  await tap("On duty", "switch");
  await screen.findByText("Share location while you work");
  expect(gps.permission.prompts).toBe(0);
  await tap("Continue");
  await waitFor(() => expect(gps.tasks.size).toBe(1));
  await standAtCar();

  await tap("Offers", "tab");
  await tap("Accept");
  await tap("Today", "tab");
  await tap("Open job");

  // Pings go on while external maps is in front.
  act(() => setAppState("background"));
  await wait(MINUTE_MS);
  const onTheWay = { ...company.car, lat: company.car.lat + 0.001 };
  await act(() => moveTo(onTheWay));
  await waitFor(async () => expect((await ask("/me")).lastLat).toBeCloseTo(onTheWay.lat, 6));
  act(() => setAppState("active"));

  setSignal(false);
  await waitFor(() => expect(gps.watches.size).toBe(1));
  await standAtCar();
  await tap("Mark arrived");
  await takeTwoPhotos("Before");
  await tap("Start");
  for (const item of company.booking.checklist) await tap(item, "checkbox");
  await wait(12 * MINUTE_MS);
  await tap("Take after photos");
  await takeTwoPhotos("After");
  await standAtCar();
  await tap("Complete");
  await screen.findAllByText("Done, waiting to send");
  expect((await ask("/wallet")).balancePaise).toBe(0);

  setSignal(true);
  await screen.findByText("₹250.00 added to your wallet");
  expect((await ask("/wallet")).balancePaise).toBe(250_00);
  const [job] = (await ask("/jobs")).items;
  expect(job).toMatchObject({ status: "completed", flags: [] });
  expect(job.photos.map(({ phase }) => phase)).toEqual(["before", "before", "after", "after"]);
  expect(cachedFiles()).toEqual([]);

  await tap("Back to Today");
  await tap("On duty", "switch");
  await waitFor(() => expect([...gps.tasks, ...gps.watches]).toEqual([]));
  expect([...hosts]).toEqual([company.url]);
});
