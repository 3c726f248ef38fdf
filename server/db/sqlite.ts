import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import { type Database, NAMED_TABLES } from "./database";
import type { Tables } from "./tables";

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
function withStatementCache(connection: Sqlite.Database) {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void connection.close(),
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

/**
 * secure_delete zeroes a row where it is, but not the copies left where it used to be. VACUUM would
 * clear those and stop the server for minutes, so only these small tables are written afresh.
 */
function rewriteNamedTables(connection: Sqlite.Database) {
  const rewrite = connection.transaction(() => {
    for (const table of NAMED_TABLES) {
      connection.exec(`create temp table copy as select * from ${table}; delete from ${table};
        insert into ${table} select * from temp.copy; drop table temp.copy`);
    }
  });
  connection.pragma("foreign_keys = OFF");
  try {
    rewrite.immediate();
  } finally {
    connection.pragma("foreign_keys = ON");
  }
  connection.pragma("wal_checkpoint(truncate)");
}

/** `file` may be ":memory:". */
export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new ImmediateDriver({ database: withStatementCache(connection) }),
      createQueryCompiler: () => new LocklessCompiler(),
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });
  return {
    db,
    textType: "text",
    lockForMigration: async () => {},
    // Kysely hands out its one connection only between transactions.
    wipeRemnants: () => db.connection().execute(async () => rewriteNamedTables(connection)),
  };
}
