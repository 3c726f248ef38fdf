import { setImmediate } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import {
  type CompiledQuery,
  Kysely,
  type Driver,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import { BATCH_ROWS, type Database, type Snapshot } from "./database";
import { GroupCommitDriver } from "./groupCommit";
import { keepPrivate, markAsServed } from "./sqliteFile";
import type { Db, Tables } from "./tables";
import { emptyLog, oweVacuum, vacuumIfOwed } from "./vacuum";

export const SQLITE_FILE = "partner-workforce.sqlite";

const ROW_LOCKS = ["ForUpdate", "ForNoKeyUpdate", "ForKeyShare", "SkipLocked"];

/** Queries are written for PostgreSQL, and differ here in one thing. */
class Compiler extends SqliteQueryCompiler {
  /** An immediate transaction already holds the one write lock, so row locks are left out. */
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (!ROW_LOCKS.includes(node.modifier ?? "")) super.visitSelectModifier(node);
  }
}

const queryingThrough = (driver: Driver): Db =>
  new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createQueryCompiler: () => new Compiler(),
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });

async function* batchesOf<Result>(connection: Sqlite.Database, query: CompiledQuery<Result>) {
  let batch: Result[] = [];
  for (const row of connection.prepare(query.sql).iterate(query.parameters)) {
    if (batch.push(row as Result) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
    // SQLite reads on this thread, so other calls are let in between batches.
    await setImmediate();
  }
  if (batch.length > 0) yield batch;
}

/** Reads in one transaction, and then closes the connection. */
async function readThrough<Result>(
  reader: Sqlite.Database,
  read: (snapshot: Snapshot) => Promise<Result>,
) {
  const db = queryingThrough(new SqliteDriver({ database: reader }));
  try {
    reader.exec("begin");
    return await read({ db, batches: (query) => batchesOf(reader, query.compile(db)) });
  } finally {
    reader.close();
  }
}

/** `file` may be ":memory:". */
export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  if (!connection.memory) keepPrivate(file);
  markAsServed(connection);
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  const driver = new GroupCommitDriver(connection);
  const db = queryingThrough(driver);
  // A database in memory cannot be opened twice, so its reader gets a copy. Going through `db` also
  // starts it, without which `destroy` would not close the connection.
  const openReader = () =>
    db.connection().execute(async () => {
      driver.commitGroup();
      return new Sqlite(connection.memory ? connection.serialize() : file, { readonly: true });
    });
  return {
    db,
    textType: "text",
    longTransaction: (work) => db.transaction().execute(work),
    snapshot: async (read) => readThrough(await openReader(), read),
    // A statement of many rows would first save each page that it touches, so as to undo itself.
    async insertBatch(_transaction, table, rows) {
      const columns = Object.keys(rows[0]!);
      const insert = connection.prepare(
        `insert into "${table}" ("${columns.join('", "')}") values (${columns.map(() => "?").join()})`,
      );
      for (const row of rows) insert.run(Object.values(row));
    },
    async wipeRemnants(erase) {
      await db.transaction().execute((held) => erase(held).then(() => oweVacuum(connection)));
      await driver.whenIdle(() => emptyLog(connection));
    },
    vacuumIfOwed: () => driver.whenIdle(() => vacuumIfOwed(connection)),
  };
}
