import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { LIMITS } from "core/limits";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { describe, expect, test } from "vitest";
import { createDisk } from "../app/outbox/testing/disk";
import { ourError } from "../app/outbox/testing/network";
import { scratchFolder } from "../server/testing/fixtures";
import { startMorning } from "./morning";
import { jpegOf } from "./pictures";

async function returnAfter(m, ms) {
  m.phone.kill();
  await m.timeline.advance(ms);
  await m.phone.open();
  await m.timeline.advance(MINUTE_MS / 2);
}

describe("reading jobs", () => {
  test("every page of a long list is read", async () => {
    const m = await startMorning(LIMITS.pageItems + 3);
    expect(m.jobs).toHaveLength(LIMITS.pageItems + 3);
  });

  test("a job that staff cancel shows so within a minute, untouched", async () => {
    const m = await startMorning();
    await m.world.asStaff("POST", `/staff/bookings/${m.job.id}/cancel`, { reason: "Rain" });
    await m.timeline.until(() => m.phone.view(m.job).job.endedReason, MINUTE_MS + SECOND_MS);
  });

  test("a failed refresh is reported, but not one that failed for want of a signal", async () => {
    const m = await startMorning();
    m.network.fateOf = () => ({ reply: ourError(m.timeline, 500) });
    expect(await m.timeline.finish(m.phone.outbox.refresh())).toBe(false);
    expect(m.phone.state().refreshFailed).toBe(true);
    await m.loseSignal();
    expect(await m.timeline.finish(m.phone.outbox.refresh())).toBe(false);
    expect(m.phone.state()).toMatchObject({ refreshFailed: false, jobs: [{ job: m.job }] });
  });

  test("an older snapshot changes nothing", async () => {
    const m = await startMorning();
    await m.arrive(m.job);
    await m.allSent();
    const state = m.phone.state();
    await m.phone.outbox.absorb(m.job);
    expect(m.phone.state()).toBe(state);
  });

  test("a tap leaves other jobs as they were, and a cold start reads no photo", async () => {
    const m = await startMorning(2);
    await m.loseSignal();
    await m.doJob(m.jobs[0]);
    const statements = [];
    m.phone.diskOf(m.account).onStatement = (sql) => statements.push(sql);
    await m.phone.open();
    await m.timeline.advance(SECOND_MS);
    const other = m.phone.view(m.jobs[0]);
    await m.arrive(m.jobs[1]);
    expect(m.phone.view(m.jobs[0])).toBe(other);
    expect(statements.filter((sql) => sql.includes("photos"))).toEqual([]);
  });

  test("a step is one statement, also after news from the server", async () => {
    const m = await startMorning();
    m.phone.link.probe();
    await m.timeline.advance(SECOND_MS);
    const statements = [];
    m.phone.diskOf(m.account).onStatement = (sql) => statements.push(sql);
    await m.arrive(m.job);
    expect(statements).toEqual([expect.stringContaining("INSERT INTO events")]);
  });

  test("a tap behind 600 waiting events neither writes nor replays them again", async () => {
    const m = await startMorning();
    await m.loseSignal();
    for (let n = 0; n < 600; n++) await m.take(m.job, { type: "note", text: `Note ${n}` });
    const [firstNote] = m.phone.view(m.job).job.statusUpdates;
    const { sqlite } = m.phone.diskOf(m.account);
    const rowsWritten = () => sqlite.prepare("SELECT total_changes()").pluck().get();
    const before = rowsWritten();
    await m.take(m.job, { type: "arrive" });
    expect(rowsWritten() - before).toBe(1);
    expect(m.phone.view(m.job).job.statusUpdates[0]).toBe(firstNote);
  });

  test("each waiting event says whether it is on its way", async () => {
    const m = await startMorning();
    await m.begin(m.job);
    const states = m.phone.view(m.job).waiting.map(({ state }) => state);
    expect(states).toEqual(["sending", "waiting", "waiting", "waiting"]);
    expect(m.phone.state().unsent).toEqual({ jobs: 1, photos: 2, steps: 2 });
  });
});

describe("what leaves the phone", () => {
  test("the customer's details go at once, the photos after three days and the job after a week", async () => {
    const folder = scratchFolder();
    const m = await startMorning(1, { disk: createDisk(join(folder, "work.db")) });
    const fileHolds = async (text) => {
      const files = (await readdir(folder)).map((name) => readFile(join(folder, name)));
      return Buffer.concat(await Promise.all(files)).includes(text);
    };
    const photo = jpegOf(20_000);
    photo.set(Buffer.from("a marked photo"), 1000);
    await m.doJob(m.job, photo);
    expect(await fileHolds(m.job.address)).toBe(true);
    await m.allSent();
    await returnAfter(m, MINUTE_MS);
    expect([await fileHolds(m.job.address), await fileHolds("a marked photo")]).toEqual([
      false,
      true,
    ]);

    await returnAfter(m, 3 * DAY_MS);
    expect(await fileHolds("a marked photo")).toBe(true);
    await returnAfter(m, DAY_MS);
    expect(m.phone.diskOf(m.account).sent()).toEqual([]);
    expect(await fileHolds("a marked photo")).toBe(false);
    expect(m.phone.view(m.job).job.photos[0].fileUrl).toMatch(/^\//);
    await returnAfter(m, 4 * DAY_MS);
    expect([m.phone.state().jobs, await fileHolds(m.job.plate)]).toEqual([[], false]);
  });

  test("work that has not been sent stays, however old", async () => {
    const m = await startMorning();
    m.onPhotos({ reply: ourError(m.timeline, 500) });
    await m.doJob(m.job);
    await m.world.asStaff("POST", `/staff/bookings/${m.job.id}/cancel`, { reason: "Rain" });
    await returnAfter(m, 20 * DAY_MS);
    m.mendLink();
    await m.phone.outbox.retry(m.job.assignmentId);
    await m.allSent();
    expect((await m.onServer(m.job)).photos).toHaveLength(4);
  });

  test("pay that is under review stays in view until staff settle it", async () => {
    const m = await startMorning();
    await m.doJob(m.job, undefined, MINUTE_MS);
    await m.allSent();
    await returnAfter(m, 10 * DAY_MS);
    expect(m.phone.view(m.job).job.pay).toBe("under_review");
    await m.world.asStaff("POST", `/staff/flags/${m.job.assignmentId}/clear`);
    await m.timeline.finish(m.phone.outbox.refresh());
    expect(m.phone.view(m.job).job.pay).toBe("credited");
  });
});

test("a job that was cancelled during a long sign-out shows so at the next sign-in", async () => {
  const m = await startMorning();
  await m.begin(m.job);
  await m.allSent();
  m.phone.outbox.setAllowed(false);
  m.phone.outbox.keepOnlyWork();
  await m.phone.outbox.close();
  m.phone.kill();
  await m.world.asStaff("POST", `/staff/bookings/${m.job.id}/cancel`, { reason: "Rain" });
  await m.timeline.advance(10 * DAY_MS);
  await m.phone.open();
  await m.timeline.until(() => m.phone.state().loaded);
  expect(m.phone.state().jobs.filter(({ job }) => !job.endedReason)).toEqual([]);
});
