import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { FORMAT_VERSION } from "./format";
import { NewerFormatError } from "./index";
import { createPhone } from "./testing/phone";
import { createTimeline } from "./testing/timeline";

const FIRST_FORMAT = readFileSync(new URL("testing/format1.sql", import.meta.url), "utf8");
const ACCOUNT = { id: "sample", token: "sample" };

function offlinePhone(sql = "") {
  const phone = createPhone(createTimeline(Date.parse("2027-03-10T01:00:00Z")), null);
  phone.network.hasSignal = false;
  const { sqlite } = phone.diskOf(ACCOUNT);
  sqlite.exec(sql);
  return { phone, sqlite };
}

test("a file in the first format opens with all of its work", async () => {
  const { phone } = offlinePhone(FIRST_FORMAT);
  const outbox = await phone.open(ACCOUNT);
  const { jobs, ...state } = outbox.getState();
  expect(state).toMatchObject({ loaded: false, tracking: "duty", unsent: { photos: 1, steps: 1 } });
  const [{ job, stuck }] = jobs;
  expect(job).toMatchObject({ status: "arrived", statusUpdates: [{ text: "A sample note" }] });
  expect(stuck).toMatchObject({ eventId: job.photos[0].id, permanent: true });
  expect([...(await outbox.photoBytes(stuck.eventId))]).toEqual([1, 2, 3]);
});

test("jobs from the first format share a place only if they share a pin", async () => {
  const { phone, sqlite } = offlinePhone(FIRST_FORMAT);
  const copy =
    sqlite.prepare(`INSERT INTO jobs SELECT @id, json_set(lane, '$.waiting', json_array(),
    '$.snapshot.assignmentId', @id, '$.snapshot.lat', @lat) FROM jobs LIMIT 1`);
  copy.run({ id: "same pin", lat: 12.9716 });
  copy.run({ id: "elsewhere", lat: 13 });
  const { jobs } = (await phone.open(ACCOUNT)).getState();
  expect([jobs.length, new Set(jobs.map(({ job }) => job.placeKey)).size]).toEqual([3, 2]);
});

test("a file in a newer format is refused and left as it is", async () => {
  const { phone, sqlite } = offlinePhone(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  const before = sqlite.serialize();
  await expect(phone.open(ACCOUNT)).rejects.toThrow(NewerFormatError);
  expect(sqlite.serialize()).toEqual(before);
});

test("a new file syncs every commit, wipes what is deleted and gives its space back", async () => {
  const { phone, sqlite } = offlinePhone();
  sqlite.pragma("synchronous = OFF");
  await phone.open(ACCOUNT);
  const names = ["user_version", "synchronous", "secure_delete", "auto_vacuum"];
  const values = names.map((name) => sqlite.pragma(name, { simple: true }));
  expect(values).toEqual([FORMAT_VERSION, 2, 1, 1]);
});

test("a file whose creation failed part-way is created whole at the next start", async () => {
  const { phone } = offlinePhone();
  const disk = phone.diskOf(ACCOUNT);
  disk.onStatement = (sql) => {
    if (sql === "COMMIT") throw new Error("disk I/O error");
  };
  await expect(phone.open(ACCOUNT)).rejects.toThrow("disk I/O error");
  disk.onStatement = () => {};
  expect((await phone.open(ACCOUNT)).getState()).toMatchObject({ jobs: [], loaded: false });
});
