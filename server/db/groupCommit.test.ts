import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { onPostgres, scratchFolder, times } from "../testing/fixtures";
import { outageOf } from "./outage";
import { openSqlite } from "./sqlite";

function notes() {
  const file = join(scratchFolder(), "notes.sqlite");
  const { db } = openSqlite(file);
  const outsider = new Sqlite(file);
  outsider.exec(`create table notes (
    text text primary key, follows text references notes deferrable initially deferred)`);
  onTestFinished(() => db.destroy().then(() => outsider.close()));
  return {
    db,
    add: (text, on = db, follows = null) =>
      on.insertInto("notes").values({ text, follows }).execute(),
    committed: () => outsider.prepare("select text from notes order by text").pluck().all(),
    loggedPages: () => outsider.pragma("wal_checkpoint(passive)")[0].log,
  };
}

const statusesOf = async (...work) => (await Promise.allSettled(work)).map(({ status }) => status);

describe.skipIf(onPostgres)("writes that SQLite is given together", () => {
  test("share one commit", async () => {
    const { db, add, committed, loggedPages } = notes();
    await times(50, (n) => db.transaction().execute((own) => add(`note ${n}`, own)));
    expect(committed()).toHaveLength(50);
    expect(loggedPages()).toBeLessThan(10);
  });

  test("are committed before a writer or a reader hears of them", async () => {
    const { db, add, committed } = notes();
    const read = () => db.selectFrom("notes").select("text").execute();
    expect(
      await Promise.all([add("a").then(committed), read().then((rows) => [rows, committed()])]),
    ).toEqual([["a"], [[{ text: "a" }], ["a"]]]);
  });

  test("stand when a neighbour's transaction is undone", async () => {
    const { db, add, committed } = notes();
    const refused = () =>
      db.transaction().execute(async (own) => {
        await add("b", own);
        throw new Error("Refused.");
      });
    expect(await statusesOf(add("a"), refused(), add("a"), add("c"))).toEqual([
      "fulfilled",
      "rejected",
      "rejected",
      "fulfilled",
    ]);
    expect(committed()).toEqual(["a", "c"]);
  });

  test("all fail if their commit does, and later ones go through", async () => {
    const { db, add, committed } = notes();
    expect(await statusesOf(add("a"), add("b", db, "nothing"))).toEqual(["rejected", "rejected"]);
    await add("c");
    expect(committed()).toEqual(["c"]);
  });

  test("fail as an outage if SQLite undoes them for a neighbour's sake", async () => {
    const { db, add, committed } = notes();
    const undoAll = () => sql`insert or rollback into notes (text) values ('a')`.execute(db);
    const [first, , last] = await Promise.allSettled([add("a"), undoAll(), add("c")]);
    expect([outageOf(first.reason), last.status]).toEqual(["database_down", "fulfilled"]);
    expect(committed()).toEqual(["c"]);
  });

  test("keep nothing of a transaction that goes on after SQLite has undone it", async () => {
    const { db, add, committed } = notes();
    const goOn = async (own) => {
      await sql`insert or rollback into notes (text) values ('a')`.execute(own).catch(() => {});
      await add("b", own);
    };
    const outcomes = await statusesOf(add("a"), db.transaction().execute(goOn));
    expect([outcomes, committed()]).toEqual([["rejected", "rejected"], []]);
  });
});
