import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS, toInstant } from "core/time";
import { expect, test } from "vitest";
import { company, HOME, northOfHome } from "../testing/fixtures";

/** A partner who went on duty at `hour(0)`. */
async function morning() {
  const made = await company();
  const { server, staff, partner, clock } = made;
  const startMs = clock.now();
  const hour = (count) => toInstant(startMs + count * HOUR_MS);
  return {
    ...made,
    hour,
    goTo: (count) => clock.set(Date.parse(hour(count))),
    change: (onDuty, at, who = partner) => who.ok("POST /duty", { onDuty, at }),
    signOut: (who, at) => server.anonymous.ok("POST /auth/revoke", { token: who.token, at }),
    setStatus: (body) => staff.ok(`POST /staff/partners/${partner.id}/status`, body),
    async record() {
      const sessions = await staff.all(`/staff/partners/${partner.id}/duty-sessions`);
      return sessions.reverse().map(({ startAt, endAt }) => [startAt, endAt]);
    },
  };
}

test.each([2, 4])(
  "going on duty offline at hour %i starts nothing after a suspension",
  async (n) => {
    const { goTo, hour, change, setStatus, record } = await morning();
    goTo(1);
    await change(false);
    goTo(3);
    await setStatus({ status: "suspended", reason: "A complaint" });
    goTo(6);
    await setStatus({ status: "approved" });
    expect(await change(true, hour(n))).toMatchObject({ onDuty: false, dutyEndedBy: "suspension" });
    expect(await record()).toEqual([[hour(0), hour(1)]]);
    expect((await change(true)).onDuty).toBe(true);
  },
);

test("going on duty offline starts nothing after a reset code", async () => {
  const { server, staff, partner, goTo, hour, change, record } = await morning();
  goTo(1);
  await change(false);
  goTo(3);
  const { code } = await staff.ok(`POST /staff/partners/${partner.id}/reset-code`);
  const again = await server.signIn({ phone: partner.phone, intent: "reset", code });
  expect(await change(true, hour(2), again)).toMatchObject({ onDuty: false });
  expect(await record()).toEqual([[hour(0), hour(1)]]);
});

test.each([
  ["at once", []],
  ["after switching off", [false]],
])("a late sign-out ends its own duty then, and not one begun %s elsewhere", async (_, first) => {
  const { server, staff, partner, goTo, hour, change, signOut, record } = await morning();
  goTo(2);
  const second = await server.signIn(partner);
  for (const onDuty of [...first, true]) await change(onDuty, undefined, second);
  goTo(3);
  await server.ping(second, HOME);
  await signOut(partner, hour(1));
  expect(await second.ok("GET /me")).toMatchObject({ dutyStartAt: hour(2) });
  expect(await record()).toEqual([
    [hour(0), hour(1)],
    [hour(2), null],
  ]);
  expect(await staff.all(`/staff/partners/${partner.id}/pings`)).toHaveLength(2);
});

test("a duty begun offline is recorded up to a sign-out that got there first", async () => {
  const { server, partner, goTo, hour, change, signOut, record } = await morning();
  goTo(1);
  await change(false);
  goTo(3);
  await signOut(await server.signIn(partner));
  goTo(4);
  for (let tries = 0; tries < 2; tries++) {
    expect(await change(true, hour(2))).toMatchObject({ onDuty: false, dutyEndedBy: "sign_out" });
  }
  expect((await record()).slice(1)).toEqual([[hour(2), hour(3)]]);
});

test("duty goes off and on again after the server's clock is set back", async () => {
  const { clock, goTo, change } = await morning();
  goTo(0.5);
  const revs = [];
  for (const onDuty of [false, true, false]) {
    clock.advance(-HOUR_MS);
    const me = await change(onDuty, toInstant(clock.now()));
    expect(me.onDuty).toBe(onDuty);
    revs.push(me.dutyRev);
  }
  expect(revs).toEqual([2, 3, 4]);
});

test("staff see when any call last came from a partner", async () => {
  const { server, staff, partner, clock, goTo, hour } = await morning();
  const heard = async () => (await staff.ok(`GET /staff/partners/${partner.id}`)).lastHeardAt;
  goTo(1);
  expect(await heard()).toBe(hour(0));
  await partner.ok("GET /jobs");
  expect(await heard()).toBe(hour(1));
  clock.advance(MINUTE_MS);
  await server.ping(partner, HOME);
  expect(await heard()).toBe(toInstant(clock.now()));
});

test("a late copy of going on duty, from a phone whose clock is days ahead, begins no second duty", async () => {
  const { partner, change, hour, goTo } = await morning();
  const goOn = async (id) =>
    (await partner.ok("POST /duty", { id, onDuty: true, at: hour(49) })).onDuty;
  const id = randomUUID();
  await change(false, hour(0));
  goTo(1);
  expect(await goOn(id)).toBe(true);
  goTo(2);
  await change(false, hour(2));
  goTo(3);
  expect(await goOn(id)).toBe(false);
  expect(await goOn(randomUUID())).toBe(true);
});

test("with the clock set back to before the account was made, a duty that waited offline still ends", async () => {
  const { change, hour, goTo } = await morning();
  goTo(-2);
  await change(false, hour(-2));
  goTo(-1);
  await change(true, hour(-1.5));
  expect((await change(false, hour(-1.25))).onDuty).toBe(false);
});

test("with the clock set back to before a duty began, its pings and its hours are kept", async () => {
  const { server, partner, hour, goTo, change, record } = await morning();
  goTo(-1);
  const place = northOfHome(900);
  expect(await server.ping(partner, place)).toEqual({ kept: 1 });
  expect(await partner.ok("GET /me")).toMatchObject({ dutyStartAt: hour(-1), lastLat: place.lat });
  goTo(-0.5);
  await change(false);
  expect(await record()).toEqual([[hour(-1), hour(-0.5)]]);
});
