import { readdirSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { storedIn } from "../storage";
import { everyCall } from "../testing/everyCall";
import {
  balanceOf,
  company,
  dump,
  filesIn,
  HOME,
  makeJpeg,
  onPostgres,
  scratchFolder,
  scratchStorage,
  tally,
  times,
} from "../testing/fixtures";
import { NO_RATE_LIMITS, startServer } from "../testing/harness";
import { run, settingsFor } from "../testing/processes";
import { backUp } from "./backup";

async function serve(place) {
  const server = await startServer(place);
  onTestFinished(() => server.close());
  return server;
}

const sorted = (tables) =>
  Object.entries(tables).map(([name, rows]) => [
    name,
    rows.map((row) => JSON.stringify(row)).sort(),
  ]);

const oneLine = (words) => ({ code: 1, errors: expect.stringMatching(`^[^\n]*${words}[^\n]*\n$`) });

test("a backup made under load restores with every photo, and a ledger that fits its jobs", async () => {
  const { server, staff, ...place } = await company({ rateLimits: NO_RATE_LIMITS });
  const partners = await times(3, () => server.partner({ at: HOME }));
  const early = await (await server.job(partners[0])).perform();
  let isLoaded = true;
  const load = times(3, async (n) => {
    while (isLoaded) {
      const job = await server.job(partners[n]);
      const [retaken] = (await job.arrive().then(() => job.photo("before"))).photos;
      await job.send({ type: "remove_photo", photoId: retaken.id });
      await job.photo("before");
      await job.photo("before");
      await job.send({ type: "start" });
      await job.complete({ afterMs: 0 });
      await staff.ok(`POST /staff/flags/${job.assignmentId}/clear`);
    }
  });
  const dataDir = join(scratchFolder(), "new");
  const ended = await run(["backup", dataDir], settingsFor(place)).ended;
  isLoaded = false;
  await load;
  expect(ended).toEqual({ code: 0, errors: "" });

  const restored = await serve({ dataDir, clock: server.clock });
  const asStaff = await restored.signIn(staff);
  const { assignments, wallet_entries } = await dump(restored);
  expect(assignments.map(({ id }) => id)).toContain(early.assignmentId);
  expect(assignments.length).toBeGreaterThan(1);
  expect(wallet_entries.map(({ onceKey }) => onceKey).sort()).toEqual(
    assignments.flatMap(({ id, credited }) => (credited ? `credit ${id}` : [])).sort(),
  );
  for (const { id, progress } of assignments) {
    for (const photo of JSON.parse(progress).photos) {
      const read = `GET /jobs/${id}/photos/${photo.id}`;
      expect(await asStaff.outcome(read)).toBe("200");
    }
  }
});

test("a photo that is replaced in the midst of a backup is not left missing from it", async () => {
  const { server, dataDir, databaseUrl } = await company();
  const applicant = await server.account();
  const upload = async (colour) => applicant.ok("PUT /me/id-photo", await makeJpeg({ colour }));
  await upload("red");
  const { database, photos } = storedIn(dataDir, databaseUrl);
  onTestFinished(() => database.db.destroy());
  let replaced;
  const get = async (file) => ((replaced ??= await upload("green")), photos.get(file));
  const folder = scratchFolder();
  expect(await backUp({ database, photos: { get } }, folder)).toEqual([]);
  const restored = await serve({ dataDir: folder });
  const read = `GET ${replaced.idPhotoUrl}`;
  expect(await restored.client(applicant.token).ok(read)).toEqual(await applicant.ok(read));
  const changedByRestore = { installation: [], restores: [], tokens: [] };
  const rowsOf = async (each) => sorted({ ...(await dump(each)), ...changedByRestore });
  expect(await rowsOf(restored)).toEqual(await rowsOf(server));
});

test("a linked backup shares the earlier one's photos, and is whole without it", async () => {
  const { server, partner, ...place } = await company();
  const [earlier, later] = [scratchFolder(), scratchFolder()];
  const backup = (...args) => run(["backup", ...args], settingsFor(place)).ended;
  await (await server.job(partner)).perform();
  expect(await backup(later, "--link-to", earlier)).toEqual(oneLine("not a finished backup"));
  await backup(earlier);
  await (await server.job(partner)).perform();
  expect(await backup(later, "--link-to", earlier)).toEqual({ code: 0, errors: "" });

  const links = filesIn(join(later, "photos")).map((file) => statSync(file).nlink);
  expect(tally(links)).toEqual({ 1: 4, 2: 4 });
  const modes = [later, place.dataDir].flatMap(filesIn).map((file) => statSync(file).mode & 0o777);
  expect([...new Set(modes)]).toEqual([0o600]);
  rmSync(earlier, { recursive: true });
  const restored = (await serve({ dataDir: later, clock: server.clock })).client(partner.token);
  const photos = (await restored.all("/jobs")).flatMap((job) => job.photos);
  const reads = await times(8, (n) => restored.outcome(`GET ${photos[n].fileUrl}`));
  expect(tally(reads)).toEqual({ 200: 8 });
});

test("a backup lets go of its snapshot before it copies the photos, and tells its progress", async () => {
  const { server, partner, dataDir, databaseUrl } = await company();
  await (await server.job(partner)).perform();
  const { database, photos } = storedIn(dataDir, databaseUrl);
  onTestFinished(() => database.db.destroy());
  const steps = [];
  const source = {
    database: {
      ...database,
      snapshot: (read) => database.snapshot(read).finally(() => steps.push("let go")),
    },
    photos: { get: (file) => (steps.push("photo"), photos.get(file)) },
  };
  await backUp(source, scratchFolder(), { onProgress: (...figures) => steps.push(figures) });
  expect(steps).toEqual(["let go", "photo", "photo", "photo", "photo", [4, 4]]);
});

test("a backup refuses a folder in use and a source that is not there, and names lost photos", async () => {
  const { server, partner, photoFiles, ...place } = await company();
  await (await server.job(partner)).perform();
  const backup = (folder, from = place) => run(["backup", folder], settingsFor(from)).ended;
  const before = filesIn(place.dataDir);
  expect(await backup(place.dataDir)).toEqual(oneLine("is not empty"));
  expect(filesIn(place.dataDir)).toEqual(before);
  const folder = scratchFolder();
  expect(await backup(folder, { dataDir: folder })).toEqual(oneLine("There is no database"));
  expect(readdirSync(folder)).toEqual([]);
  rmSync(photoFiles()[0]);
  expect(await backup(folder)).toEqual(oneLine("lacks photos"));
  expect(await balanceOf((await serve({ dataDir: folder })).client(partner.token))).toBe(500_00);
});

test.runIf(onPostgres)("a move to PostgreSQL keeps every row, token and photo", async () => {
  const { server, partner, dataDir } = await company({ databaseUrl: undefined });
  await everyCall(server, partner);
  for (let hundreds = 0; hundreds < 11; hundreds++) {
    await times(100, () => server.ping(partner, HOME));
  }
  const rows = sorted(await dump(server));
  const [{ photos }] = await partner.all("/jobs");
  const { databaseUrl } = await scratchStorage();
  const move = (to) => run(["move-to-postgres"], settingsFor({ dataDir, databaseUrl: to })).ended;

  expect(await move(databaseUrl)).toEqual(oneLine("Stop the server first"));
  await server.close();
  expect(await move((await company()).databaseUrl)).toEqual(oneLine("already holds records"));
  expect(await move(databaseUrl)).toEqual({ code: 0, errors: "" });

  const moved = await serve({ dataDir, databaseUrl, clock: server.clock });
  expect(sorted(await dump(moved))).toEqual(rows);
  expect(await moved.client(partner.token).outcome(`GET ${photos[0].fileUrl}`)).toBe("200");
  expect(readdirSync(dataDir).sort()).toEqual([
    "partner-workforce.sqlite.moved",
    "photos",
    "server.lock",
  ]);
});
