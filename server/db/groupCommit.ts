import type Sqlite from "better-sqlite3";
import { CompiledQuery, type DatabaseConnection, SqliteDriver } from "kysely";
import { statementCache } from "./statements";

const run = async (connection: DatabaseConnection, text: string) =>
  void (await connection.executeQuery(CompiledQuery.raw(text)));

const undone = () => Object.assign(new Error("The write was undone."), { code: "SQLITE_BUSY" });

/**
 * A disk sync takes longer than most requests, so all that is written in one turn of the event loop
 * shares one: each transaction is a savepoint in a common one. Whoever has used the connection
 * meanwhile, if only to read, waits for that commit and fails with it. So nobody is ever told of
 * something that a power cut could take back.
 */
export class GroupCommitDriver extends SqliteDriver {
  readonly #sqlite: Sqlite.Database;
  /** Of the group that is open, if any. */
  #commit?: Promise<void>;
  #settle?: { resolve(): void; reject(error: unknown): void };
  #lastInLine = Promise.resolve();
  #leave = () => {};

  constructor(sqlite: Sqlite.Database) {
    const prepare = statementCache(sqlite);
    super({
      database: {
        close: () => sqlite.close(),
        get inTransaction() {
          return sqlite.inTransaction;
        },
        prepare: (text) => {
          if (/^(insert|update|delete) /.test(text)) this.#joinGroup();
          return prepare(text);
        },
      },
    });
    this.#sqlite = sqlite;
  }

  #joinGroup() {
    if (this.#sqlite.inTransaction) return;
    // The holder's transaction is gone, and this write would be committed without the rest of it.
    if (this.#commit) throw undone();
    this.#sqlite.exec("begin immediate");
    this.#commit = new Promise((resolve, reject) => (this.#settle = { resolve, reject }));
    // A group of one may fail before anyone waits for it.
    this.#commit.catch(() => {});
    setImmediate(() => void this.whenIdle(() => {}));
  }

  async #takeTurn() {
    const before = this.#lastInLine;
    let leave!: () => void;
    this.#lastInLine = new Promise((resolve) => (leave = resolve));
    await before;
    this.#leave = leave;
  }

  /** Runs `work` in its turn, with the connection in no transaction. */
  async whenIdle<Result>(work: () => Result): Promise<Result> {
    await this.#takeTurn();
    try {
      this.commitGroup();
      return work();
    } finally {
      this.#leave();
    }
  }

  /** Leaves the connection in no transaction. Call it while holding the connection. */
  commitGroup() {
    if (!this.#commit) return;
    this.#commit = undefined;
    try {
      this.#sqlite.exec("commit");
      this.#settle?.resolve();
    } catch (error) {
      this.#settle?.reject(error);
      if (this.#sqlite.inTransaction) this.#sqlite.exec("rollback");
    }
  }

  override async acquireConnection() {
    await this.#takeTurn();
    return super.acquireConnection();
  }

  override async releaseConnection() {
    if (this.#commit && !this.#sqlite.inTransaction) {
      // This holder met a full or failing disk, and SQLite undid the whole group.
      this.#commit = undefined;
      this.#settle?.reject(undone());
    }
    const commit = this.#commit;
    await super.releaseConnection();
    this.#leave();
    await commit;
  }

  override async beginTransaction(connection: DatabaseConnection) {
    this.#joinGroup();
    await run(connection, "savepoint own");
  }

  override commitTransaction(connection: DatabaseConnection) {
    return run(connection, "release own");
  }

  override async rollbackTransaction(connection: DatabaseConnection) {
    // If SQLite has undone it already, an error here would hide the cause.
    if (!this.#sqlite.inTransaction) return;
    await run(connection, "rollback to own");
    await run(connection, "release own");
  }

  override async destroy() {
    await this.whenIdle(() => {});
    await super.destroy();
  }
}
