import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { expect, test } from "vitest";
import { startMorning } from "./morning";
import { SMALL_JPEG } from "./pictures";
import { PIN } from "./world";

async function sendAll(m) {
  m.mendLink();
  await m.allSent();
  return m.onServer(m.job);
}

test.each([3 * HOUR_MS, -400 * DAY_MS])(
  "a clock that is steadily %i ms wrong harms nobody, even after a cold start offline",
  async (skewMs) => {
    const m = await startMorning();
    m.phone.skewMs = skewMs;
    await m.timeline.finish(m.phone.outbox.refresh());
    await m.loseSignal();
    await m.phone.open();
    const fromMs = m.timeline.now();
    expect(m.phone.outbox.now()).toBeCloseTo(fromMs, -2);
    await m.doJob(m.job);
    await m.timeline.advance(HOUR_MS);
    const job = await sendAll(m);
    expect(job).toMatchObject({ flagDetails: [], credited: 1 });
    expect(Date.parse(job.arrivedAt)).toBeCloseTo(fromMs, -2);
  },
);

test.each([
  [599, [{ name: "too_fast", reason: "short", durationS: 599 }]],
  [600, []],
])("the phone and the server agree on a job of %i s", async (seconds, flags) => {
  const m = await startMorning();
  await m.loseSignal();
  await m.begin(m.job);
  await m.wash(m.job, SMALL_JPEG, seconds * SECOND_MS);
  const step = { type: "complete", fix: m.phone.fixAt(PIN) };
  expect(m.phone.outbox.flagsIfRecorded(m.job.assignmentId, step)).toEqual(flags);
  await m.take(m.job, step);
  expect((await sendAll(m)).flagDetails).toEqual(flags);
});

test("winding the clock forward during a short job holds its pay", async () => {
  const m = await startMorning();
  await m.loseSignal();
  await m.begin(m.job);
  m.phone.skewMs += 20 * MINUTE_MS;
  await m.wash(m.job, SMALL_JPEG, 2 * MINUTE_MS);
  await m.complete(m.job);
  await m.timeline.advance(HOUR_MS);
  const flagDetails = [{ name: "too_fast", reason: "clock_changed" }];
  expect(await sendAll(m)).toMatchObject({ flagDetails, credited: 0 });
});

test("a clock set back stamps nothing before the last reply, and a fix keeps its true age", async () => {
  const m = await startMorning(2);
  await m.loseSignal();
  m.phone.skewMs -= DAY_MS;
  const fix = m.phone.fixAt(PIN);
  await m.take(m.jobs[0], { type: "arrive", fix });
  await m.timeline.advance(121 * SECOND_MS);
  await m.take(m.jobs[1], { type: "arrive", fix });
  const [{ event }] = m.phone.view(m.job).waiting;
  expect(Date.parse(event.at)).toBe(m.phone.link.lastReply().phoneMs);
  expect((await sendAll(m)).flagDetails).toEqual([]);
  expect((await m.onServer(m.jobs[1])).awaitingGps).toMatchObject([{ name: "arrival_far" }]);
});

test("a fix older than 120 s is left off a photo", async () => {
  const m = await startMorning();
  await m.loseSignal();
  await m.arrive(m.job);
  const step = { type: "photo", phase: "before", fix: m.phone.fixAt(PIN) };
  for (const waitMs of [120 * SECOND_MS, 1]) {
    await m.timeline.advance(waitMs);
    await m.phone.outbox.recordPhoto(m.job.assignmentId, step, SMALL_JPEG);
  }
  const photos = m.phone.view(m.job).waiting.slice(1);
  expect(photos.map(({ event }) => event.fix)).toEqual([step.fix, undefined]);
});
