import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { cpSync, readdirSync, readFileSync, statSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { GENERATION_HEADER, SERVER_ID_HEADER } from "core/api/common";
import { restoreInputOf } from "core/job/restore";
import { DAY_MS, HOUR_MS, toInstant } from "core/time";
import { expect, onTestFinished, test } from "vitest";
import { backUp } from "../copy/backup";
import { moveToPostgres } from "../copy/move";
import { restore } from "../copy/restore";
import { SQLITE_FILE } from "../db/sqlite";
import { storedIn } from "../storage";
import * as fixtures from "../testing/fixtures";
import { manualClock, startServer } from "../testing/harness";
import { run, settingsFor } from "../testing/processes";
import { wasLostInRestore } from "./generations";

const { balanceOf, company, filesIn, onPostgres, scratchFolder, scratchStorage } = fixtures;

const RELEASED = new URL("../testing/formats/2/", import.meta.url);

async function serve(place) {
  const server = await startServer(place);
  onTestFinished(() => server.close());
  return server;
}

async function identityOf({ anonymous }) {
  const { headers } = await anonymous.call("GET /me");
  return { id: headers[SERVER_ID_HEADER], generation: headers[GENERATION_HEADER] };
}

/** A company that paid ₹500, and did one more job, after its backup. */
async function workedPastBackup() {
  const { server, staff, partner, clock, dataDir, databaseUrl } = await company();
  const [backup, source] = [scratchFolder(), storedIn(dataDir, databaseUrl)];
  const { photos } = await (await server.job(partner)).perform();
  const backupAt = toInstant(clock.now());
  await backUp(source, backup, clock).finally(() => source.database.db.destroy());
  const payout = { id: randomUUID(), partnerId: partner.id, amountPaise: 500_00 };
  await staff.ok("POST /staff/payouts", payout);
  await (await server.job(partner)).perform();
  const before = await identityOf(server);
  return { server, staff, partner, clock, dataDir, backup, backupAt, photos, payout, before };
}

const WAYS = {
  async "the restore command"({ backup, dataDir }) {
    const place = { ...(await scratchStorage()), dataDir };
    expect(await run(["restore", backup], settingsFor(place)).ended).toEqual({
      code: 0,
      errors: "",
    });
    return place;
  },
  async "a copy of the backup"({ backup }) {
    const place = await scratchStorage();
    cpSync(backup, place.dataDir, { recursive: true });
    if (onPostgres) await moveToPostgres(place.dataDir, place.databaseUrl);
    return place;
  },
};

test.each(Object.keys(WAYS))(
  "serving from %s starts a generation, signs staff out, and holds payouts until they have checked",
  async (way) => {
    const worked = await workedPastBackup();
    const { clock, backupAt, payout, before } = worked;
    await worked.server.close();
    const place = { ...(await WAYS[way](worked)), clock };
    clock.advance(HOUR_MS);
    const server = await serve(place);
    const after = await identityOf(server);
    expect(after.id).toBe(before.id);
    expect(after.generation).not.toBe(before.generation);

    const partner = server.client(worked.partner.token);
    expect(await balanceOf(partner)).toBe(500_00);
    expect(await partner.outcome(`GET ${worked.photos[0].fileUrl}`)).toBe("200");
    const knowing = ({ generation }) =>
      partner.outcome("GET /jobs", undefined, { [GENERATION_HEADER]: generation });
    expect([await knowing(before), await knowing(after)]).toEqual(["409 restored", "200"]);
    const lostAt = (ms) => wasLostInRestore(server.ctx, toInstant(clock.now() + ms));
    expect([await lostAt(-3 * DAY_MS), await lostAt(-HOUR_MS), await lostAt(3 * DAY_MS)]).toEqual([
      false,
      true,
      false,
    ]);

    expect(await server.client(worked.staff.token).outcome("GET /me")).toBe("401 unauthorized");
    const staff = await server.signIn(worked.staff);
    expect(await staff.ok("GET /staff/restore")).toEqual({
      unchecked: { backupAt, restoredAt: toInstant(clock.now()) },
    });
    expect(await staff.outcome("POST /staff/payouts", payout)).toBe("422 restore_unchecked");
    expect(await staff.outcome("POST /staff/pay-runs", { id: randomUUID() })).toBe(
      "422 restore_unchecked",
    );
    await staff.ok("POST /staff/restore/checked");
    await staff.ok("POST /staff/payouts", payout);

    await server.close();
    const restarted = await serve(place);
    expect(await identityOf(restarted)).toEqual(after);
    expect(await restarted.client(staff.token).ok("GET /staff/restore")).toEqual({
      unchecked: null,
    });
  },
);

test.skipIf(onPostgres)("a restore waits for the server to stop, and deletes nothing", async () => {
  const { server, partner, clock, dataDir, backup } = await workedPastBackup();
  const fromCommand = await run(["restore", backup], { DATA_DIR: dataDir }).ended;
  expect(fromCommand.errors).toContain("Stop the server first");
  await server.close();
  await expect(restore(dataDir, { dataDir })).rejects.toThrow("not a backup");
  await expect(restore(scratchFolder(), { dataDir })).rejects.toThrow("not a finished backup");
  const cutOff = scratchFolder();
  cpSync(backup, cutOff, { recursive: true });
  truncateSync(join(cutOff, SQLITE_FILE), statSync(join(cutOff, SQLITE_FILE)).size / 2);
  await expect(restore(cutOff, { dataDir })).rejects.toThrow("is damaged");

  const { setAside } = await restore(backup, { dataDir });
  expect(filesIn(join(dataDir, "photos"))).toHaveLength(4);
  expect(filesIn(join(setAside, "photos"))).toHaveLength(4);
  const replaced = await serve({ dataDir: setAside, clock });
  expect((await replaced.client(partner.token).ok("GET /wallet")).payouts.items).toHaveLength(1);
});

test.skipIf(onPostgres)(
  "a backup copied over a crashed folder is refused, and restore mends it",
  async () => {
    const { dataDir, backup, partner, clock } = await workedPastBackup();
    const released = new URL("data", RELEASED).pathname;
    for (const copied of [backup, released]) {
      const crashed = scratchFolder();
      // By other processes, since closing the file in this one would drop SQLite's locks.
      for (const from of [dataDir, copied]) execFileSync("cp", ["-r", `${from}/.`, crashed]);
      const { ended, address } = run(["serve"], { DATA_DIR: crashed });
      await expect(address()).rejects.toThrow();
      expect(await ended).toEqual({
        code: 1,
        errors: expect.stringMatching(/^[^\n]*does not belong with the -wal file[^\n]*\n$/),
      });
      await restore(backup, { dataDir: crashed });
      const server = await serve({ dataDir: crashed, clock });
      expect(await balanceOf(server.client(partner.token))).toBe(500_00);
    }
  },
);

/** The first release's sample data, upgraded in place, and a copy that stands for its backup. */
async function released() {
  const { nowMs, reads } = JSON.parse(readFileSync(new URL("sample.json", RELEASED)));
  const [dataDir, backup] = [scratchFolder(), scratchFolder()];
  for (const folder of [dataDir, backup])
    cpSync(new URL("data", RELEASED), folder, { recursive: true });
  const clock = manualClock(nowMs + HOUR_MS);
  const { token } = reads.find(({ line }) => line.includes("/staff/"));
  const upgraded = await serve({ dataDir, clock });
  const asStaff = (server) => server.client(token).outcome("GET /me");
  const partnerToken = reads.find(({ line }) => line === "GET /jobs").token;
  return { upgraded, backup, clock, nowMs, asStaff, partnerToken };
}

test("the first release's backup restores as the same company in a new generation", async () => {
  const { upgraded, backup, clock, asStaff } = await released();
  const place = await scratchStorage();
  await restore(backup, place, clock);
  expect(readdirSync(backup).sort()).toEqual([SQLITE_FILE, "photos"]);
  const server = await serve({ ...place, clock });
  const [before, after] = [await identityOf(upgraded), await identityOf(server)];
  expect([after.id === before.id, after.generation === before.generation]).toEqual([true, false]);
  expect([await asStaff(upgraded), await asStaff(server)]).toEqual(["200", "401 unauthorized"]);
});

/** A phone that knew another generation asks for a job, as it does for each one that it keeps. */
async function askAfterCopy(change, afterMs = 0) {
  const { upgraded: server, clock, nowMs, asStaff, partnerToken } = await released();
  const partner = server.client(partnerToken);
  const [known] = await partner.all("/jobs");
  const job = { ...known, ...change(nowMs) };
  clock.advance(afterMs);
  await partner.ok(`POST /jobs/${job.assignmentId}/restore`, restoreInputOf(job));
  const { unchecked } = await (await server.staff()).ok("GET /staff/restore");
  return [await asStaff(server), unchecked !== null];
}

test.each([
  ["holds", () => ({})],
  ["lacks", (nowMs) => ({ assignmentId: randomUUID(), acceptedAt: toInstant(nowMs + 1) })],
])(
  "such a backup that was only copied is known for one by a phone's job that it %s",
  async (_, change) => {
    expect(await askAfterCopy(change)).toEqual(["401 unauthorized", true]);
  },
);

test("five days after an upgrade, one phone's word is not taken for a restore", async () => {
  expect(await askAfterCopy(() => ({}), 5 * DAY_MS)).toEqual(["200", false]);
});

test("a server with no data has another id, and signs no phone out", async () => {
  const { server, partner } = await company();
  const empty = await serve(await scratchStorage());
  expect((await identityOf(empty)).id).not.toBe((await identityOf(server)).id);
  expect(await empty.client(partner.token).outcome("GET /me")).toBe("503 not_set_up");
});
