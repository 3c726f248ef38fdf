import type { InferType } from "yup";
import type { sheetQuery } from "../schemas/exports";
import type { importQuery } from "../schemas/subscription";
import type { TimeWindow } from "../subscription/terms";
import type { LocalDate } from "../time";

/** `row` is the sheet's own row number, and `column` its own heading. */
export interface SheetProblem {
  row: number;
  column: string;
  message: string;
}

export interface ChangedRow {
  row: number;
  plate: string;
  columns: string[];
}

export interface ImportResult {
  created: number;
  updated: number;
  unchanged: number;
  /** The first thousand, in order of row. */
  problems: SheetProblem[];
  rowsWithProblems: number;
  /** False for a preview, and where problems stopped the import. */
  stored: boolean;
  newSites: number;
  /** The first few of the updated rows. */
  changes: ChangedRow[];
  /** Some cells, beside what they were taken to mean. */
  datesRead: { text: string; date: LocalDate }[];
  timesRead: { text: string; window: TimeWindow }[];
  ignoredColumns: string[];
  /** Other sheets of the workbook that have these columns too. Only the first is read. */
  ignoredSheets: string[];
}

export interface ImportCalls {
  "GET /staff/subscriptions/template": { query: InferType<typeof sheetQuery>; reply: Uint8Array };
  "POST /staff/subscriptions/import": {
    query: InferType<typeof importQuery>;
    bytes: Uint8Array;
    reply: ImportResult;
  };
}
