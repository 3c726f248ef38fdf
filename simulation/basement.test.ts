import { shifted } from "core/geo";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { expect, test } from "vitest";
import { startMorning } from "./morning";
import { PIN } from "./world";

/** On duty, seen at the gate, and now down the ramp with no GPS and no signal. */
async function underground(cars) {
  const m = await startMorning(cars);
  await m.phone.outbox.setDuty(true);
  const see = (metres = 0, more = {}) =>
    m.phone.outbox.offerFix({ ...m.phone.fixAt(shifted(PIN, metres, 0)), ...more });
  await see();
  await m.loseSignal();
  await m.timeline.advance(3 * MINUTE_MS);

  async function clean(job, { fix, takesMs } = {}) {
    await m.take(job, { type: "arrive", fix });
    await m.shoot(job, "before");
    await m.shoot(job, "before");
    await m.take(job, { type: "start" });
    await m.wash(job, undefined, takesMs);
    await m.take(job, { type: "complete" });
  }

  /** Sends all, and gives each job's pay with the reasons for its flags. */
  async function results() {
    m.mendLink();
    await m.timeline.advance(SECOND_MS);
    await m.allSent();
    const summary = ({ pay, flagDetails }) => [pay, ...flagDetails.map(({ reason }) => reason)];
    return m.jobs.map((job) => summary(m.phone.view(job).job).join(" "));
  }
  return { ...m, see, clean, results };
}

test("a round is confirmed at the gate, over a restart and with the screen off", async () => {
  const m = await underground(3);
  const { outbox } = m.phone;
  expect(outbox.lastFixFor(m.job.assignmentId)).toMatchObject(PIN);
  expect(outbox.flagsIfRecorded(m.job.assignmentId, { type: "arrive" })).toEqual([]);
  await m.clean(m.jobs[0]);
  await m.phone.open();
  for (const job of m.jobs.slice(1)) await m.clean(job);
  expect(m.phone.state()).toMatchObject({ awaitingGps: 3, confirmed: null });
  m.phone.timersStopped = true;
  await m.see(20);
  await m.phone.open();
  const confirmed = { cars: 3, paise: 3 * m.job.payoutAmountPaise };
  expect(m.phone.state()).toMatchObject({ awaitingGps: 0, confirmed });
  await m.phone.outbox.dismissConfirmed();
  expect(m.phone.state().confirmed).toBeNull();

  m.phone.timersStopped = false;
  await m.phone.outbox.setDuty(false);
  m.phone.kill();
  await m.timeline.advance(8 * HOUR_MS);
  await m.phone.open();
  expect(await m.results()).toEqual(["credited", "credited", "credited"]);
  expect(await m.credits()).toHaveLength(3);
});

test("with a signal but no GPS, the server waits for the gate", async () => {
  const m = await underground(1);
  await m.clean(m.job);
  expect(await m.results()).toEqual(["awaiting_gps"]);
  await m.see();
  expect(await m.results()).toEqual(["credited"]);
});

test("the gate confirms a car although the server's clock was set back meanwhile", async () => {
  const m = await underground(1);
  await m.clean(m.job);
  expect(await m.results()).toEqual(["awaiting_gps"]);
  m.world.skewMs = -HOUR_MS;
  await m.timeline.advance(2 * MINUTE_MS);
  await m.see();
  expect(await m.results()).toEqual(["credited"]);
});

test("one wrong Wi-Fi fix between two cars, and any poor one, flags nothing", async () => {
  const m = await underground(2);
  await m.clean(m.jobs[0]);
  const wrong = m.phone.fixAt(shifted(PIN, 340, 0));
  await m.phone.outbox.offerFix(wrong);
  await m.see(350);
  await m.see(2000, { accuracyM: 101 });
  await m.phone.open();
  await m.timeline.advance(30 * SECOND_MS);
  await m.clean(m.jobs[1], { fix: wrong });
  await m.see();
  expect(await m.results()).toEqual(["credited", "credited"]);
});

test("a later car's own fix confirms the earlier cars", async () => {
  const m = await underground(2);
  await m.clean(m.jobs[0]);
  await m.arrive(m.jobs[1]);
  expect((await m.results())[0]).toBe("credited");
});

test.each([
  ["surfacing 500 m away", "far", (m) => m.see(500).then(() => m.see(560))],
  ["a mocked fix", "mock_location", (m) => m.see(0, { mocked: true })],
  ["location switched off", "no_fix", (m) => m.phone.outbox.locationLost()],
  ["going off duty", "no_fix", (m) => m.phone.outbox.setDuty(false)],
  ["five hours with no fix", "no_fix", (m) => m.timeline.advance(5 * HOUR_MS)],
])("%s holds the pay, whatever is seen afterwards", async (_, reason, happen) => {
  const m = await underground(1);
  await m.clean(m.job);
  await happen(m);
  await m.timeline.advance(SECOND_MS);
  expect(m.phone.state().awaitingGps).toBe(0);
  await m.phone.outbox.setDuty(true);
  await m.see();
  expect(await m.results()).toEqual([`under_review ${reason} ${reason}`]);
  expect(m.phone.state().confirmed).toBeNull();
});

test("the gate is forgotten when tracking stops, even if the app is killed just then", async () => {
  const m = await underground(1);
  let writes = 0;
  m.phone.diskOf(m.account).onStatement = () => void (++writes === 2 && m.phone.kill());
  void m.phone.outbox.setDuty(false);
  await m.timeline.advance(SECOND_MS);
  await m.phone.open();
  await m.phone.outbox.setDuty(true);
  const flags = m.phone.outbox.flagsIfRecorded(m.job.assignmentId, { type: "arrive" });
  expect(flags).toMatchObject([{ reason: "no_fix" }]);
});

test("off duty, a Complete that would end tracking is warned of", async () => {
  const m = await startMorning();
  await m.begin(m.job);
  await m.wash(m.job);
  const flags = m.phone.outbox.flagsIfRecorded(m.job.assignmentId, { type: "complete" });
  expect(flags).toMatchObject([{ name: "completion_far", reason: "no_fix" }]);
});

test("a 9-minute car is flagged, and is not among those confirmed", async () => {
  const m = await underground(2);
  await m.clean(m.jobs[0], { takesMs: 9 * MINUTE_MS });
  await m.clean(m.jobs[1]);
  await m.see();
  expect(await m.results()).toEqual(["under_review short", "credited"]);
  expect(m.phone.state().confirmed.cars).toBe(1);
});

test("the partner's other phone leaves the wait alone, and a day of silence ends it", async () => {
  const m = await underground(1);
  await m.clean(m.job);
  await m.results();
  m.phone.kill();
  const other = m.world.addPhone();
  await other.open(m.account);
  await m.timeline.advance(MINUTE_MS);
  expect(other.view(m.job).job.pay).toBe("awaiting_gps");
  other.kill();
  await m.timeline.advance(DAY_MS);
  await m.world.runPeriodicWork();
  const { flagDetails } = await m.onServer(m.job);
  expect(flagDetails).toMatchObject([{ reason: "no_fix" }, { reason: "no_fix" }]);
});
