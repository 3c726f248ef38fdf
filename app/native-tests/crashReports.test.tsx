import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

const NAME = "Ravindra";
const PHONE = "9845012345";
const PLACE = "12.971599";
const PLATE = "KA01AB1234";
const TOKEN = "sample-token-5f2c";

let sentry;
let envelopes;
let nativeOptions;

// A local stand-in for Sentry's service.
beforeEach(async () => {
  jest.resetModules();
  globalThis.__SENTRY__ = undefined;
  envelopes = [];
  nativeOptions = undefined;
  sentry = createServer(async (request, reply) => {
    envelopes.push(await text(request));
    reply.end("{}");
    sentry.emit("envelope");
  }).listen(0, "127.0.0.1");
  await once(sentry, "listening");
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${sentry.address().port}/1`;
});

afterEach(() => {
  sentry.closeAllConnections();
  sentry.close();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

/** Sentry's native library adds what it knows of the phone, and passes envelopes on. */
function installNativeLibrary() {
  const methods = {
    async initNativeSdk(options) {
      nativeOptions = options;
      return true;
    },
    fetchNativeRelease: async () => ({ id: "sample", version: "0.1.0", build: "1" }),
    fetchNativeDeviceContexts: async () => ({
      user: { id: TOKEN },
      contexts: { device: { name: `${NAME}'s phone`, model: "Sample A1", id: TOKEN } },
    }),
    async captureEnvelope(base64) {
      const address = `http://127.0.0.1:${sentry.address().port}`;
      await fetch(address, { method: "POST", body: Buffer.from(base64, "base64") });
      return true;
    },
  };
  jest.requireActual("react-native").NativeModules.RNSentry = new Proxy(methods, {
    get: (known, name) => known[name] ?? (name === "then" ? undefined : async () => null),
  });
}

async function crash(thrown) {
  const { reportCrash, startCrashReports } = jest.requireActual("device/crashReports");
  startCrashReports();
  const Sentry = jest.requireActual("@sentry/react-native");
  Sentry.setUser({ username: NAME });
  Sentry.setTag("plate", PLATE);
  Sentry.setExtra("phone", PHONE);
  Sentry.addBreadcrumb({ message: `GET /offers?lat=${PLACE}` });
  const received = once(sentry, "envelope");
  reportCrash(thrown);
  await received;
  await Sentry.close();
  return envelopes.join("\n");
}

const THROWN = {
  "an error that names them": () =>
    Object.assign(
      new TypeError(`${NAME} +91${PHONE}\n    at ${PLATE} (${PLACE}:7:1)`, {
        cause: new Error(`Bearer ${TOKEN}`),
      }),
      { config: { headers: { Authorization: TOKEN } } },
    ),
  "a thrown record": () => ({ [PLATE]: NAME, name: NAME, phone: PHONE, lat: PLACE }),
  "a thrown text": () => `${NAME} is at ${PLACE}`,
};
const PERSONAL = new RegExp([NAME, PHONE, PLACE, PLATE, TOKEN].join("|"));

describe.each(Object.keys(THROWN))("the report of %s holds no personal value", (kind) => {
  test("when the native library sends it", async () => {
    installNativeLibrary();
    const report = await crash(THROWN[kind]());
    expect(report).toContain("Sample A1");
    expect(report).not.toMatch(PERSONAL);
  });

  test("when it is sent from JavaScript, as in a browser", async () => {
    const report = await crash(THROWN[kind]());
    expect(report).toContain('"exception"');
    expect(report).not.toMatch(PERSONAL);
  });
});

test("a report says what kind of error it was, and where in the code", async () => {
  installNativeLibrary();
  const error = new RangeError(NAME);
  error.stack = `RangeError: ${NAME}\n    at record (address at index.android.bundle:1:4711)`;
  const event = JSON.parse((await crash(error)).trim().split("\n").at(-1));
  expect(event.exception.values).toMatchObject([
    { type: "RangeError", stacktrace: { frames: [{ function: "record", lineno: 1 }] } },
  ]);
});

test("the native library is told to keep no trail, sessions or pictures", async () => {
  installNativeLibrary();
  await crash(new Error("Sample"));
  expect(nativeOptions).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    attachScreenshot: false,
  });
  expect(nativeOptions.mobileReplayOptions).toBeUndefined();
  expect(envelopes).toHaveLength(1);
});

test("with no DSN, Sentry is never loaded", () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  const { reportCrash, startCrashReports } = jest.requireActual("device/crashReports");
  startCrashReports();
  reportCrash(new Error("Sample"));
  expect(globalThis.__SENTRY__).toBeUndefined();
});
