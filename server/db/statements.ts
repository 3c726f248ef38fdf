import type Sqlite from "better-sqlite3";
import type { PostgresPool, PostgresPoolClient, SqliteStatement } from "kysely";
import pg from "pg";

// Kysely has each statement parsed and planned anew, which costs more than running most of ours.

const MOST_STATEMENTS = 500;

/** Both drivers take several times as long to make a row's object as this does from its values. */
const rowMaker = (columns: { name: string }[]) => (values: unknown[]) => {
  const row: Record<string, unknown> = {};
  columns.forEach(({ name }, at) => (row[name] = values[at]));
  return row;
};

function withRowsFromValues(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const rowOf = rowMaker(statement.columns());
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(rowOf),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield rowOf(values);
    },
  };
}

export function statementCache(connection: Sqlite.Database) {
  const statements = new Map<string, SqliteStatement>();
  return (text: string) => {
    const known = statements.get(text);
    if (known) return known;
    if (statements.size >= MOST_STATEMENTS) statements.clear();
    const prepared = connection.prepare<unknown[], unknown[]>(text);
    const statement = prepared.reader ? withRowsFromValues(prepared) : prepared;
    statements.set(text, statement);
    return statement;
  };
}

/** Above this, a statement is a bulk insert or a long list, whose text seldom comes again. */
const MOST_PARAMETERS = 40;

/** A pool whose connections keep their statements prepared, by giving each text a name. */
export function withNamedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string, values: unknown[]) {
    // One without parameters may be a cursor's fetch, whose columns change under the same text.
    const isWorthIt = values.length > 0 && values.length <= MOST_PARAMETERS;
    if (isWorthIt && !names.has(text) && names.size < MOST_STATEMENTS) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  async function run(client: pg.PoolClient, text: string, values: unknown[]) {
    const name = nameOf(text, values);
    if (!name) return client.query(text, values);
    const result = await client.query({ name, text, values, rowMode: "array" });
    const { command, rowCount, rows, fields } = result;
    return { command, rowCount, rows: rows.map(rowMaker(fields)) };
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        run(client, text, values).catch((error: Error) => {
          // Unless PostgreSQL itself refused, the connection may be stuck inside a transaction.
          if (!(error instanceof pg.DatabaseError)) void client.end();
          throw error;
        });
      // Kysely's other use of `query` is for streams, which are not set up.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}
