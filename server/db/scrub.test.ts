import { readFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { onPostgres, scratchFolder } from "../testing/fixtures";
import { openSqlite } from "./sqlite";

const ROWS = 20_000;

function open(file) {
  const database = openSqlite(file);
  onTestFinished(() => database.db.destroy());
  const run = async (text) => (await sql.raw(text).execute(database.db)).rows;
  return { ...database, run };
}

/** A file of several slices, whose rows have grown and moved, and in which every other note is blanked. */
async function withBlankedNotes() {
  const file = join(scratchFolder(), "notes.sqlite");
  const database = open(file);
  const { run } = database;
  await run("create table notes (id integer primary key, note text, rest text)");
  await run("create index by_note on notes (note)");
  await run(`with recursive n(i) as (select 1 union all select i + 1 from n where i < ${ROWS})
    insert into notes select i * 7919 % 20011, iif(i % 2, 'Secret', 'Kept') || i, '' from n`);
  await run("update notes set rest = printf('%.*c', iif(id % 99, id % 500, 9000), 'x')");
  await run("update notes set note = null where note like 'Secret%'");
  await run("pragma wal_checkpoint(truncate)");
  const traces = () =>
    [file, `${file}-wal`].flatMap((each) => readFileSync(each, "latin1").match(/Secret/g) ?? []);
  return { ...database, file, traces };
}

test.skipIf(onPostgres)("copies of blanked values are wiped, and no row changes", async () => {
  const { run, traces, wipeRemnants } = await withBlankedNotes();
  const rows = await run("select * from notes");
  expect(traces().length).toBeGreaterThan(0);
  await wipeRemnants();
  expect(traces()).toEqual([]);
  expect(await run("select * from notes")).toEqual(rows);
});

test.skipIf(onPostgres)(
  "a wipe waits for a reader, and lets writes through meanwhile",
  async () => {
    const { file, run, traces, wipeRemnants } = await withBlankedNotes();
    const other = open(file);
    let [writes, isWiped, wiping] = [0, false];
    async function write() {
      const writer = ++writes % 2 ? { run } : open(file);
      await writer.run(`update notes set rest = rest || 'y' where id % 50 = ${writes % 50}`);
      await new Promise(setImmediate);
    }
    await other.snapshot(async ({ db }) => {
      await sql`select count(*) from notes`.execute(db);
      await write();
      wiping = wipeRemnants().finally(() => (isWiped = true));
      for (let n = 0; n < 4; n++) await write();
      expect(isWiped).toBe(false);
    });
    while (!isWiped) await write();
    await wiping;
    expect(traces()).toEqual([]);
    expect(await other.run("pragma integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await other.run("select count(note) as kept from notes")).toEqual([{ kept: ROWS / 2 }]);
  },
);
