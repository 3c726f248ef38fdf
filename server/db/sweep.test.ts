import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { onPostgres, scratchFolder } from "../testing/fixtures";
import { migrate } from "./migrate";
import { openSqlite } from "./sqlite";

const ROWS = 20_000;

function open(file) {
  const database = openSqlite(file);
  onTestFinished(() => database.db.destroy());
  const run = async (text) => (await sql.raw(text).execute(database.db)).rows;
  const isOwed = async () => (await run("pragma user_version"))[0].user_version !== 0;
  // By another process, since closing the file in this one would drop SQLite's locks.
  const bytes = () => execFileSync("cat", [file, `${file}-wal`], { maxBuffer: Infinity });
  return {
    ...{ ...database, file, run, isOwed },
    wipe: () => database.wipeRemnants(async () => {}),
    swept: () => expect.poll(isOwed, { timeout: 60_000 }).toBe(false),
    traces: () =>
      bytes()
        .toString("latin1")
        .match(/Secret/g) ?? [],
  };
}

/** A file of several slices, whose rows have grown and moved, and in which every other note is blanked. */
async function withBlankedNotes({ sparePages = 0 } = {}) {
  const database = open(join(scratchFolder(), "notes.sqlite"));
  const { run } = database;
  await run(`create table spare as select zeroblob(${sparePages} * 4096)`);
  await run("create table notes (id integer primary key, note text, rest text)");
  await run("create index by_note on notes (note)");
  await run(`with recursive n(i) as (select 1 union all select i + 1 from n where i < ${ROWS})
    insert into notes select i * 7919 % 20011, iif(i % 2, 'Secret', 'Kept') || i, '' from n`);
  await run("update notes set rest = printf('%.*c', iif(id % 99, id % 500, 9000), 'x')");
  await run("update notes set note = null where note like 'Secret%'");
  await run("pragma wal_checkpoint(truncate)");
  return database;
}

describe.skipIf(onPostgres)("a sweep of an SQLite file", () => {
  test("wipes copies of blanked values, and changes no row", async () => {
    const { run, traces, wipe, swept } = await withBlankedNotes();
    const rows = await run("select * from notes");
    expect(traces().length).toBeGreaterThan(0);
    await wipe();
    await swept();
    expect(traces()).toEqual([]);
    expect(await run("select * from notes")).toEqual(rows);
  });

  test("is not owed for an erasure that was refused", async () => {
    const { wipeRemnants, isOwed } = await withBlankedNotes();
    await expect(wipeRemnants(() => Promise.reject(new Error("No.")))).rejects.toThrow("No.");
    expect(await isOwed()).toBe(false);
  });

  test("that a crash cuts off goes on when the server next starts", async () => {
    const { file, wipe } = await withBlankedNotes();
    await wipe();
    // The files as a crash would leave them, copied before the next slice can run.
    const copy = join(scratchFolder(), "notes.sqlite");
    for (const end of ["", "-wal"]) execFileSync("cp", [file + end, copy + end]);
    const restarted = open(copy);
    expect(restarted.traces().length).toBeGreaterThan(0);
    await migrate(restarted, Date.now());
    await restarted.swept();
    expect(restarted.traces()).toEqual([]);
  });

  test("waits for a reader, and lets writes through meanwhile", async () => {
    const { file, run, traces, wipe, isOwed } = await withBlankedNotes();
    const [reader, writer] = [open(file), open(file)];
    let writes = 0;
    async function write() {
      const either = ++writes % 2 ? run : writer.run;
      await either(`update notes set rest = rest || 'y' where id % 50 = ${writes % 50}`);
      await new Promise(setImmediate);
    }
    await reader.snapshot(async ({ db }) => {
      await sql`select count(*) from notes`.execute(db);
      await write();
      await wipe();
      for (let n = 0; n < 4; n++) await write();
      expect(await isOwed()).toBe(true);
    });
    while (await isOwed()) await write();
    expect(traces()).toEqual([]);
    expect(await reader.run("pragma integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await reader.run("select count(note) as n from notes")).toEqual([{ n: ROWS / 2 }]);
  });

  test("finds copies on pages that SQLite renumbers meanwhile", async () => {
    const { run, traces, wipe, swept } = await withBlankedNotes({ sparePages: 500 });
    await wipe();
    // The first pages have been swept, and splitting later ones now draws on them.
    await run("drop table spare");
    await run("update notes set rest = rest || printf('%.*c', 1500, 'y') where id % 40 = 0");
    await swept();
    expect(traces()).toEqual([]);
  });
});
