import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdirSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { HOUR_MS } from "core/time";
import { sql } from "kysely";
import pg from "pg";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { withPartner } from "./context";
import { arrivedAtJob } from "./testing/arrived";
import {
  company,
  HOME,
  makeJpeg,
  onPostgres,
  scratchFolder,
  tally,
  times,
} from "./testing/fixtures";
import { startServer } from "./testing/harness";
import { serverProcess, settingsFor } from "./testing/processes";

test("without its photo folder, also from the start, a server is not healthy and finishes no deletion", async () => {
  const { server: first, staff, partner, clock, dataDir, databaseUrl } = await company();
  const job = await first.job(partner);
  const [{ fileUrl }] = (await job.start()).photos;
  const leaver = await first.account();
  await leaver.ok("PUT /me/id-photo", await makeJpeg());
  const { id } = await leaver.ok("POST /deletion-requests");
  const upload = job.photoCall("after", await makeJpeg());
  const outcomesOn = async ({ anonymous, client }) => [
    await anonymous.outcome("GET /health"),
    await client(partner.token).outcome(...upload),
    await client(partner.token).outcome(`GET ${fileUrl}`),
    await client(staff.token).outcome(`POST /staff/deletion-requests/${id}/status`, {
      status: "done",
    }),
  ];

  const [folder, away] = [join(dataDir, "photos"), join(dataDir, "away")];
  renameSync(folder, away);
  expect(tally(await outcomesOn(first))).toEqual({ "503 photos_down": 4 });
  await first.close();
  // As a mount point is while nothing is mounted on it.
  mkdirSync(folder);
  const server = await startServer({ dataDir, databaseUrl, clock });
  onTestFinished(() => server.close());
  expect(tally(await outcomesOn(server))).toEqual({ "503 photos_down": 4 });
  expect(await server.client(leaver.token).outcome("GET /me")).toBe("200");
  rmSync(folder, { recursive: true });
  renameSync(away, folder);
  expect(tally(await outcomesOn(server))).toEqual({ 200: 4 });
});

test.skipIf(onPostgres)("reads go on for hours while nothing can be written", async () => {
  const { server, staff, partner, clock } = await company();
  await sql`pragma query_only = on`.execute(server.ctx.db);
  clock.advance(3 * HOUR_MS);
  const reads = ["GET /me", "GET /jobs", "GET /wallet", "GET /messages"];
  expect(tally(await times(4, (n) => partner.outcome(reads[n])))).toEqual({ 200: 4 });
  expect(await staff.outcome("GET /staff/bookings")).toBe("200");
  expect(await partner.outcome("PATCH /me", { radiusKm: 9 })).toBe("503 database_down");
});

test.runIf(onPostgres)(
  "a server that froze holding a partner's lock blocks nobody for good",
  async () => {
    const { server, partner } = await company();
    const others = await times(5, () => server.partner({ at: HOME }));
    let [thaw, frozen] = [];
    await new Promise((hasLock) => {
      frozen = withPartner(
        server.ctx,
        partner.id,
        () => (hasLock(), new Promise((resolve) => (thaw = resolve))),
      );
    });
    const pings = await Promise.all([partner, ...others].map((each) => server.ping(each, HOME)));
    expect(pings).toEqual(Array(6).fill({ kept: 1 }));
    thaw();
    await expect(frozen).rejects.toThrow();
  },
);

test.runIf(onPostgres)(
  "a lock that is never let go gives 503, and the server then goes on",
  async () => {
    const { partner, databaseUrl } = await company();
    const outsider = new pg.Client(databaseUrl);
    await outsider.connect();
    await outsider.query("begin; select id from partners for update");
    expect(await partner.outcome("PATCH /me", { radiusKm: 9 })).toBe("503 database_down");
    await outsider.end();
    expect(await partner.outcome("PATCH /me", { radiusKm: 9 })).toBe("200");
  },
);

/** Runs a command with a copy of `from` on a 2 MB disk at `folder`, which only that command sees. */
const onSmallDisk = (folder, from) => [
  ...["unshare", "--map-root-user", "--mount", "sh", "-c"],
  'mount -t tmpfs -o size=2m small "$1" && cp -r "$2/." "$1" && shift 2 && exec "$@"',
  ...["sh", folder, from],
];
const trial = ["--map-root-user", "--mount", "mount", "-t", "tmpfs", "small", tmpdir()];
const canMount = spawnSync("unshare", trial).status === 0;

test.runIf(canMount)(
  "on a disk that really fills, only what was stored is acknowledged",
  async () => {
    const { server, partner, job, dataDir, databaseUrl } = await arrivedAtJob();
    await server.close();
    const folder = scratchFolder();
    const running = await serverProcess("serve", settingsFor({ dataDir: folder, databaseUrl }), {
      under: onSmallDisk(folder, dataDir),
    });
    const phone = running.client(partner.token);
    async function countUntilFull(makeCall) {
      for (let count = 0; ; count++) {
        const outcome = await phone.outcome(...makeCall());
        if (outcome === "200") continue;
        expect(outcome).toBe("503 disk_full");
        return count;
      }
    }
    const raw = { width: 1000, height: 750, channels: 3 };
    const noise = await sharp(randomBytes(1000 * 750 * 3), { raw })
      .jpeg()
      .toBuffer();
    const photos = await countUntilFull(() => job.photoCall("before", noise));
    const note = () => job.stepsCall({ type: "note", text: "n".repeat(300) });
    const notes = databaseUrl ? 0 : await countUntilFull(note);

    expect(await running.anonymous.outcome("GET /health")).toBe("503 disk_full");
    const stored = await phone.ok(`GET /jobs/${job.assignmentId}`);
    expect(photos).toBeGreaterThan(0);
    expect([stored.photos.length, stored.statusUpdates.length]).toEqual([photos, notes]);
    for (const { fileUrl } of stored.photos) await sharp(await phone.ok(`GET ${fileUrl}`)).stats();
  },
);

test.runIf(canMount)(
  "a read-only photo folder tells the phone to wait, and fails the health check",
  async () => {
    const { partner, job, ...place } = await arrivedAtJob();
    const under = [
      ...["unshare", "--map-root-user", "--mount", "sh", "-c"],
      'mount --bind -o ro "$1" "$1" && shift && exec "$@"',
      ...["sh", join(place.dataDir, "photos")],
    ];
    const { anonymous, client } = await serverProcess("serve", settingsFor(place), { under });
    const upload = job.photoCall("before", await makeJpeg());
    expect(await client(partner.token).outcome(...upload)).toBe("503 photos_down");
    expect(await anonymous.outcome("GET /health")).toBe("503 photos_down");
  },
);
