import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { startOf } from "core/time";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { runPeriodicWork } from "../periodic";
import { company, onPostgres } from "../testing/fixtures";
import { startServer } from "../testing/harness";
import { openSqlite, SQLITE_FILE } from "./sqlite";

/** A served file whose rows have grown and moved, and in which every other note was then erased. */
async function afterAnErasure() {
  const { server, clock, dataDir } = await company();
  const run = (text, db = server.ctx.db) => sql.raw(text).execute(db);
  await run("create table notes (id integer primary key, note text, rest text)");
  await run(`with recursive n(i) as (select 1 union all select i + 1 from n where i < 5000)
    insert into notes select i * 7919 % 20011, iif(i % 2, 'Secret', 'Kept') || i, '' from n`);
  await run("update notes set rest = printf('%.*c', id % 500, 'x')");
  await server.ctx.wipeRemnants((db) =>
    run("update notes set note = null where note like 'Secret%'", db),
  );
  // By another process, since closing the file in this one would drop SQLite's locks.
  const hasTraces = (folder = dataDir) =>
    execFileSync("sh", ["-c", `cat ${SQLITE_FILE}*`], {
      cwd: folder,
      maxBuffer: Infinity,
    }).includes("Secret");
  expect(hasTraces()).toBe(true);
  return { server, clock, dataDir, hasTraces };
}

describe.skipIf(onPostgres)("what an erasure leaves in an SQLite file", () => {
  test("goes in the small hours, and not by day", async () => {
    const { server, clock, hasTraces } = await afterAnErasure();
    await runPeriodicWork(server.ctx);
    expect(hasTraces()).toBe(true);
    clock.set(startOf("2027-03-11", "01:05"));
    await runPeriodicWork(server.ctx);
    expect(hasTraces()).toBe(false);
  });

  test("goes at a stop, also after a crash, and when an older version left it owing", async () => {
    const { server, dataDir, hasTraces } = await afterAnErasure();
    await sql`pragma user_version = 123456789`.execute(server.ctx.db);
    const crashed = join(dataDir, "crashed");
    execFileSync("sh", ["-c", `mkdir crashed && cp ${SQLITE_FILE}* crashed`], { cwd: dataDir });
    await (await startServer({ dataDir: crashed })).close();
    expect(hasTraces(crashed)).toBe(false);
  });

  test("waits for a backup that is reading, and holds up no write meanwhile", async () => {
    const { server, dataDir, hasTraces } = await afterAnErasure();
    const reader = openSqlite(join(dataDir, SQLITE_FILE));
    onTestFinished(() => reader.db.destroy());
    await reader.snapshot(async ({ db }) => {
      const accounts = () => db.selectFrom("partners").select("id").execute();
      const before = await accounts();
      await server.account();
      await server.ctx.vacuumIfOwed();
      expect([await accounts(), hasTraces()]).toEqual([before, true]);
      expect(await reader.db.selectFrom("partners").select("id").execute()).toHaveLength(3);
    });
    await server.ctx.vacuumIfOwed();
    expect(hasTraces()).toBe(false);
  });
});
