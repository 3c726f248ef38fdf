import { cp, readdir, rename } from "node:fs/promises";
import { join } from "node:path";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { expect, test } from "vitest";
import { createDisk } from "../app/outbox/testing/disk";
import { ourError } from "../app/outbox/testing/network";
import { scratchFolder } from "../server/testing/fixtures";
import { eventIdsOf, isPhotoCall } from "./calls";
import { startMorning } from "./morning";
import { jpegOf, SMALL_JPEG } from "./pictures";
import { PIN } from "./world";

test("a photo and a Complete sent five times each give one photo, one completion and one credit", async () => {
  const m = await startMorning();
  await m.begin(m.job);
  await m.allSent();
  await m.loseSignal();
  await m.wash(m.job);
  await m.complete(m.job);
  m.mendLink();
  const repeated = [];
  m.network.fateOf = (call) => {
    const ids = eventIdsOf(call).join();
    if (!ids || repeated.some((other) => eventIdsOf(other).join() === ids)) return undefined;
    repeated.push(call);
    return { lose: "reply" };
  };
  await m.allSent();
  for (const call of repeated) {
    for (let copy = 0; copy < 4; copy++) {
      expect((await m.world.serve(call, m.account.token)).status).toBeLessThan(300);
    }
  }
  const { events } = await m.server();
  expect(events.filter(({ event }) => JSON.parse(event).type === "complete")).toHaveLength(1);
  expect((await m.onServer(m.job)).photos).toHaveLength(4);
  expect(await m.credits()).toHaveLength(1);
});

test("a photo that meets four 500s shows Retry, survives a restart, and then completes the job", async () => {
  const m = await startMorning();
  m.onPhotos({ reply: ourError(m.timeline, 500) });
  await m.doJob(m.job);
  const tries = m.network.calls.filter(isPhotoCall).map(({ atMs }) => atMs);
  const gaps = tries.slice(1).map((ms, index) => Math.floor((ms - tries[index]) / SECOND_MS));
  expect(gaps).toEqual([2, 8, 30]);

  await m.phone.open();
  m.mendLink();
  await m.timeline.advance(5 * MINUTE_MS);
  const { waiting, stuck } = m.phone.view(m.job);
  expect(waiting[0]).toMatchObject({ state: "retry", event: { type: "photo" } });
  expect(stuck).toMatchObject({ permanent: false, error: { code: "server_error" } });
  expect(new Uint8Array(await m.phone.outbox.photoBytes(stuck.eventId))).toEqual(SMALL_JPEG);
  expect((await m.onServer(m.job)).status).toBe("arrived");

  await m.phone.outbox.retry(m.job.assignmentId);
  await m.allSent();
  expect(m.phone.view(m.job).job).toMatchObject({ status: "completed", pay: "credited" });
});

async function fourPhotosWaitingInAFile() {
  const root = scratchFolder();
  const folder = scratchFolder(root);
  const m = await startMorning(1, { disk: createDisk(join(folder, "work.db")) });
  await m.loseSignal();
  const cached = jpegOf(2000);
  await m.doJob(m.job, cached);
  return { m, root, folder, cached };
}

test("four photos taken offline all upload after the cache is emptied", async () => {
  const { m, folder, cached } = await fourPhotosWaitingInAFile();
  cached.fill(0);
  expect((await readdir(folder)).every((name) => name.startsWith("work.db"))).toBe(true);
  m.mendLink();
  await m.allSent();
  expect((await m.onServer(m.job)).photos).toHaveLength(4);
});

test("waiting photos still show and upload after an update moves the app's folder", async () => {
  const { m, root, folder } = await fourPhotosWaitingInAFile();
  m.phone.kill();
  // Copied while open, as a killed app leaves it: the log has not been folded in.
  await cp(folder, join(root, "moved"), { recursive: true });
  m.phone.diskOf(m.account).sqlite.close();
  await rename(folder, join(root, "gone"));
  m.phone.disks.set(m.account.id, createDisk(join(root, "moved", "work.db")));
  await m.phone.open();
  const { photos } = m.phone.view(m.job).job;
  const held = await Promise.all(photos.map(({ id }) => m.phone.outbox.photoBytes(id)));
  expect(held.map((bytes) => bytes.length)).toEqual([2000, 2000, 2000, 2000]);
  m.mendLink();
  await m.allSent();
  expect(await m.credits()).toHaveLength(1);
});

