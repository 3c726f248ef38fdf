import { MINUTE_MS, SECOND_MS, toInstant } from "core/time";
import { killApp, openApp, pocketPhone } from "./appProcess";
import {
  ask,
  look,
  giveJob,
  goOnDuty,
  partner,
  pass,
  words,
  setLink,
  signIn,
  tap,
} from "./partner";
import { browser } from "./phone/browser";
import { gps } from "./phone/location";
import { kill, system } from "./phone/process";
import { hasFileOf } from "./phone/sqlite";
import { keystore, openLink } from "./phone/system";
import { onAndroid } from "./platforms";
import { company, fillInSignIn } from "./server";
import { workUntilDone } from "./work";

/** Signed in and on duty, with an arrival that has not been sent. */
async function withUnsentWork() {
  await giveJob();
  await signIn();
  await goOnDuty();
  await setLink("down");
  await tap("Open job");
  await pass(10 * SECOND_MS);
  await tap("Mark arrived");
}

/** Gives the time of the last tap. */
async function signOut() {
  await tap("Profile");
  await tap("Sign out");
  const atMs = Date.now();
  await tap("Sign out anyway");
  return toInstant(atMs);
}

describe("signing in", () => {
  test("can be tried again after the page is closed", async () => {
    const { visit } = browser;
    browser.visit = async () => null;
    await signIn();
    browser.visit = visit;
    await tap("Sign in");
    expect(words()).toContain("Off duty");
  });

  async function killBehindBrowser() {
    let page;
    browser.visit = async (address) => {
      page = address;
      kill();
    };
    await signIn();
    return fillInSignIn(page, partner.account);
  }

  onAndroid("is finished after the app was killed behind the browser", async () => {
    openLink(await killBehindBrowser());
    await openApp();
    expect(words()).toContain("Off duty");
  });

  onAndroid("takes no redirect that is for another attempt", async () => {
    openLink((await killBehindBrowser()).replace(/state=[^&]+/, "state=other"));
    await openApp();
    expect(words()).toMatch(/Sign-in did not finish/);
  });
});

describe("a keystore that fails", () => {
  test("once leaves tracking in step with duty after Try again", async () => {
    await signIn();
    await goOnDuty();
    await killApp();
    keystore.failures = 1;
    await openApp();
    await tap("Try again");
    expect(gps.tasks.size).toBe(1);
    await tap("On duty", "switch");
    expect(gps.tasks.size).toBe(0);
  });

  test("with no screen does not stop the task, which could not start again", async () => {
    await signIn();
    await goOnDuty();
    await killApp();
    keystore.failures = 3;
    await pass(2 * MINUTE_MS);
    expect(Date.parse((await ask("GET /me")).lastLocAt)).toBeGreaterThan(Date.now() - MINUTE_MS);
  });

  test("for a while lets the partner back in by itself, with no signal", async () => {
    await withUnsentWork();
    await killApp();
    keystore.failures = 4;
    await openApp();
    await tap("Try again");
    expect(look()("Sign in")).toBeTruthy();
    await pass(MINUTE_MS);
    expect(words()).toContain("KA 01 AB");
    expect(gps.tasks.size).toBe(1);
  });

  test("for good leads to Sign in, and the work is then sent", async () => {
    await withUnsentWork();
    await killApp();
    await setLink("up");
    keystore.failures = Infinity;
    await openApp();
    await tap("Try again");
    expect(gps.tasks.size).toBe(0);
    await tap("Sign in");
    expect((await ask("GET /jobs")).items).toMatchObject([{ status: "arrived" }]);
  });
});

describe("on a link that hangs", () => {
  test("a cold start says Offline within 15 s", async () => {
    await signIn();
    await killApp();
    await setLink("hanging");
    await openApp();
    await pass(15 * SECOND_MS);
    expect(words()).toMatch(/Offline/);
  });

  test("sign-out is at once, and ends only its own duty, as of its own time", async () => {
    await signIn();
    await goOnDuty();
    await pass(MINUTE_MS);
    await setLink("hanging", { unnoticed: true });
    const signedOutAt = await signOut();
    expect(look()("Sign in")).toBeTruthy();
    expect(gps.tasks.size).toBe(0);

    await pass(5 * MINUTE_MS);
    await setLink("up");
    expect((await ask("GET /duty-sessions")).items).toMatchObject([{ endAt: signedOutAt }]);
  });

  test("a late sign-out leaves a later duty on another phone running", async () => {
    await signIn();
    await goOnDuty();
    await setLink("hanging");
    await signOut();
    await pass(MINUTE_MS);
    await ask("POST /duty", { onDuty: false });
    await pass(MINUTE_MS);
    await ask("POST /duty", { onDuty: true });
    await setLink("up");
    expect(await ask("GET /me")).toMatchObject({ onDuty: true });
  });
});

test("a sign-out on a second phone stops this one within a minute, in the pocket too", async () => {
  await signIn();
  await goOnDuty();
  await pocketPhone();
  await ask("POST /auth/revoke", { token: partner.account.token });
  await pass(MINUTE_MS);
  expect(gps.tasks.size).toBe(0);
  await openApp();
  expect(words()).toContain("Off duty");
  expect(words()).toMatch(/another phone/);
});

test.each([3, 6, 10])(
  "a kill %i native calls into sign-out leaves no file behind",
  async (calls) => {
    await signIn();
    await tap("Profile");
    system.callsToLive = calls;
    await tap("Sign out");
    system.callsToLive = Infinity;
    await openApp();
    expect([hasFileOf(partner.account), Boolean(look()("Sign in"))]).toEqual([false, true]);
  },
);

test("signing out underground warns of the cars that await GPS", async () => {
  await giveJob();
  await signIn();
  await goOnDuty();
  partner.place = null;
  await pass(3 * MINUTE_MS);
  await workUntilDone(1);
  await tap("Back to Today");
  await tap("Profile");
  await tap("Sign out");
  expect(words()).toMatch(/1 car .*(GPS|gate)/);
});

test("a different server at the address signs nobody out", async () => {
  await withUnsentWork();
  await company("replace");
  await setLink("up");
  await killApp();
  await openApp();
  await pass(MINUTE_MS);
  expect(look()("Sign in")).toBeUndefined();
  expect(words()).toMatch(/This is not your usual server/);
});
