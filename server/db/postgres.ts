import { Kysely, PostgresDialect, type RawBuilder, sql } from "kysely";
import pg from "pg";
import { BATCH_ROWS, type Database, type Row } from "./database";
import { withNamedStatements } from "./statements";
import type { Db, Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 5000;
const MIGRATION_LOCK = 7_262_027;
/** The tables that hold a partner's name and phone number, one row to an account. */
const NAMED_TABLES = ["partners", "credentials"];

async function* batchesOf<Result>(transaction: Db, query: RawBuilder<Result>) {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<Result>`fetch ${sql.lit(BATCH_ROWS)} from batches`.execute(
      transaction,
    );
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(transaction);
}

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
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withNamedStatements(pool) }),
  });
  return {
    db,
    textType: 'text collate "C"',
    lockForMigration: (transaction) =>
      sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(transaction),
    snapshot: (read) =>
      db
        .transaction()
        .setIsolationLevel("repeatable read")
        .execute((held) => read({ db: held, batches: (query) => batchesOf(held, query) })),
    insertBatch: (transaction, table, rows) =>
      (transaction as unknown as Kysely<Record<string, Row>>)
        .insertInto(table)
        .values(rows)
        .execute(),
    async wipeRemnants(erase) {
      await db.transaction().execute(erase);
      // A plain vacuum frees the old rows but leaves their bytes.
      await sql`vacuum (full, skip_locked) ${sql.raw(NAMED_TABLES.join())}`.execute(db);
    },
    vacuumIfOwed: async () => {},
  };
}
