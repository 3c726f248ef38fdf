import { MINUTE_MS } from "core/time";
import { expect, test } from "vitest";
import { startMorning } from "./morning";
import { PIN } from "./world";

/** An offline phone. The next statement that begins with `start` runs, but never says so. */
async function withLostAnswer(start, before) {
  const m = await startMorning();
  await m.loseSignal();
  await before(m);
  const disk = m.phone.diskOf(m.account);
  let left = 1;
  disk.losesAnswerTo = (sql) => sql.startsWith(start) && left-- > 0;
  return { ...m, disk };
}

test.each(["BEGIN", "INSERT INTO photos", "COMMIT"])(
  "a photo whose %s misses its deadline is refused, and its retake is the only one",
  async (start) => {
    const m = await withLostAnswer(start, (m) => m.arrive(m.job));
    await expect(m.shoot(m.job, "before")).rejects.toThrow("No answer");
    const id = await m.shoot(m.job, "before");
    await m.phone.open();
    expect(m.phone.view(m.job).job.photos).toMatchObject([{ id }]);
    expect(m.disk.photoIds()).toEqual([id]);
  },
);

test("after a ping's write misses its deadline, a job is still stored and paid", async () => {
  const m = await withLostAnswer("COMMIT", (m) => m.phone.outbox.setDuty(true));
  await m.phone.outbox.offerFix(m.phone.fixAt(PIN));
  await m.doJob(m.job);
  await m.phone.open();
  m.mendLink();
  await m.timeline.advance(MINUTE_MS);
  expect([(await m.credits()).length, (await m.server()).pings.length]).toEqual([1, 1]);
});
