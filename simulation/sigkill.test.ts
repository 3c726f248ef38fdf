import { setTimeout } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS, toInstant } from "core/time";
import { sql } from "kysely";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { scratchFolder } from "../server/testing/fixtures";
import { HOME, makeJpeg, manualClock, startServer } from "../server/testing/harness";
import { serverProcess } from "../server/testing/processes";
import { readServer } from "./audit";
import { createRandom } from "./random";

const KILLS = 50;
const PARTNERS = 8;
const JOBS_EACH = 20;
const PAYOUT_PAISE = 500_00;

/** Each partner's requests for a morning's work that was done an hour ago, in order. */
async function plannedWork(dataDir) {
  const clock = manualClock(Date.now() - HOUR_MS);
  const server = await startServer({ dataDir, clock });
  const jpeg = await makeJpeg({ width: 640, height: 480 });
  const start = { at: toInstant(clock.now()) };
  const end = { at: toInstant(clock.now() + 20 * MINUTE_MS) };
  const fix = ({ at }) => ({ ...HOME, accuracyM: 10, at });
  const plans = [];
  while (plans.length < PARTNERS) {
    const partner = await server.partner({ at: HOME });
    const requests = [];
    for (let count = 0; count < JOBS_EACH; count++) {
      const job = await server.job(partner, { payoutAmountPaise: PAYOUT_PAISE });
      const ticks = job.accepted.checklist.map((item) => ({ type: "tick", item, done: true }));
      requests.push(
        job.stepsCall({ type: "arrive", fix: fix(start) }),
        ...[1, 2].map(() => job.photoCall("before", jpeg)),
        job.stepsCall({ type: "start" }),
        ...[1, 2].map(() => job.photoCall("after", jpeg, end)),
        job.stepsCall(...ticks, { type: "complete", ...end, fix: fix(end) }),
      );
    }
    plans.push({ token: partner.token, requests });
  }
  await server.close();
  return plans;
}

test(`${KILLS} SIGKILLs under upload load lose nothing that was acknowledged, and double nothing`, async () => {
  const dataDir = scratchFolder();
  const plans = await plannedWork(dataDir);
  const random = createRandom("sigkill");
  const acknowledged = new Set();

  /** Like a phone, it never sends again what was acknowledged. Resolves to whether it was cut off. */
  async function upload(running, { token, requests }, onAnswer) {
    while (requests.length) {
      const { call } = running.client(token);
      const reply = await call(...requests[0]).catch(() => null);
      if (!reply) return true;
      expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
      for (const id of Object.keys(reply.body.outcomes)) acknowledged.add(id);
      requests.shift();
      onAnswer();
    }
    return false;
  }

  for (let life = 0; life <= KILLS; life++) {
    const running = await serverProcess("serve", { DATA_DIR: dataDir });
    const kill = () => running.child.kill("SIGKILL");
    let answersLeft = life < KILLS ? random.between(4, 16) : Infinity;
    // The pause only spreads the kills over the stages of a request.
    const onAnswer = () => --answersLeft === 0 && setTimeout(random.between(0, 8)).then(kill);
    const cutOff = await Promise.all(plans.map((plan) => upload(running, plan, onAnswer)));
    expect(cutOff.includes(true)).toBe(life < KILLS);
    kill();
    await running.ended;
  }

  const server = await startServer({ dataDir, clock: Date });
  onTestFinished(server.close);
  const { db, photos } = server.ctx;
  const { events, assignments, entries } = await readServer(db);
  expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: "ok" }]);
  expect(events.map(({ id }) => id).sort()).toEqual([...acknowledged].sort());
  expect(events.filter(({ outcome }) => outcome !== "applied")).toEqual([]);

  const jobs = PARTNERS * JOBS_EACH;
  const isWhole = (job) => job.status === "completed" && job.photos.length === 4;
  expect(assignments.filter(isWhole)).toHaveLength(jobs);
  expect(entries.map(({ amountPaise }) => amountPaise)).toEqual(Array(jobs).fill(PAYOUT_PAISE));
  expect(new Set(entries.map(({ bookingId }) => bookingId)).size).toBe(jobs);
  const files = events.flatMap(({ photoFile }) => photoFile ?? []);
  expect(new Set(files).size).toBe(4 * jobs);
  for (const file of files) {
    const picture = sharp(await photos.get(file));
    expect(await picture.raw().toBuffer()).toHaveLength(640 * 480 * 3);
  }
});
