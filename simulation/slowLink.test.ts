import { MINUTE_MS } from "core/time";
import { expect, test } from "vitest";
import { isPhotoCall } from "./calls";
import { startMorning } from "./morning";
import { jpegOf } from "./pictures";

// The link and the time are simulated, so these figures are the same on every machine.
const PHOTO = jpegOf(150_000);

async function workOffline(jobCount, link, photo = PHOTO) {
  const m = await startMorning(jobCount);
  await m.phone.outbox.setDuty(true);
  await m.loseSignal();
  for (const job of m.jobs) {
    await m.begin(job, photo);
    await m.standStill(11 * MINUTE_MS);
    await m.wash(job, photo, 0);
    await m.complete(job);
  }
  Object.assign(m.network, { hasSignal: true, calls: [], ...link });
  await m.timeline.until(m.phone.link.isOnline);
  return m;
}

test("a four-photo job arrives over 50 kbit/s with no Retry and no photo sent twice", async () => {
  const m = await workOffline(1, { kbitPerS: 50, roundTripMs: 1500 });
  await m.allSent();
  expect(m.network.calls.filter(isPhotoCall)).toHaveLength(4);
  expect(await m.credits()).toHaveLength(1);
});

test.for([78_000, 150_000])(
  "a 12-job morning of %i-byte photos at 400 kbit/s and 400 ms takes under 1.2 times their bytes",
  async (bytes) => {
    const m = await workOffline(12, { kbitPerS: 400, roundTripMs: 400 }, jpegOf(bytes));
    const leastMs = (48 * bytes * 8) / 400;
    expect((await m.allSent()) / leastMs).toBeLessThan(1.2);
    expect(await m.credits()).toHaveLength(12);
    expect((await m.server()).pings).toHaveLength(12 * 11);
  },
);

test("photos go in pairs on a quick link, and singly with no Retry once it slows", async () => {
  const m = await workOffline(4, { kbitPerS: 400, roundTripMs: 400 });
  const photosSending = () =>
    m.jobs
      .flatMap((job) => m.phone.view(job).waiting)
      .filter(({ event, state }) => event.type === "photo" && state === "sending").length;
  await m.timeline.until(() => photosSending() === 2);
  m.network.kbitPerS = 40;
  await m.timeline.advance(2 * MINUTE_MS);
  expect(photosSending()).toBe(1);
  await m.allSent();
  expect(await m.credits()).toHaveLength(4);
});
