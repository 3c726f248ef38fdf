import { sql } from "kysely";
import { expect, test } from "vitest";
import { storedIn } from "../storage";
import { everyCall } from "../testing/everyCall";
import { company, onPostgres, scratchStorage, times } from "../testing/fixtures";
import { startServer } from "../testing/harness";
import { FORMAT_VERSION } from "./migrate";

test("stored data is there after a restart, and a newer format is refused", async () => {
  const { server, partner, dataDir, databaseUrl } = await company();
  const [{ fileUrl }] = (await (await server.job(partner)).perform()).photos;
  await server.close();
  const again = await startServer({ dataDir, databaseUrl });
  expect(await again.client(partner.token).outcome(`GET ${fileUrl}`)).toBe("200");
  await again.ctx.db
    .updateTable("format")
    .set({ version: FORMAT_VERSION + 1 })
    .execute();
  await again.close();
  await expect(startServer({ dataDir, databaseUrl })).rejects.toThrow("Install a newer version");
});

test.runIf(onPostgres)("servers that start together migrate once", async () => {
  const place = await scratchStorage();
  const servers = await times(4, () => startServer(place));
  expect(await (await servers[3].staff()).all("/staff/packages")).toHaveLength(3);
  await times(4, (n) => servers[n].close());
});

/** Tables and partial indexes that are small, or grow only with the size of the company. */
const BOUNDED = [
  "assignments_cannot_do",
  "auth_codes",
  "customers",
  "installation",
  "packages",
  "restores",
  "sites",
];

test.skipIf(onPostgres)("no route reads a whole table that grows with history", async () => {
  const storage = storedIn((await scratchStorage()).dataDir);
  const plain = storage.database.db;
  const queries = new Map();
  storage.database.db = plain.withPlugin({
    transformQuery({ node, queryId }) {
      const compiled = plain.getExecutor().compileQuery(node, queryId);
      // Subqueries pass through here too, and are explained with the query that holds them.
      queries.set(queryId, compiled);
      return node;
    },
    transformResult: async ({ queryId, result }) => (ran.push(queries.get(queryId)), result),
  });
  const ran = [];
  const { server, staff, partner } = await company({ storage });
  ran.length = 0;
  for (const [call, request] of await everyCall(server, partner)) {
    await (call.includes("/staff/") ? staff : partner).call(...request);
  }
  for (const filter of ["status=open", "date=2027-03-10&status=open", "search=asha&status=open"]) {
    await staff.ok(`GET /staff/bookings?${filter}`);
  }

  const scans = new Set();
  // An insert's plan lists a foreign key scan that runs only if a key is already broken.
  for (const query of ran.filter((each) => !/^insert .* values /.test(each.sql))) {
    const explain = {
      ...query,
      sql: `explain query plan ${query.sql}`,
      query: sql``.toOperationNode(),
    };
    const steps = (await plain.executeQuery(explain)).rows.map(({ detail }) => detail);
    // Reading an index in order up to a limit is no scan.
    const stopsEarly =
      / limit \d+$/.test(query.sql) && !steps.some((step) => step.includes("TEMP B-TREE"));
    for (const step of steps) {
      if (/^SCAN [a-z]/.test(step) && !(stopsEarly && step.includes("INDEX")))
        scans.add(`${step}: ${query.sql}`);
    }
  }
  expect(ran.length).toBeGreaterThan(200);
  const isBounded = (scan) =>
    scan
      .split(":")[0]
      .split(" ")
      .some((name) => BOUNDED.includes(name));
  expect([...scans].filter((scan) => !isBounded(scan))).toEqual([]);
});
