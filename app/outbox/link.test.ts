import { HOUR_MS, SECOND_MS } from "core/time";
import { describe, expect, test } from "vitest";
import { createLink } from "./link";
import { createNetwork, ourError, ourReply, PROXY_ERROR, WIFI_LOGIN_PAGE } from "./testing/network";
import { createTimeline } from "./testing/timeline";

function setUp() {
  const timeline = createTimeline(Date.parse("2027-01-11T01:00:00Z"));
  const network = createNetwork(timeline, async () => ourReply(timeline, 200, { ok: true }));
  const phone = { skewMs: 0, shutOuts: [] };
  const link = createLink({
    transport: network.transportFor("token"),
    clock: { now: () => timeline.now() + phone.skewMs, after: timeline.after },
    onShutOut: (status, { code }) => phone.shutOuts.push([status, code]),
  });
  const start = (call = {}) => link.call({ method: "GET", path: "/me", ...call });
  const ask = (call) => timeline.finish(start(call));
  const onMe = (fate) => (network.fateOf = ({ path }) => (path === "/me" ? fate : undefined));
  return { timeline, network, phone, link, start, ask, onMe };
}

describe("what a reply means", () => {
  test.each([
    [400, "refused"],
    [404, "refused"],
    [409, "refused"],
    [413, "refused"],
    [415, "refused"],
    [422, "refused"],
    [429, "busy"],
    [500, "failed"],
    [503, "busy"],
  ])("our own %i is %s, with its cause", async (status, kind) => {
    const { timeline, ask, onMe, phone } = setUp();
    onMe({ reply: ourError(timeline, status, "not_found") });
    expect(await ask()).toMatchObject({ kind, error: { code: "not_found" } });
    expect(phone.shutOuts).toEqual([]);
  });

  test.each([401, 403])("our own %i shuts the account out", async (status) => {
    const { timeline, ask, onMe, phone } = setUp();
    onMe({ reply: ourError(timeline, status, "account_deleted") });
    expect(await ask()).toMatchObject({ kind: "shut_out", status });
    expect(phone.shutOuts).toEqual([[status, "account_deleted"]]);
  });

  test.each([
    ["a Wi-Fi login page", WIFI_LOGIN_PAGE],
    ["a proxy's error", PROXY_ERROR],
    ["a proxy's 401", { status: 401, body: { code: "x", message: "x" }, headers: {} }],
  ])("%s on every call is being offline, and signs nobody out", async (_name, reply) => {
    const { network, link, ask, phone } = setUp();
    network.fateOf = () => ({ reply });
    expect(await ask()).toEqual({ kind: "offline" });
    expect([link.isOnline(), phone.shutOuts]).toEqual([false, []]);
  });

  test("no reply within 15 s is a failure while /health answers", async () => {
    const { timeline, link, ask, onMe } = setUp();
    await ask();
    const fromMs = timeline.now();
    onMe({ lose: "reply" });
    expect(await ask()).toEqual({ kind: "failed", error: null });
    expect(Math.floor((timeline.now() - fromMs) / SECOND_MS)).toBe(15);
    expect(link.isOnline()).toBe(true);
  });

  test.each(['{"id":"1', ""])("JSON that was cut off to '%s' is a failure", async (text) => {
    const { timeline, ask, onMe } = setUp();
    onMe({ reply: ourReply(timeline, 200, text) });
    expect(await ask()).toEqual({ kind: "failed", error: null });
  });

  test("a call that the phone slept through is not a failure", async () => {
    const { timeline, start, ask, onMe, phone } = setUp();
    await ask();
    onMe({ lose: "reply" });
    const result = start();
    phone.skewMs += HOUR_MS;
    expect(await timeline.finish(result)).toMatchObject({ kind: "busy" });
  });

  test("a call that an outage swallowed is not a failure, though the signal is back", async () => {
    const { timeline, network, link, start } = setUp();
    Object.assign(network, { hasSignal: false, hangs: true });
    const result = start();
    network.hangs = false;
    link.probe();
    await timeline.until(() => !link.isOnline());
    network.hasSignal = true;
    expect(await timeline.finish(result)).toMatchObject({ kind: "busy" });
  });
});

