import { withChanges } from "core/duty";
import { HOUR_MS, MINUTE_MS, SECOND_MS, toInstant } from "core/time";
import { describe, expect, test } from "vitest";
import { ourError } from "../app/outbox/testing/network";
import { isStepsCall } from "./calls";
import { startMorning } from "./morning";
import { NOT_A_PHOTO } from "./pictures";
import { PIN } from "./world";

const pingsOf = async (m) => (await m.server()).pings;

async function askMe(m) {
  const { body } = await m.timeline.finish(m.phone.link.call({ method: "GET", path: "/me" }));
  return () => m.phone.outbox.absorbPartner(body);
}

describe("pings", () => {
  test("none is stored off duty with no active job", async () => {
    const m = await startMorning();
    await m.standStill(5 * MINUTE_MS);
    expect([await pingsOf(m), m.phone.state().lastPingAt]).toEqual([[], null]);
  });

  test("a fix that comes a little early each minute is never missed", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    await m.standStill(10 * 59_800, 59_800);
    expect(await pingsOf(m)).toHaveLength(10);
    expect(m.phone.state().lastSentPingAt).toBe(m.phone.state().lastPingAt);
  });

  test("a stale fix makes none, and does not delay the first", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    const stale = { ...m.phone.fixAt({ lat: 1, lng: 1 }), at: toInstant(m.phone.now() - HOUR_MS) };
    await m.phone.outbox.offerFix(stale);
    await m.standStill(SECOND_MS, SECOND_MS);
    expect(await pingsOf(m)).toMatchObject([PIN]);
  });

  test("they go on through an outage and a 500 while timers are stopped", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    m.phone.timersStopped = true;
    await m.loseSignal();
    await m.standStill(3 * MINUTE_MS);
    m.mendLink();
    m.network.fateOf = ({ path }) => path === "/pings" && { reply: ourError(m.timeline, 500) };
    await m.standStill(3 * MINUTE_MS);
    m.mendLink();
    await m.standStill(MINUTE_MS);
    expect(await pingsOf(m)).toHaveLength(7);
  });

  test("an off-duty job's pings go after its arrival, and stop at Complete", async () => {
    const m = await startMorning();
    await m.loseSignal();
    await m.begin(m.job);
    expect(m.phone.state().tracking).toBe("job");
    await m.standStill(11 * MINUTE_MS);
    await m.wash(m.job, undefined, 0);
    await m.complete(m.job);
    await m.standStill(5 * MINUTE_MS);
    m.mendLink();
    m.network.fateOf = (call) => isStepsCall(call) && { lateMs: 10 * SECOND_MS };
    await m.allSent();
    expect((await pingsOf(m)).map(({ bookingId }) => bookingId)).toEqual(Array(11).fill(m.job.id));
  });

  test("a job that is stuck at a photo still sends its pings", async () => {
    const m = await startMorning();
    await m.begin(m.job, NOT_A_PHOTO);
    await m.standStill(3 * MINUTE_MS);
    expect(await pingsOf(m)).toHaveLength(3);
  });

  test("a job that is stuck at its arrival holds up no pings", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    m.network.fateOf = (call) => isStepsCall(call) && { reply: ourError(m.timeline, 500) };
    await m.arrive(m.job);
    await m.standStill(3 * MINUTE_MS);
    expect(await pingsOf(m)).toHaveLength(3);
  });
});

