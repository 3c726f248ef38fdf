import { pipeline, Readable } from "node:stream";
import { SHEET_TYPES, type SheetFormat } from "core/api/exports";
import { stringify } from "csv-stringify";
import type { FastifyReply } from "fastify";
import XlsxWriter from "xlsx-write-stream";

/** Text stays text, whatever it looks like. */
export type Cell = string | number | null;

interface Sheet {
  /** The file's name, without its ending. Ours, and never a user's text. */
  name: string;
  format?: SheetFormat;
  columns: string[];
  rows: Iterable<Cell[]> | AsyncIterable<Cell[]>;
}

export const rupees = (paise: number): number => paise / 100;

async function* lines({ columns, rows }: Sheet) {
  yield columns;
  yield* rows;
}

// Without the byte order mark, Excel reads a CSV file's Hindi as Windows-1252.
const writerOf = (format: SheetFormat) =>
  format === "csv"
    ? stringify({
        bom: true,
        escape_formulas: true,
        record_delimiter: "windows",
        quoted_match: /[\r\n]/,
      })
    : new XlsxWriter({ shouldFormat: false });

/** Streams the rows, so that memory does not grow with the sheet. */
export function sendSheet(reply: FastifyReply, sheet: Sheet): NodeJS.ReadableStream {
  const { name, format = "xlsx" } = sheet;
  reply
    .type(SHEET_TYPES[format])
    .header("content-disposition", `attachment; filename="${name}.${format}"`);
  // A failure destroys the stream, and Fastify then logs it and cuts the download off.
  return pipeline(Readable.from(lines(sheet)), writerOf(format), () => {});
}
