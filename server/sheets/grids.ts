import chardet from "chardet";
import { type Problem, problem } from "core/problem";
import { MEGABYTE, SHEET_LIMITS } from "core/sheet";
import { MINUTE_MS, toInstant } from "core/time";
import { CsvError, type Options, parse } from "csv-parse/sync";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import readWorkbook from "read-excel-file/node";

/** The headings are looked for in so many rows from the top. */
const TOP_ROWS = 50;
const ZIP_SIGNATURE = "PK\x03\x04";
const ENCODINGS: Record<string, string> = {
  "UTF-8": "utf8",
  "UTF-16LE": "utf16le",
  "UTF-16BE": "utf16be",
  "ISO-8859-1": "windows1252",
  "windows-1252": "windows1252",
};

export class Unreadable extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

/** Cells as text, from row 1. A date or time cell is an ISO instant, to the minute. */
export interface Grid {
  name: string;
  top: string[][];
  all(): string[][];
}

function textOf(cell: unknown): string {
  // The reader gives times up to a millisecond short.
  if (cell instanceof Date) return toInstant(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  // A spreadsheet shows 15 digits, and a formula's result has noise beyond them.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  return String(cell ?? "");
}

/** The workbook with its parts unpacked, none to more than the size that it declares. */
function unpacked(bytes: Buffer): Buffer {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isRead = /\.(xml|rels)$/.test(name);
      if (isRead) size += originalSize;
      if (size > SHEET_LIMITS.unpackedMegabytes * MEGABYTE) {
        throw new Unreadable(problem("sheet_expands"));
      }
      return isRead;
    },
  });
  // The reader knows only Excel's spelling of this, and would date LibreOffice's four years early.
  const settings = strFromU8(parts["xl/workbook.xml"]!).replace('date1904="true"', 'date1904="1"');
  return Buffer.from(zipSync({ ...parts, "xl/workbook.xml": strToU8(settings) }, { level: 0 }));
}

async function workbookGrids(bytes: Buffer): Promise<Grid[]> {
  const asText = (rows: unknown[][]) => rows.map((row) => row.map(textOf));
  return (await readWorkbook(unpacked(bytes))).map(({ sheet, data }) => ({
    name: sheet,
    top: asText(data.slice(0, TOP_ROWS)),
    all: () => asText(data),
  }));
}

/** The file as each separator would split it. As among sheets, the headings tell which is meant. */
function textGrids(bytes: Buffer): Grid[] {
  const encoding = chardet.analyse(bytes).find(({ name }) => name in ENCODINGS)?.name ?? "UTF-8";
  const text = iconv.decode(bytes, ENCODINGS[encoding]!);
  return [",", ";", "\t"].map((delimiter) => {
    const options: Options = {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_quotes: true,
      relax_column_count: true,
      ltrim: true,
    };
    function all() {
      try {
        return parse(text, options);
      } catch (error) {
        if (!(error instanceof CsvError) || error.code !== "CSV_QUOTE_NOT_CLOSED") throw error;
        throw new Unreadable(problem("sheet_open_quote", { row: Number(error.records) + 1 }));
      }
    }
    const top = parse(text, { ...options, to: TOP_ROWS, skip_records_with_error: true });
    return { name: "", top, all };
  });
}

export const gridsIn = async (bytes: Buffer): Promise<Grid[]> =>
  bytes.toString("latin1", 0, 4) === ZIP_SIGNATURE ? workbookGrids(bytes) : textGrids(bytes);