describe("duty", () => {
  test("going off duty during a job leaves that job's tracking on", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    await m.arrive(m.job);
    await m.phone.outbox.setDuty(false);
    expect(m.phone.state()).toMatchObject({ dutyStartAt: null, tracking: "job" });
  });

  test("it ends by itself after 12 hours, and the partner is told until they dismiss it", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    await m.loseSignal();
    const tookMs = await m.timeline.until(() => !m.phone.state().tracking, 13 * HOUR_MS);
    expect(Math.round(tookMs / MINUTE_MS)).toBe(12 * 60);
    m.mendLink();
    await m.timeline.advance(MINUTE_MS);
    const absorbMe = await askMe(m);
    await absorbMe();
    await m.phone.open();
    expect(m.phone.state()).toMatchObject({ dutyStartAt: null, timedOut: "duty" });
    await m.phone.outbox.dismissTimedOut();
    await m.phone.open();
    expect(m.phone.state().timedOut).toBeNull();
  });

  test("an unfinished job's tracking ends 12 hours after arrival, with timers stopped", async () => {
    const m = await startMorning();
    await m.arrive(m.job);
    m.phone.timersStopped = true;
    await m.standStill(13 * HOUR_MS, HOUR_MS);
    expect(m.phone.state()).toMatchObject({ tracking: null, timedOut: "job" });
    expect(await pingsOf(m)).toHaveLength(12);
  });

  test("news of duty that was overtaken by a toggle is ignored", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    await m.timeline.finish(m.phone.outbox.drain());
    const absorbMe = await askMe(m);
    await m.phone.outbox.setDuty(false);
    await m.timeline.finish(m.phone.outbox.drain());
    await absorbMe();
    expect(m.phone.state().tracking).toBeNull();
    expect((await m.server()).duties).toMatchObject([{ endAt: expect.any(String) }]);
  });

  test("the phone follows a duty that was ended elsewhere", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    await m.timeline.advance(MINUTE_MS);
    const body = { onDuty: false };
    await m.world.serve({ method: "POST", path: "/duty", body }, m.account.token);
    const absorbMe = await askMe(m);
    await absorbMe();
    expect(m.phone.state()).toMatchObject({ tracking: null, dutyEndedBy: "partner" });
    await m.phone.outbox.dismissTimedOut();
    await absorbMe();
    expect(m.phone.state()).toMatchObject({ timedOut: null, dutyEndedBy: null });
  });

  test.each([
    ["hears of it", true, null],
    ["never hears of it", false, "suspension"],
  ])("a duty begun offline stays ended by a suspension if the phone %s", async (_, hears, why) => {
    const m = await startMorning();
    const setStatus = (body) =>
      m.world.asStaff("POST", `/staff/partners/${m.account.id}/status`, body);
    await m.loseSignal();
    await m.phone.outbox.setDuty(true);
    await m.standStill(2 * MINUTE_MS);
    await setStatus({ status: "suspended", reason: "A complaint" });
    if (hears) m.mendLink();
    await m.standStill(3 * HOUR_MS, HOUR_MS);
    await setStatus({ status: "approved" });
    m.mendLink();
    await m.standStill(3 * MINUTE_MS);
    expect(m.phone.state()).toMatchObject({ tracking: null, dutyEndedBy: why, unsentOther: false });
    expect(await m.server()).toMatchObject({ duties: [], pings: [] });
  });

  test("the phone keeps the duty record, with a change made offline on top", async () => {
    const m = await startMorning();
    const record = () => {
      const { kept, dutyChanges } = m.phone.state();
      return withChanges(kept.dutyRecord.value.items, dutyChanges, m.phone.outbox.now());
    };
    m.network.fateOf = ({ path }) => path === "/duty-sessions" && { lose: "reply" };
    await m.phone.outbox.setDuty(true);
    await m.timeline.advance(76 * MINUTE_MS);
    await m.loseSignal();
    await m.phone.outbox.setDuty(false);
    const ended = [{ endAt: toInstant(m.phone.outbox.now()) }];
    await m.phone.open();
    await m.timeline.advance(HOUR_MS);
    expect(record()).toMatchObject(ended);
    m.mendLink();
    await m.timeline.advance(MINUTE_MS);
    expect([record(), m.phone.state().dutyChanges]).toMatchObject([ended, []]);
  });

  test("going off duty holds on a full disk, and after a restart", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    await m.loseSignal();
    m.phone.diskOf(m.account).isFull = true;
    await m.phone.outbox.setDuty(false);
    await m.phone.open();
    expect(m.phone.state().tracking).toBeNull();
  });

  test("going off duty holds when a wrong clock had already timed the duty out", async () => {
    const m = await startMorning();
    await m.phone.outbox.setDuty(true);
    await m.loseSignal();
    m.phone.skewMs += 48 * HOUR_MS;
    await m.phone.outbox.setDuty(false);
    m.mendLink();
    await m.timeline.advance(MINUTE_MS);
    expect((await m.server()).duties).toMatchObject([{ endAt: expect.any(String) }]);
  });
});
