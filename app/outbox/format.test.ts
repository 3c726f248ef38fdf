import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { FORMAT_VERSION } from "./format";
import { NewerFormatError } from "./index";
import { createPhone } from "./testing/phone";
import { createTimeline } from "./testing/timeline";

const ACCOUNT = { id: "sample", token: "sample" };

function offlinePhone(sql = "") {
  const phone = createPhone(createTimeline(Date.parse("2027-03-10T01:00:00Z")), null);
  phone.network.hasSignal = false;
  const { sqlite } = phone.diskOf(ACCOUNT);
  sqlite.exec(sql);
  return { phone, sqlite };
}

test("a file in the first format opens with all of its work", async () => {
  const { phone } = offlinePhone(
    readFileSync(new URL("testing/format1.sql", import.meta.url), "utf8"),
  );
  const outbox = await phone.open(ACCOUNT);
  const { jobs, ...state } = outbox.getState();
  expect(state).toMatchObject({ loaded: true, tracking: "duty", unsent: { photos: 1, steps: 1 } });
  const [{ job, stuck }] = jobs;
  expect(job).toMatchObject({ status: "arrived", statusUpdates: [{ text: "A sample note" }] });
  expect(stuck).toMatchObject({ eventId: job.photos[0].id, permanent: true });
  expect([...(await outbox.photoBytes(stuck.eventId))]).toEqual([1, 2, 3]);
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
