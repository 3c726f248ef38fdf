import { sheetQuery } from "core/schemas/exports";
import { importQuery } from "core/schemas/subscription";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { TEMPLATE_HEADINGS } from "./columns";
import { sendSheet } from "./exportWriter";
import { importSheet } from "./import";

export const sheetRoutes = [
  route({
    call: "GET /staff/subscriptions/template",
    operationId: "readImportTemplate",
    summary: "An empty sheet with the import's columns",
    access: "staff",
    query: sheetQuery,
    gives: "sheet",
    handle: (_ctx, { query: { format }, reply }) =>
      sendSheet(reply, { name: "subscriptions", format, columns: TEMPLATE_HEADINGS, rows: [] }),
  }),
  route({
    call: "POST /staff/subscriptions/import",
    operationId: "importSubscriptions",
    summary: "Preview an XLSX or CSV file of subscriptions, or with commit=true store it",
    access: "staff",
    query: importQuery,
    takes: "sheet",
    handle: (ctx, { me, query, bytes, request }) =>
      importSheet(ctx, bytes, {
        commit: query.commit === "true",
        skipProblems: query.skipProblems === "true",
        createdBy: me.id,
        language: languageOf(request),
      }),
  }),
];
