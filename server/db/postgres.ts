import { SECOND_MS } from "core/time";
import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { BATCH_ROWS, type Database, type Row, type Selection } from "./database";
import { withNamedStatements } from "./statements";
import type { Db, Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
/**
 * PostgreSQL ends the transaction of a server that has frozen, and does so before those who wait
 * for its locks give up.
 */
const TIME_LIMITS = `set idle_in_transaction_session_timeout = '8s'; set lock_timeout = '10s';
  set statement_timeout = '25s'`;
/** For when it is PostgreSQL that has frozen. */
const REPLY_TIMEOUT_MS = 30 * SECOND_MS;
const LONG_TRANSACTION_LOCK = 7_262_027;
/** The tables that hold a partner's name and phone number, one row to an account. */
const NAMED_TABLES = ["partners", "credentials"];

async function* batchesOf<Result>(transaction: Db, query: Selection<Result>) {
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

function connect(url: string, settings?: pg.PoolConfig): Db {
  const types = new pg.TypeOverrides();
  // Counts, sums and paise would otherwise come as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
    ...settings,
  });
  // A lost connection also fails its query, which is where it is reported. Unheard, it would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: withNamedStatements(pool) }) });
}

export function openPostgres(url: string): Database {
  const db = connect(url, {
    query_timeout: REPLY_TIMEOUT_MS,
    // A statement, since a pooler refuses these as parameters of the connection. The pool awaits it.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises
    onConnect: (client) => client.query(TIME_LIMITS),
  });

  /** A migration or a copy takes as long as the data needs, on a connection of its own. */
  function withNoTimeLimit<Result>(work: (patient: Db) => Promise<Result>) {
    const patient = connect(url);
    return work(patient).finally(() => patient.destroy());
  }

  return {
    db,
    textType: 'text collate "C"',
    longTransaction: (work) =>
      withNoTimeLimit((patient) =>
        patient.transaction().execute(async (held) => {
          await sql`select pg_advisory_xact_lock(${sql.lit(LONG_TRANSACTION_LOCK)})`.execute(held);
          await work(held);
        }),
      ),
    snapshot: (read) =>
      withNoTimeLimit((patient) =>
        patient
          .transaction()
          .setIsolationLevel("repeatable read")
          .execute((held) => read({ db: held, batches: (query) => batchesOf(held, query) })),
      ),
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
