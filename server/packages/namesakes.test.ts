import { randomUUID } from "node:crypto";
import { cpSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { SQLITE_FILE } from "../db/sqlite";
import { scratchFolder } from "../testing/fixtures";
import { startServer } from "../testing/harness";

test("packages stored with one name are all kept, and the later ones are numbered", async () => {
  const dataDir = scratchFolder();
  cpSync(new URL("../testing/formats/2/data", import.meta.url), dataDir, { recursive: true });
  const released = new Sqlite(join(dataDir, SQLITE_FILE));
  const insert = released.prepare(`insert into packages values (?, ?, '["Dust"]', ?)`);
  ["Wax", "WAX", "Wax (2)", "Wax"].forEach((name, n) =>
    insert.run(randomUUID(), name, `2099-01-0${n + 1}T00:00:00.000Z`),
  );
  released.close();

  const server = await startServer({ dataDir });
  onTestFinished(() => server.close());
  const packages = await (await server.staff({ phone: "+919900000001" })).all("/staff/packages");
  expect(packages.slice(-4)).toMatchObject(
    ["Wax", "WAX (3)", "Wax (2)", "Wax (4)"].map((name) => ({ name, minutes: 12 })),
  );
});
