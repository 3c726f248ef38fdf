import { randomInt } from "node:crypto";
import type Sqlite from "better-sqlite3";
import { MINUTE_MS } from "core/time";
import { filesOf } from "./gaps";

// secure_delete zeroes a row where it is. A row that SQLite once moved also leaves a copy in the
// unused middle of its old page, which only VACUUM clears, and that stops all writing for minutes.
// So those gaps are zeroed a slice at a time, between requests. The file's `user_version` is not
// zero while a sweep is owed, so a crash cannot lose one.

const SLICE_PAGES = 512;
/** Several times as long as a slice takes, so that requests keep most of the thread. */
const PAUSE_MS = 20;
const READER_PAUSE_MS = 200;

/** `whenIdle` runs its work while the connection is in no transaction. */
export function sweeperOf(
  connection: Sqlite.Database,
  whenIdle: <Result>(work: () => Result) => Promise<Result>,
) {
  const setting = (name: string) => connection.pragma(name, { simple: true }) as number;
  const usualCheckpoint = setting("wal_autocheckpoint");
  const files = filesOf(connection);
  /** The `user_version` that the sweep in hand is for. */
  let debt = 0;
  let sweptPages = 0;
  let timer: NodeJS.Timeout | undefined;

  function setSwept(pages: number) {
    sweptPages = pages;
    // In the midst of a sweep, the log must keep all that is written from one slice to the next.
    connection.pragma(`wal_autocheckpoint = ${pages ? 0 : usualCheckpoint}`);
  }

  /** Runs `work` while the file holds every page and nobody can write. Gives undefined if it cannot. */
  function withFileAlone<Result>(work: () => Result): Result | undefined {
    const patience = setting("busy_timeout");
    connection.pragma("busy_timeout = 0");
    try {
      connection.pragma("wal_checkpoint(truncate)");
      return connection.transaction(() => (files.isLogEmpty() ? work() : undefined)).immediate();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "SQLITE_BUSY") throw error;
      return undefined;
    } finally {
      connection.pragma(`busy_timeout = ${patience}`);
    }
  }

  /** Gives how long to wait before the next slice, if there is one. */
  function sweepSlice(): number | undefined {
    if (!connection.open) return undefined;
    const soFar = sweptPages;
    // Whatever cuts this slice short, the sweep starts over.
    setSwept(0);
    if (!setting("user_version")) return undefined;
    // SQLite may renumber a page that it writes, and so carry a gap into the part already swept.
    const written = soFar ? files.pagesInLog() : [];
    const isFinished = withFileAlone(() => {
      const from = setting("user_version") === debt ? soFar : 0;
      debt = setting("user_version");
      const slice = Array.from({ length: SLICE_PAGES }, (_, index) => from + index + 1);
      files.zeroGaps(new Set([...written, ...slice]));
      const isLast = from + SLICE_PAGES >= setting("page_count");
      if (isLast) connection.pragma("user_version = 0");
      else setSwept(from + SLICE_PAGES);
      return isLast;
    });
    // Another process, such as a backup, is still reading the old rows.
    if (isFinished === undefined) return READER_PAUSE_MS;
    return isFinished ? undefined : PAUSE_MS;
  }

  async function sweep() {
    const pauseMs = await whenIdle(sweepSlice).catch((error: Error) => {
      process.emitWarning(`Erased data is still to be swept from the database. ${error.message}`);
      return MINUTE_MS;
    });
    clearTimeout(timer);
    if (pauseMs) timer = setTimeout(() => void sweep(), pauseMs).unref();
  }

  return {
    /** Call it within the transaction that erases. */
    owe() {
      if (!connection.memory) connection.pragma(`user_version = ${randomInt(1, 2 ** 31)}`);
    },
    /** Resolves after one slice of a sweep that is owed. The rest follow by themselves. */
    sweep,
    /** Call it after the connection has closed. */
    close: files.close,
  };
}
