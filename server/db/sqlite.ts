import Sqlite from "better-sqlite3";
import {
  type CompiledQuery,
  Kysely,
  type RawBuilder,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import { BATCH_ROWS, type Database } from "./database";
import { GroupCommitDriver } from "./groupCommit";
import { sweeperOf } from "./sweep";
import type { Db, Tables } from "./tables";

export const SQLITE_FILE = "partner-workforce.sqlite";

/** Queries are written for PostgreSQL, and differ here in one thing. */
class Compiler extends SqliteQueryCompiler {
  /** An immediate transaction already holds the one write lock, so row locks are left out. */
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (node.modifier !== "ForNoKeyUpdate") super.visitSelectModifier(node);
  }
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
  const sweeper = sweeperOf(connection, (work) => driver.whenIdle(work));
  const driver: GroupCommitDriver = new GroupCommitDriver(connection, () => {
    connection.close();
    sweeper.close();
  });
  const db: Db = new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createQueryCompiler: () => new Compiler(),
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });
  return {
    db,
    textType: "text",
    lockForMigration: async () => {},
    snapshot: (read) =>
      db.connection().execute((held) => {
        driver.commitGroup();
        connection.exec("begin deferred");
        const batches = <Result>(query: RawBuilder<Result>) =>
          batchesOf(connection, query.compile(held));
        return read({ db: held, batches }).finally(() => connection.exec("rollback"));
      }),
    // A statement of many rows would first save each page that it touches, so as to undo itself.
    async insertBatch(_transaction, table, rows) {
      const columns = Object.keys(rows[0]!);
      const insert = connection.prepare(
        `insert into "${table}" ("${columns.join('", "')}") values (${columns.map(() => "?").join()})`,
      );
      for (const row of rows) insert.run(Object.values(row));
    },
    async wipeRemnants(erase) {
      if (erase) await db.transaction().execute((held) => erase(held).then(sweeper.owe));
      await sweeper.sweep();
    },
  };
}