test("a job reopens at 1 of 2, with no signal, when the app is killed after one before photo", async () => {
  const m = await startMorning();
  await m.loseSignal();
  await m.arrive(m.job);
  const id = await m.shoot(m.job, "before");
  await m.phone.open();
  expect(m.phone.state().loaded).toBe(true);
  expect(m.phone.view(m.job).job).toMatchObject({ status: "arrived", photos: [{ id }] });
});

test("a disk that is full at the second photo keeps the count at 1 and Start blocked", async () => {
  const m = await startMorning();
  await m.arrive(m.job);
  await m.shoot(m.job, "before");
  const { sqlite } = m.phone.diskOf(m.account);
  sqlite.pragma(`max_page_count = ${sqlite.pragma("page_count", { simple: true }) + 3}`);
  await expect(m.shoot(m.job, "before", jpegOf(150_000))).rejects.toThrow("disk is full");
  expect(m.phone.view(m.job).job.photos).toHaveLength(1);
  expect(await m.record(m.job, { type: "start" })).toBe("needs_before_photos");

  sqlite.pragma("max_page_count = 100000");
  await m.shoot(m.job, "before", jpegOf(150_000));
  await m.take(m.job, { type: "start" });
});

test("of two jobs finished offline, the one that staff cancelled is kept and the other is paid", async () => {
  const m = await startMorning(2);
  const [a, b] = m.jobs;
  await m.loseSignal();
  await m.doJob(a);
  await m.doJob(b);
  expect(m.phone.view(b).job).toMatchObject({ status: "completed", pay: "none" });
  await m.world.asStaff("POST", `/staff/bookings/${a.id}/cancel`, { reason: "Customer away" });
  m.mendLink();
  await m.allSent();
  expect((await m.credits()).map(({ bookingId }) => bookingId)).toEqual([b.id]);
  const { job } = m.phone.view(a);
  expect(job).toMatchObject({ endedReason: "staff_cancelled", cancelReason: "Customer away" });
  expect(job.photos).toHaveLength(4);
  expect((await m.onServer(a)).photos).toHaveLength(4);
  const flags = await m.world.asStaff("GET", "/staff/flags");
  expect(flags.body.items).toMatchObject([{ assignmentId: a.assignmentId }]);
});

test("after three hours offline, 12 jobs start to go within 30 s untouched, with no retry used", async () => {
  const m = await startMorning(12);
  await m.loseSignal();
  m.network.hangs = true;
  for (const job of m.jobs) await m.doJob(job, SMALL_JPEG, HOUR_MS / 4);
  expect(m.phone.state().unsent).toMatchObject({ jobs: 12, photos: 48 });
  m.network.hasSignal = true;
  m.network.calls.length = 0;
  // Each event still has all three of its retries.
  const tries = (id) => m.network.calls.filter((call) => eventIdsOf(call)[0] === id).length;
  m.network.fateOf = (call) => {
    const [id] = eventIdsOf(call);
    return id && tries(id) <= 3 ? { reply: ourError(m.timeline, 500) } : undefined;
  };
  await m.timeline.until(() => m.network.calls.some((call) => eventIdsOf(call)[0]), 30 * SECOND_MS);
  await m.allSent();
  expect(await m.credits()).toHaveLength(12);
});

test("going off duty offline stops tracking, and a fix still on its way makes no ping", async () => {
  const m = await startMorning();
  await m.phone.outbox.setDuty(true);
  await m.loseSignal();
  await m.standStill(3 * MINUTE_MS);
  const lateFix = m.phone.fixAt(PIN);
  const toggleMs = m.timeline.now();
  await Promise.all([m.phone.outbox.setDuty(false), m.phone.outbox.offerFix(lateFix)]);
  expect(m.phone.state()).toMatchObject({ tracking: null, dutyStartAt: null });
  await m.standStill(2 * MINUTE_MS);
  m.mendLink();
  await m.standStill(5 * MINUTE_MS);
  const { pings, duties } = await m.server();
  expect(pings.map(({ at }) => Date.parse(at) < toggleMs)).toEqual([true, true, true]);
  expect(Date.parse(duties[0].endAt)).toBeCloseTo(toggleMs, -2);
});

