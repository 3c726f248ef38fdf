import { MINUTE_MS } from "core/time";
import { expect, test } from "vitest";
import { isPhotoCall } from "./calls";
import { startMorning } from "./morning";
import { jpegOf } from "./pictures";

// The link and the time are simulated, so these figures are the same on every machine.
const PHOTO = jpegOf(150_000);

async function workOffline(jobCount, link) {
  const m = await startMorning(jobCount);
  await m.phone.outbox.setDuty(true);
  await m.loseSignal();
  for (const job of m.jobs) {
    await m.begin(job, PHOTO);
    await m.standStill(11 * MINUTE_MS);
    await m.wash(job, PHOTO, 0);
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

test("a 12-job morning at 400 kbit/s and 400 ms takes under 1.2 times its photos' bytes", async () => {
  const m = await workOffline(12, { kbitPerS: 400, roundTripMs: 400 });
  const leastMs = (48 * PHOTO.length * 8) / 400;
  expect((await m.allSent()) / leastMs).toBeLessThan(1.2);
  expect(await m.credits()).toHaveLength(12);
  expect((await m.server()).pings).toHaveLength(12 * 11);
});
