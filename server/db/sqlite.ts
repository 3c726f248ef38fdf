import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  type SelectModifierNode,
  sql,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import type { Database } from "./database";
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

/** `file` may be ":memory:". */
export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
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
    wipeRemnants: () => sql`pragma wal_checkpoint(truncate)`.execute(db),
  };
}
