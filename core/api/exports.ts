import type { InferType } from "yup";
import type { exportQuery } from "../schemas/exports";

export const SHEET_TYPES = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv; charset=utf-8",
};

export type SheetFormat = keyof typeof SHEET_TYPES;

export interface ExportCalls {
  "GET /staff/exports/jobs": { query: InferType<typeof exportQuery>; reply: Uint8Array };
  "GET /staff/exports/ledger": { query: InferType<typeof exportQuery>; reply: Uint8Array };
  "GET /staff/exports/totals": { query: InferType<typeof exportQuery>; reply: Uint8Array };
}
