import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { type Database, NAMED_TABLES } from "./database";
import type { Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 5000;
const MIGRATION_LOCK = 7_262_027;

export function openPostgres(url: string): Database {
  const types = new pg.TypeOverrides();
  // Counts, sums and paise would otherwise come as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // A lost connection also fails its query, which is where it is reported. Unheard, it would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    textType: 'text collate "C"',
    lockForMigration: (transaction) =>
      sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(transaction),
    // A plain vacuum frees the old rows but leaves their bytes.
    wipeRemnants: () => sql`vacuum (full, skip_locked) ${sql.raw(NAMED_TABLES.join())}`.execute(db),
  };
}
