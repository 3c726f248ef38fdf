import { readFileSync } from "node:fs";
import { MINUTE_MS, toInstant } from "core/time";
import { expect, test } from "vitest";
import { createDisk } from "../app/outbox/testing/disk";
import { startMorning } from "./morning";
import { SMALL_JPEG } from "./pictures";

const SAMPLE = readFileSync(new URL("../app/outbox/testing/format1.sql", import.meta.url), "utf8");

/** A first-format file that holds this view's job, with only the fields that its sample has. */
function firstFormatFile(snapshot, waiting, nowMs) {
  const disk = createDisk();
  const run = (sql, ...params) => disk.sqlite.prepare(sql).run(params);
  disk.sqlite.exec(SAMPLE);
  const sample = JSON.parse(disk.sqlite.prepare("SELECT lane FROM jobs").pluck().get());
  disk.sqlite.exec("DELETE FROM jobs; DELETE FROM photos; DELETE FROM duty_lane;");
  run("UPDATE memo SET memo = json_set(memo, '$.since', ?)", toInstant(nowMs));
  const fields = Object.keys(sample.snapshot).map((key) => [key, snapshot[key]]);
  const photoIds = waiting.filter(({ type }) => type === "photo").map(({ id }) => id);
  const lane = { snapshot: Object.fromEntries(fields), waiting, stuck: null, photoIds };
  run("INSERT INTO jobs VALUES (?, ?)", snapshot.assignmentId, JSON.stringify(lane));
  for (const id of photoIds) run("INSERT INTO photos VALUES (?, ?)", id, Buffer.from(SMALL_JPEG));
  return disk;
}

test("a queue stored by the first release is sent in order, and its job completes", async () => {
  const m = await startMorning();
  await m.loseSignal();
  await m.begin(m.job);
  await m.wash(m.job);
  const waiting = m.phone.view(m.job).waiting.map(({ event }) => event);
  m.phone.kill();
  m.phone.disks.set(m.account.id, firstFormatFile(m.job, waiting, m.timeline.now()));
  await m.phone.open();
  await m.complete(m.job);
  m.mendLink();
  await m.allSent();
  expect((await m.server()).events.slice(0, -1)).toMatchObject(waiting.map(({ id }) => ({ id })));
  expect(await m.onServer(m.job)).toMatchObject({ flagDetails: [], credited: 1 });
});

test("a job stored by the first release has every field, and the server's values once it is read", async () => {
  const m = await startMorning();
  await m.loseSignal();
  m.phone.kill();
  m.phone.disks.set(m.account.id, firstFormatFile(m.job, [], m.timeline.now()));
  await m.phone.open();
  expect(m.phone.view(m.job).job).toEqual({ ...m.job, rev: 0, placeKey: expect.any(String) });
  m.mendLink();
  await m.timeline.advance(MINUTE_MS);
  expect(m.phone.view(m.job).job).toEqual(m.job);
});
