import { closeSync, fdatasyncSync, openSync, readSync, statSync, writeSync } from "node:fs";
import { setImmediate, setTimeout } from "node:timers/promises";
import type Sqlite from "better-sqlite3";

// secure_delete zeroes a row where it is. A row that SQLite once moved also leaves a copy in the
// unused middle of its old page, which only VACUUM clears, and that stops all writing for minutes.
// So those gaps are zeroed here, a slice at a time. The layout is in sqlite.org/fileformat.html.

const SLICE_BYTES = 2 * 1024 * 1024;
const RETRY_MS = 200;
const RETRIES = 150;
/** The size of a b-tree page's header, by the page's first byte. */
const HEADER_BYTES: Record<number, number> = { 2: 12, 5: 12, 10: 8, 13: 8 };
/** Other pages begin with a page number, whose first byte is 0 or 1 below this. */
const MAX_PAGES = 2 ** 25;
const ZEROS = Buffer.alloc(65_536);

/** The bytes between a b-tree page's list of cells and the cells. SQLite never reads them. */
function gapIn(page: Buffer): Buffer | undefined {
  const header = HEADER_BYTES[page[0]!];
  if (!header) return undefined;
  return page.subarray(header + 2 * page.readUInt16BE(3), page.readUInt16BE(5) || page.length);
}

/** `whenIdle` runs its work while the connection is in no transaction. */
export function scrubberOf(
  connection: Sqlite.Database,
  whenIdle: <Result>(work: () => Result) => Promise<Result>,
) {
  const setting = (name: string) => connection.pragma(name, { simple: true }) as number;
  let file: number | undefined;

  /** Runs `work` while the file holds every page and nobody can write. Gives undefined if it cannot. */
  function withFileAlone<Result>(work: () => Result): Result | undefined {
    const patience = setting("busy_timeout");
    const isLogEmpty = () => statSync(`${connection.name}-wal`).size === 0;
    connection.pragma("busy_timeout = 0");
    try {
      connection.pragma("wal_checkpoint(truncate)");
      return connection.transaction(() => (isLogEmpty() ? work() : undefined)).immediate();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "SQLITE_BUSY") throw error;
      return undefined;
    } finally {
      connection.pragma(`busy_timeout = ${patience}`);
    }
  }

  /** Says whether the file goes on after this slice. */
  function scrubSlice(from: number): boolean {
    // In such a file, a b-tree page cannot be told by its first byte.
    if (setting("auto_vacuum") || setting("page_count") >= MAX_PAGES) return false;
    file ??= openSync(connection.name, "r+");
    const pageBytes = setting("page_size");
    const slice = Buffer.alloc(SLICE_BYTES);
    const length = readSync(file, slice, 0, SLICE_BYTES, from);
    for (let at = 0; at + pageBytes <= length; at += pageBytes) {
      const gap = gapIn(slice.subarray(at, at + pageBytes));
      if (!gap || gap.equals(ZEROS.subarray(0, gap.length))) continue;
      writeSync(file, ZEROS, 0, gap.length, from + gap.byteOffset - slice.byteOffset);
    }
    fdatasyncSync(file);
    // A cached page would bring its old gap back when it is next written.
    connection.pragma("shrink_memory");
    return length === SLICE_BYTES;
  }

  return {
    async scrub() {
      if (connection.memory) return;
      for (let from = 0, tries = 0; tries < RETRIES;) {
        const goesOn = await whenIdle(() => withFileAlone(() => scrubSlice(from)));
        if (goesOn === false) return;
        [from, tries] = goesOn ? [from + SLICE_BYTES, 0] : [from, tries + 1];
        await (goesOn ? setImmediate() : setTimeout(RETRY_MS));
      }
      // Another process, such as a backup, is still reading the old rows.
      throw Object.assign(new Error("The database is being read."), { code: "SQLITE_BUSY" });
    },
    /** Only after the connection has closed: closing any handle drops the process's file locks. */
    close() {
      if (file !== undefined) closeSync(file);
      file = undefined;
    },
  };
}
