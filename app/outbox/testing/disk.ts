import Sqlite from "better-sqlite3";

const NEVER = () => new Promise(() => {});
const toBuffer = (value) => (value instanceof Uint8Array ? Buffer.from(value) : value);

/** One account's file, which outlives the app. `onStatement` runs before each statement. */
export function createDisk(path = ":memory:") {
  const sqlite = new Sqlite(path);
  let connection = null;

  const disk = {
    sqlite,
    isFull: false,
    onStatement: () => {},
    /** Whether this statement runs, but misses its deadline. */
    losesAnswerTo: () => false,

    connect() {
      const own = (connection = {});
      const guarded =
        (work) =>
        async (sql, params = []) => {
          if (connection === own) disk.onStatement(sql);
          // A killed app never hears back.
          if (connection !== own) return NEVER();
          if (disk.isFull && /^(INSERT|DELETE)/.test(sql)) {
            throw new Error("database or disk is full");
          }
          const answer = work(sql, params.map(toBuffer));
          if (disk.losesAnswerTo(sql)) throw new DOMException("No answer", "TimeoutError");
          return answer;
        };
      return {
        exec: guarded((sql) => void sqlite.exec(sql)),
        run: guarded((sql, params) => void sqlite.prepare(sql).run(params)),
        all: guarded((sql, params) => sqlite.prepare(sql).all(params)),
      };
    },

    /** What a kill does: whatever was not committed is gone. */
    cut() {
      connection = null;
      if (sqlite.inTransaction) sqlite.exec("ROLLBACK");
    },

    waiting: () => sqlite.prepare("SELECT event FROM events").pluck().all().map(JSON.parse),
    sent: () => sqlite.prepare("SELECT lane -> 'sent' FROM jobs").pluck().all().flatMap(JSON.parse),
    photoIds: () => sqlite.prepare("SELECT id FROM photos").pluck().all(),
  };
  return disk;
}