describe("going offline and coming back", () => {
  test.each([0, 1, 4, 6, 14, 19])("a signal back after %i s is found within 30 s", async (s) => {
    const { timeline, network, link, ask } = setUp();
    const changes = [];
    link.subscribe(() => changes.push(link.isOnline()));
    Object.assign(network, { hasSignal: false, hangs: true });
    await ask();
    await timeline.advance(s * SECOND_MS);
    network.hasSignal = true;
    await timeline.until(link.isOnline, 30 * SECOND_MS);
    expect(changes).toEqual([false, true]);
  });

  test("a cold start on a link that hangs says Offline well within 15 s", async () => {
    const { timeline, network, link, start } = setUp();
    Object.assign(network, { hasSignal: false, hangs: true });
    void start();
    expect(await timeline.until(() => !link.isOnline())).toBe(10 * SECOND_MS);
  });

  test("an old probe that times out does not undo a newer answer", async () => {
    const { timeline, network, link } = setUp();
    Object.assign(network, { hasSignal: false, hangs: true });
    link.probe();
    network.hasSignal = true;
    link.probe();
    await timeline.advance(16 * SECOND_MS);
    expect(link.isOnline()).toBe(true);
  });

  test("a closed link stops probing", async () => {
    const { timeline, network, link, ask } = setUp();
    network.hasSignal = false;
    await ask();
    link.close();
    network.calls.length = 0;
    await timeline.advance(HOUR_MS);
    expect(network.calls).toEqual([]);
  });
});

describe("which server answers", () => {
  const from = (reply, id, generation) => ({
    ...reply,
    headers: { ...reply.headers, "server-id": id, "server-generation": generation },
  });

  test("another server's 401 signs nobody out, and the link waits for its own", async () => {
    const { timeline, network, link, ask, phone } = setUp();
    const ours = () => ({ reply: from(ourReply(timeline, 200, {}), "ours", "first") });
    network.fateOf = ours;
    await ask();
    network.fateOf = () => ({ reply: from(ourError(timeline, 401), "theirs", "other") });
    expect(await ask()).toEqual({ kind: "offline" });
    expect([link.isOtherServer(), link.generation(), phone.shutOuts]).toEqual([true, "first", []]);
    network.fateOf = ours;
    await timeline.until(link.isOnline);
    expect([link.isOtherServer(), link.serverId()]).toEqual([false, "ours"]);
  });

  test("a slow reply from before a restore is not taken after one from since", async () => {
    const { timeline, network, link, ask, start } = setUp();
    const reply = (generation) => from(ourReply(timeline, 200, {}), "ours", generation);
    network.fateOf = () => ({ reply: reply("old"), replyLateMs: 5 * SECOND_MS });
    await ask();
    const slow = start();
    network.fateOf = () => ({ reply: reply("new") });
    await ask();
    expect((await timeline.finish(slow)).kind).not.toBe("ok");
    expect(link.generation()).toBe("new");
  });
});

describe("the server's time", () => {
  test("the offset follows the phone's clock when that is changed", async () => {
    const { link, ask, phone } = setUp();
    expect(link.lastReply()).toBeNull();
    for (const skewMs of [3 * HOUR_MS, -HOUR_MS]) {
      phone.skewMs = skewMs;
      await ask();
      expect(link.lastReply().offsetMs).toBeCloseTo(-skewMs, -2);
    }
  });

  test("a slow reply does not shift the offset", async () => {
    const { link, ask, onMe } = setUp();
    await ask();
    onMe({ replyLateMs: 12 * SECOND_MS });
    await ask();
    expect(link.lastReply().offsetMs).toBeCloseTo(0, -2);
  });

  test("a reply that was frozen along with the app does not set the time", async () => {
    const { timeline, link, ask, start, onMe, phone } = setUp();
    await ask();
    const known = link.lastReply();
    // Any two clocks drift a little apart.
    phone.skewMs = SECOND_MS;
    onMe({ replyLateMs: SECOND_MS });
    const frozen = start();
    await timeline.advance(SECOND_MS / 2);
    phone.skewMs += HOUR_MS;
    expect(await timeline.finish(frozen)).toMatchObject({ kind: "ok" });
    expect(link.lastReply()).toEqual(known);
  });

  test("an image from a cache says nothing of the time", async () => {
    const { timeline, link, ask, onMe } = setUp();
    onMe({ reply: ourReply(timeline, 200, new Uint8Array(3)) });
    await timeline.advance(HOUR_MS);
    expect(await ask({ wantsBytes: true })).toMatchObject({ kind: "ok" });
    expect(link.lastReply()).toBeNull();
  });
});
