import { DAY_MS, HOUR_MS, MINUTE_MS } from "core/time";
import { expect, test } from "vitest";
import { startMorning } from "./morning";
import { PIN } from "./world";

async function backedUp(jobCount) {
  const m = await startMorning(jobCount);
  const backup = await m.world.backUp();
  const settle = () => m.timeline.advance(2 * MINUTE_MS);
  return { ...m, settle, restore: () => m.allSent().then(() => m.world.restore(backup)) };
}

async function assignNew(m, booking) {
  const path = `/staff/bookings/${booking.id}/reassign`;
  await m.world.asStaff("POST", path, { partnerId: m.account.id });
  await m.timeline.finish(m.phone.outbox.refresh());
  return m.phone.state().jobs.find(({ job }) => job.id === booking.id).job;
}

test("a job finished after the backup is put back and paid once, three days later too", async () => {
  const m = await backedUp(1);
  await m.doJob(m.job);
  await m.allSent();
  m.phone.kill();
  await m.timeline.advance(3 * DAY_MS);
  await m.phone.open();
  await m.settle();
  await m.restore();
  expect(await m.credits()).toEqual([]);
  await m.settle();
  expect((await m.onServer(m.job)).photos).toHaveLength(4);
  expect(await m.credits()).toHaveLength(1);
});

test("a job begun before the restore is paid, though its next step is the phone's first call", async () => {
  const m = await backedUp(1);
  await m.phone.open(m.account, { polls: false });
  await m.begin(m.job);
  await m.restore();
  await m.wash(m.job);
  await m.complete(m.job);
  await m.allSent();
  expect(new Set(Object.values((await m.onServer(m.job)).outcomes))).toEqual(new Set(["applied"]));
  expect(await m.credits()).toHaveLength(1);
});

test("a job accepted after the backup is the partner's again, with no tap", async () => {
  const m = await startMorning(0);
  const booking = await m.world.book();
  const backup = await m.world.backUp();
  const job = await assignNew(m, booking);
  await m.world.restore(backup);
  await m.timeline.advance(2 * MINUTE_MS);
  expect((await m.server()).bookings).toMatchObject([{ assignmentId: job.assignmentId }]);
});

test("work on a booking that was lost too goes to staff, with its plate, pay and photos", async () => {
  const m = await backedUp(0);
  const job = await assignNew(m, await m.world.book());
  await m.doJob(job);
  await m.restore();
  await m.settle();
  const { items } = (await m.world.asStaff("GET", "/staff/flags")).body;
  const { plate, date, payoutAmountPaise } = job;
  expect(items).toMatchObject([{ plate, date, payoutAmountPaise, photos: { length: 4 } }]);
  expect(await m.credits()).toEqual([]);
});

test("a cancellation after the restore shows, although the phone had a higher rev", async () => {
  const m = await backedUp(1);
  await m.begin(m.job);
  await m.restore();
  await m.world.asStaff("POST", `/staff/bookings/${m.job.id}/cancel`, { reason: "Rain" });
  await m.settle();
  expect(m.phone.view(m.job).job.endedReason).toBe("staff_cancelled");
});

test("a duty begun after the backup goes on", async () => {
  const m = await backedUp(0);
  await m.phone.outbox.setDuty(true);
  await m.settle();
  await m.restore();
  await m.settle();
  expect((await m.server()).duties).toMatchObject([{ endAt: null }]);
  expect(m.phone.state().tracking).toBe("duty");
});

test("after the server's clock is set back, a cancellation arrives and duty ends", async () => {
  const m = await startMorning();
  await m.phone.outbox.setDuty(true);
  await m.phone.outbox.offerFix(m.phone.fixAt(PIN));
  await m.timeline.advance(MINUTE_MS);
  m.world.skewMs = -HOUR_MS;
  await m.world.asStaff("POST", `/staff/bookings/${m.job.id}/cancel`, { reason: "Rain" });
  await m.timeline.advance(2 * MINUTE_MS);
  await m.phone.outbox.setDuty(false);
  await m.timeline.advance(MINUTE_MS);
  expect(m.phone.view(m.job).job.endedReason).toBe("staff_cancelled");
  expect((await m.server()).duties).toMatchObject([{ endAt: expect.any(String) }]);
  expect(m.phone.state().tracking).toBeNull();
});

test("going on duty as the phone's first call after a restore never shows as off", async () => {
  const m = await backedUp(1);
  await m.phone.open(m.account, { polls: false });
  await m.timeline.finish(m.phone.outbox.setDuty(false));
  await m.settle();
  await m.restore();
  await m.timeline.finish(m.phone.outbox.setDuty(true));
  const shown = [];
  m.phone.outbox.subscribe(() => shown.push(m.phone.state().dutyStartAt !== null));
  await m.settle();
  expect(new Set(shown)).toEqual(new Set([true]));
});

test("a duty that a suspension ended after the backup does not come back with it", async () => {
  const m = await backedUp(1);
  const path = `/staff/partners/${m.account.id}/status`;
  await m.world.asStaff("POST", path, { status: "suspended", reason: "Under review" });
  await m.world.asStaff("POST", path, { status: "approved" });
  await m.settle();
  expect(m.phone.state().dutyStartAt).toBeNull();
  await m.restore();
  await m.settle();
  expect(m.phone.state().dutyStartAt).toBeNull();
});
