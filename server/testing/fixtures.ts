import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { shifted } from "core/geo";
import { inject, onTestFinished } from "vitest";
import { COLUMNS } from "../deletion/columns";
import { HOME, startServer } from "./harness";
import { emptyDatabase } from "./postgres";

export { HOME, makeJpeg, PASSWORD } from "./harness";

export const onPostgres = inject("postgresUrl") !== undefined;

export const northOfHome = (metres) => shifted(HOME, metres, 0);

/** An empty folder that is removed when the test ends. */
export function scratchFolder(parent = tmpdir()) {
  const folder = mkdtempSync(join(parent, "partner-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Empty storage on the database that this run is for. */
export const scratchStorage = async () => ({
  dataDir: scratchFolder(),
  databaseUrl: onPostgres ? await emptyDatabase(inject("postgresUrl")) : undefined,
});

export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

/** A server on stored data of its own, with a staff member, and a partner on duty at HOME. */
export async function company(options = {}) {
  const place = await scratchStorage();
  const server = await startServer({ ...place, ...options });
  onTestFinished(() => server.close());
  return {
    server,
    ...place,
    clock: server.clock,
    staff: await server.staff(),
    partner: await server.partner({ at: HOME }),
    photoFiles: () => filesIn(place.dataDir).filter((file) => file.endsWith(".jpg")),
  };
}

export const balanceOf = async (partner) => (await partner.ok("GET /wallet")).balancePaise;

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

/** How many of each value there are. */
export const tally = (values) =>
  values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {});

/** Every row of every table. */
export async function dump({ ctx: { db } }) {
  const rows = (table) => db.selectFrom(table).selectAll().execute();
  return Object.fromEntries(
    await Promise.all(Object.keys(COLUMNS).map(async (table) => [table, await rows(table)])),
  );
}
