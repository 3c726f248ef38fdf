import { STARTER_PACKAGES } from "core/starterPackages";
import { toInstant } from "core/time";
import { sql } from "kysely";
import type { Database } from "./database";
import { format1 } from "./format1";
import { format2 } from "./format2";
import { format3 } from "./format3";
import type { MigratingDb, Migration } from "./migration";

/** A released migration never changes. A new format is one more entry. */
const MIGRATIONS: Migration[] = [format1, format2, format3];
export const FORMAT_VERSION = MIGRATIONS.length;

export function requireReadable(version: number): void {
  if (version <= FORMAT_VERSION) return;
  throw new Error(
    `The stored data is in format ${version}, and this version reads up to ${FORMAT_VERSION}. Install a newer version.`,
  );
}

/** Brings the database to the current format, in one transaction. */
export async function migrate(database: Database, nowMs: number): Promise<void> {
  await database.longTransaction(async (db) => {
    await sql`create table if not exists format (version integer not null)`.execute(db);
    const { version = 0 } = (await db.selectFrom("format").selectAll().executeTakeFirst()) ?? {};
    requireReadable(version);
    if (version === FORMAT_VERSION) return;

    for (const step of MIGRATIONS.slice(version).flatMap((steps) => steps(database.textType))) {
      await (typeof step === "string"
        ? sql.raw(step).execute(db)
        : step(db as unknown as MigratingDb, nowMs));
    }
    await db.deleteFrom("format").execute();
    await db.insertInto("format").values({ version: FORMAT_VERSION }).execute();
    if (version > 0) return;

    const starters = STARTER_PACKAGES.map(({ checklist, ...starter }) => ({
      ...starter,
      checklist: JSON.stringify(checklist),
      createdAt: toInstant(nowMs),
    }));
    await db.insertInto("packages").values(starters).execute();
  });
}
