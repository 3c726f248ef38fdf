import { closeSync, fdatasyncSync, openSync, readSync, statSync, writeSync } from "node:fs";
import type Sqlite from "better-sqlite3";

// The only code that touches SQLite's files itself. Their layout is in sqlite.org/fileformat.html.

/** The size of a b-tree page's header, by the page's first byte. */
const HEADER_BYTES: Record<number, number> = { 2: 12, 5: 12, 10: 8, 13: 8 };
/** Other pages begin with a page number, whose first byte is 0 or 1 below this. */
const MAX_PAGES = 2 ** 25;
const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;
const ZEROS = Buffer.alloc(65_536);

/** The bytes between a b-tree page's list of cells and the cells. SQLite never reads them. */
function gapIn(page: Buffer): Buffer | undefined {
  const header = HEADER_BYTES[page[0]!];
  if (!header) return undefined;
  return page.subarray(header + 2 * page.readUInt16BE(3), page.readUInt16BE(5) || page.length);
}

/** Pages are numbered from 1. */
export function filesOf(connection: Sqlite.Database) {
  const setting = (name: string) => connection.pragma(name, { simple: true }) as number;
  // As SQLite has resolved it, since the log lies beside the real file and not beside a link.
  const [{ file: path }] = connection.pragma("database_list") as [{ file: string }];
  const pageBytes = setting("page_size");
  const logBytes = () => statSync(`${path}-wal`).size;
  let file: number | undefined;

  function zeroGap(number: number, page: Buffer) {
    file ??= openSync(path, "r+");
    const start = (number - 1) * pageBytes;
    if (readSync(file, page, 0, pageBytes, start) < pageBytes) return;
    const gap = gapIn(page);
    if (!gap || gap.equals(ZEROS.subarray(0, gap.length))) return;
    writeSync(file, ZEROS, 0, gap.length, start + gap.byteOffset - page.byteOffset);
  }

  return {
    isLogEmpty: () => logBytes() === 0,

    pagesInLog(): number[] {
      const log = openSync(`${path}-wal`, "r");
      const [number, pages] = [Buffer.alloc(4), [] as number[]];
      try {
        let at = LOG_HEADER_BYTES;
        for (; readSync(log, number, 0, 4, at) === 4; at += FRAME_HEADER_BYTES + pageBytes) {
          pages.push(number.readUInt32BE());
        }
        return pages;
      } finally {
        closeSync(log);
      }
    },

    /** Only with the write lock held and the log empty, when the file has each page's last state. */
    zeroGaps(pages: Iterable<number>) {
      if (setting("auto_vacuum") || setting("page_count") >= MAX_PAGES) {
        throw new Error("The file has auto_vacuum on or is over 128 GB, so it cannot be swept.");
      }
      const page = Buffer.alloc(pageBytes);
      for (const number of pages) zeroGap(number, page);
      if (file !== undefined) fdatasyncSync(file);
      // A cached page would bring its old gap back when it is next written.
      connection.pragma("shrink_memory");
    },

    /** Only after the connection has closed: closing any handle drops the process's file locks. */
    close() {
      if (file !== undefined) closeSync(file);
      file = undefined;
    },
  };
}