test("30 minutes on duty without moving give 30 pings, and tracking resumes after a kill", async () => {
  const m = await startMorning();
  await m.phone.outbox.setDuty(true);
  await m.standStill(30 * MINUTE_MS - 5 * SECOND_MS, 5 * SECOND_MS);
  expect((await m.server()).pings).toHaveLength(30);
  m.phone.kill();
  await m.timeline.advance(10 * MINUTE_MS);
  await m.phone.open();
  expect(m.phone.state().tracking).toBe("duty");
  await m.standStill(2 * MINUTE_MS);
  expect((await m.server()).pings).toHaveLength(32);
});

test("an arrival with no position is warned of, and flagged arrival_far for no_fix", async () => {
  const m = await startMorning();
  const flag = { name: "arrival_far", reason: "no_fix" };
  expect(m.phone.outbox.flagsIfRecorded(m.job.assignmentId, { type: "arrive" })).toEqual([flag]);
  await m.take(m.job, { type: "arrive" });
  expect(m.phone.view(m.job).job.flags).toEqual(["arrival_far"]);
  await m.allSent();
  expect(await m.onServer(m.job)).toMatchObject({ status: "arrived", flagDetails: [flag] });
});

test("three finished jobs outlast a 401, and each is credited once after the next sign-in", async () => {
  const m = await startMorning(3);
  await m.loseSignal();
  for (const job of m.jobs) await m.doJob(job);
  await m.world.db.deleteFrom("tokens").where("partnerId", "=", m.account.id).execute();
  m.mendLink();
  await m.timeline.advance(5 * MINUTE_MS);
  expect(m.phone.shutOuts[0]).toEqual({ status: 401, code: "unauthorized" });
  expect(m.phone.state().unsent.jobs).toBe(3);
  await m.phone.open(await m.world.signInAgain(m.account));
  await m.allSent();
  const credited = (await m.credits()).map(({ bookingId }) => bookingId);
  expect(credited.sort()).toEqual(m.jobs.map(({ id }) => id).sort());
});

test("a second account on the phone sees and sends nothing of the first, whose work goes later", async () => {
  const m = await startMorning();
  await m.loseSignal();
  await m.phone.outbox.setDuty(true);
  await m.doJob(m.job);
  await m.phone.outbox.close();
  m.mendLink();
  await m.phone.open(await m.world.addPartner());
  await m.standStill(5 * MINUTE_MS);
  expect(m.phone.state()).toMatchObject({ jobs: [], unsent: { jobs: 0 }, tracking: null });
  expect(await m.server()).toMatchObject({ events: [], duties: [], pings: [] });
  await m.phone.open(m.account);
  await m.allSent();
  expect(await m.credits()).toMatchObject([{ partnerId: m.account.id }]);
});

test("three taps in a burst record one step, at every step", async () => {
  const m = await startMorning();
  await m.loseSignal();
  async function burst(step) {
    const before = m.phone.state().unsent.steps;
    await Promise.all([m.record(m.job, step), m.record(m.job, step)]);
    await m.timeline.advance(300);
    await m.record(m.job, step);
    expect(m.phone.state().unsent.steps, step.type).toBe(before + 1);
  }
  await burst({ type: "arrive" });
  await m.shoot(m.job, "before");
  await m.shoot(m.job, "before");
  await burst({ type: "start" });
  await burst({ type: "tick", item: m.job.checklist[0], done: true });
  await burst({ type: "note", text: "Mats are drying" });
  await burst({ type: "report", reason: "No water" });
  await m.wash(m.job);
  await burst({ type: "remove_photo", photoId: await m.shoot(m.job, "after") });
  await burst({ type: "complete" });
});

test("staff see the photos, ticks, notes and times of a completed job with no flag", async () => {
  const m = await startMorning();
  await m.loseSignal();
  const fromMs = m.timeline.now();
  await m.doJob(m.job);
  await m.take(m.job, { type: "note", text: "Mats are drying" });
  await m.timeline.advance(HOUR_MS);
  m.mendLink();
  await m.allSent();
  const { body } = await m.world.asStaff("GET", `/staff/bookings/${m.job.id}`);
  const [work] = body.assignments;
  expect(work).toMatchObject({ flagDetails: [], ticked: m.job.checklist });
  expect(work.statusUpdates).toMatchObject([{ text: "Mats are drying" }]);
  expect(work.photos.map(({ phase }) => phase)).toEqual(["before", "before", "after", "after"]);
  expect(Date.parse(work.startedAt)).toBeCloseTo(fromMs, -2);
  expect(Date.parse(work.completedAt)).toBeCloseTo(fromMs + 11 * MINUTE_MS, -2);
});
