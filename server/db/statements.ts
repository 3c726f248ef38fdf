import type Sqlite from "better-sqlite3";
import type { PostgresPool, PostgresPoolClient, SqliteStatement } from "kysely";
import type pg from "pg";

// Kysely has each statement parsed and planned anew, which costs more than running most of ours.

const MOST_STATEMENTS = 500;

type RowMaker = (values: unknown[]) => object;

/**
 * Both drivers fill a row field by field, which takes a tenth of a list's time. This writes the
 * object literal for a statement's columns, whose names come from our SQL and never from a caller.
 */
function rowMaker(columns: { name: string }[]) {
  const fields = columns.map(({ name }, at) => `${JSON.stringify(name)}: values[${at}]`);
  return new Function("values", `return { ${fields.join()} }`) as RowMaker;
}

export function statementCache(connection: Sqlite.Database) {
  const statements = new Map<string, SqliteStatement>();
  return (text: string) => {
    const known = statements.get(text);
    if (known) return known;
    if (statements.size >= MOST_STATEMENTS) statements.clear();
    const statement = connection.prepare<unknown[], unknown[]>(text);
    if (statement.reader) {
      const all = statement.raw().all.bind(statement);
      const makeRow = rowMaker(statement.columns());
      Object.assign(statement, { all: (parameters: unknown[]) => all(parameters).map(makeRow) });
    }
    statements.set(text, statement);
    return statement;
  };
}

/** Above this, a statement is a bulk insert or a long list, whose text seldom comes again. */
const MOST_PARAMETERS = 40;

/** A pool whose connections keep their statements prepared, by giving each text a name. */
export function withNamedStatements(pool: pg.Pool): PostgresPool {
  const statements = new Map<string, { name: string; makeRow?: RowMaker }>();

  async function run(client: pg.PoolClient, text: string, values: unknown[]) {
    // One without parameters may be a cursor's fetch, whose columns change under the same text.
    const isWorthIt = values.length > 0 && values.length <= MOST_PARAMETERS;
    if (isWorthIt && !statements.has(text) && statements.size < MOST_STATEMENTS) {
      statements.set(text, { name: `s${statements.size}` });
    }
    const statement = statements.get(text);
    if (!statement) return client.query(text, values);
    const query = { name: statement.name, text, values, rowMode: "array" as const };
    const { command, rowCount, rows, fields } = await client.query(query);
    return { command, rowCount, rows: rows.map((statement.makeRow ??= rowMaker(fields))) };
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => run(client, text, values);
      // Kysely's other use of `query` is for streams, which are not set up.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}
