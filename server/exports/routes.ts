import { exportFileName, type ExportName } from "core/api/exports";
import { LOCALES, type Text } from "core/locales/index";
import { exportQuery } from "core/schemas/exports";
import type { Context } from "../context";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { type Cell, sendSheet } from "../sheets/exportWriter";
import { JOB_COLUMNS, jobRows } from "./jobs";
import { LEDGER_COLUMNS, ledgerRows, TOTAL_COLUMNS, totalRows } from "./ledger";
import type { Period } from "./period";

interface Export {
  operationId: string;
  summary: string;
  columns: readonly (keyof Text["server"]["columns"])[];
  rows(ctx: Context, period: Period): AsyncIterable<Cell[]>;
}

const exportRoute = (name: ExportName, { columns, rows, ...described }: Export) =>
  route({
    call: `GET /staff/exports/${name}`,
    ...described,
    access: "staff",
    query: exportQuery,
    gives: "sheet",
    handle: (ctx, { query, request, reply }) =>
      sendSheet(reply, {
        name: exportFileName(name, query),
        format: query.format,
        columns: columns.map((column) => LOCALES[languageOf(request)].text.server.columns[column]),
        rows: rows(ctx, query),
      }),
  });

export const exportRoutes = [
  exportRoute("jobs", {
    operationId: "exportJobs",
    summary: "A sheet of the bookings on these dates, with who did each and what they were paid",
    columns: JOB_COLUMNS,
    rows: jobRows,
  }),
  exportRoute("ledger", {
    operationId: "exportLedger",
    summary: "A sheet of the wallet entries made on these dates",
    columns: LEDGER_COLUMNS,
    rows: ledgerRows,
  }),
  exportRoute("totals", {
    operationId: "exportTotals",
    summary: "A sheet of the ledger's totals on these dates, by partner",
    columns: TOTAL_COLUMNS,
    rows: totalRows,
  }),
];
