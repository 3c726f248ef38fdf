import type { InferType } from "yup";
import type { exportQuery } from "../schemas/exports";

export const SHEET_TYPES = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv; charset=utf-8",
};

export type SheetFormat = keyof typeof SHEET_TYPES;

export const EXPORTS = ["totals", "ledger", "jobs"] as const;
export type ExportName = (typeof EXPORTS)[number];

export const exportFileName = (name: ExportName, { from, to }: { from?: string; to?: string }) =>
  [name, from && `from-${from}`, to && `to-${to}`].filter(Boolean).join("-");

export interface ExportCalls {
  "GET /staff/exports/jobs": { query: InferType<typeof exportQuery>; reply: Uint8Array };
  "GET /staff/exports/ledger": { query: InferType<typeof exportQuery>; reply: Uint8Array };
  "GET /staff/exports/totals": { query: InferType<typeof exportQuery>; reply: Uint8Array };
}
