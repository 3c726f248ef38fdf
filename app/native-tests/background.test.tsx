import { randomUUID } from "node:crypto";
import { act } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { killApp, openApp, pocketPhone, settle } from "./appProcess";
import { ask, look, giveJob, goOnDuty, pass, pings, words, setLink, signIn, tap } from "./partner";
import { gps } from "./phone/location";
import { network } from "./phone/network";
import { notifications, pushRegistrations } from "./phone/notifications";
import { closeShade, isAndroid } from "./phone/system";
import { backgroundTasks } from "./phone/tasks";
import { onAndroid } from "./platforms";
import { company } from "./server";
import { workUntilDone } from "./work";

const broadcast = (title) =>
  company("staff", "POST /staff/messages", { id: randomUUID(), title, body: "Wait", urgent: true });

const callsTo = (path) => network.calls.filter((call) => call.includes(path)).length;

test("the words before the system's prompt have one way on", async () => {
  await signIn();
  await tap("On duty", "switch");
  expect(words()).toContain("Share location while you work");
  expect([look()("Not now"), gps.permission.prompts]).toEqual([undefined, 0]);
  await tap("Continue");
  expect([gps.permission.prompts, notifications.permission.prompts]).toEqual([1, 1]);
});

test("work that was left unsent off duty is sent with no screen and no location", async () => {
  await giveJob({ payoutAmountPaise: 250_00 });
  await signIn();
  await goOnDuty();
  await setLink("down");
  await workUntilDone(1);
  await tap("Back to Today");
  await tap("On duty", "switch");
  await killApp();
  await pass(10 * MINUTE_MS);
  expect([...gps.tasks, ...gps.watches]).toEqual([]);

  await setLink("up");
  await pass(MINUTE_MS);
  expect(await ask("GET /wallet")).toMatchObject({ balancePaise: 250_00 });
  expect(await ask("GET /me")).toMatchObject({ onDuty: false });
  expect(backgroundTasks.size).toBe(0);
});

describe("on duty", () => {
  beforeEach(async () => {
    await signIn();
    await goOnDuty();
    // The next poll reads the account's new duty.
    await pass(30 * SECOND_MS);
  });

  test("an app that is started for each fix pings each minute and polls every 30 s", async () => {
    await killApp();
    const before = (await pings()).length;
    network.calls = [];
    await pass(5 * MINUTE_MS);
    expect((await pings()).length - before).toBe(5);
    expect(callsTo("/messages")).toBeGreaterThanOrEqual(9);
    expect(network.calls.length).toBeLessThanOrEqual(16);
  });

  test.each([
    ["the screen off", pocketPhone],
    ["the app killed", killApp],
  ])("an urgent message alerts once with %s, through no push service", async (_, leave) => {
    await leave();
    await broadcast("Gate 2 is closed");
    await pass(2 * MINUTE_MS);
    expect(notifications.shown).toMatchObject([{ title: "Gate 2 is closed", sound: true }]);
    if (isAndroid) expect(notifications.shown[0].channel.name).toBe("Urgent messages");
    await openApp();
    expect(words()).toContain("Urgent: Gate 2 is closed");
    expect([...notifications.shown, ...pushRegistrations]).toEqual([]);
  });

  test("a service that could not restart is told of at the next opening, and revived", async () => {
    await killApp();
    await pass(5 * MINUTE_MS);
    await openApp();
    expect(words()).not.toContain("Location sharing had stopped");

    await killApp();
    gps.halted = true;
    await pass(5 * MINUTE_MS);
    await openApp();
    expect(words()).toContain("Location sharing had stopped");
    expect(gps.halted).toBe(false);
  });

  onAndroid("location that is switched off from the shade is seen at once", async () => {
    gps.switchedOn = false;
    act(closeShade);
    await settle();
    expect(words()).toContain("Location is switched off");
  });

  test.each([
    ["in the hand", settle],
    ["in the pocket", pocketPhone],
  ])("an idle hour %s makes at most 185 calls, under 150 KB", async (_, hold) => {
    await hold();
    Object.assign(network, { calls: [], bytes: 0 });
    await pass(HOUR_MS);
    expect(callsTo("/pings")).toBe(60);
    expect(network.calls.length).toBeLessThanOrEqual(185);
    expect(network.bytes).toBeLessThan(150_000);
  });
});
