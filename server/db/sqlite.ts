import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  type RawBuilder,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import { BATCH_ROWS, type Database } from "./database";
import { scrubberOf } from "./scrub";
import type { Db, Tables } from "./tables";

export const SQLITE_FILE = "partner-workforce.sqlite";
const CACHED_STATEMENTS = 500;

class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** An immediate transaction already holds the one write lock, so row locks are left out. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (node.modifier !== "ForNoKeyUpdate") super.visitSelectModifier(node);
  }
}

/** Kysely prepares each statement anew, which costs more than running most of ours. */
function withStatementCache(connection: Sqlite.Database, close: () => void) {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close,
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(text: string) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

async function* batchesOf<Result>(connection: Sqlite.Database, query: CompiledQuery<Result>) {
  let batch: Result[] = [];
  for (const row of connection.prepare(query.sql).iterate(query.parameters)) {
    if (batch.push(row as Result) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** `file` may be ":memory:". */
export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  // Kysely hands out its one connection only between transactions.
  const scrubber = scrubberOf(connection, (work) => db.connection().execute(async () => work()));
  const database = withStatementCache(connection, () => {
    connection.close();
    scrubber.close();
  });
  const db: Db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new ImmediateDriver({ database }),
      createQueryCompiler: () => new LocklessCompiler(),
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });
  return {
    db,
    textType: "text",
    lockForMigration: async () => {},
    snapshot: (read) =>
      db.connection().execute(async (held) => {
        connection.exec("begin deferred");
        const batches = <Result>(query: RawBuilder<Result>) =>
          batchesOf(connection, query.compile(held));
        return read({ db: held, batches }).finally(() => connection.exec("rollback"));
      }),
    // A statement of many rows would first save each page that it touches, so as to undo itself.
    async insertBatch(_transaction, table, rows) {
      const columns = Object.keys(rows[0]!);
      const insert = database.prepare(
        `insert into "${table}" ("${columns.join('", "')}") values (${columns.map(() => "?").join()})`,
      );
      for (const row of rows) insert.run(Object.values(row));
    },
    wipeRemnants: scrubber.scrub,
  };
}
