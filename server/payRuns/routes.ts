import { sheetQuery } from "core/schemas/exports";
import { payRunPaidSchema, payRunSchema } from "core/schemas/payRun";
import { pageQuery } from "core/schemas/queries";
import { route } from "../http/route";
import { sendSheet } from "../sheets/exportWriter";
import { markPayRunPaid, startPayRun } from "./actions";
import { nextPayRun } from "./next";
import { listPayRuns, payRunWithPayouts, readPayRun } from "./queries";
import { bankSheet } from "./sheet";

export const payRunRoutes = [
  route({
    call: "GET /staff/pay-runs",
    operationId: "listPayRuns",
    summary: "Pay runs, newest first",
    access: "staff",
    query: pageQuery,
    handle: (ctx, { query }) => listPayRuns(ctx, query.cursor),
  }),
  route({
    call: "GET /staff/pay-runs/next",
    operationId: "previewPayRun",
    summary: "What a pay run would pay now, with who has no bank details or proof to look at",
    access: "staff",
    handle: (ctx) => nextPayRun(ctx),
  }),
  route({
    call: "POST /staff/pay-runs",
    operationId: "startPayRun",
    summary: "Create a payout for every balance above zero",
    access: "staff",
    body: payRunSchema,
    async handle(ctx, { body }) {
      await startPayRun(ctx, body);
      return readPayRun(ctx, body.id);
    },
  }),
  route({
    call: "GET /staff/pay-runs/{id}",
    operationId: "readPayRun",
    summary: "One pay run, with its payouts",
    access: "staff",
    handle: (ctx, { params }) => payRunWithPayouts(ctx, params.id),
  }),
  route({
    call: "GET /staff/pay-runs/{id}/sheet",
    operationId: "readPayRunSheet",
    summary: "A sheet for the bank, of the run's payouts that are still requested",
    access: "staff",
    gives: "sheet",
    query: sheetQuery,
    handle: async (ctx, { params, query, reply }) =>
      sendSheet(reply, { ...bankSheet(await payRunWithPayouts(ctx, params.id)), ...query }),
  }),
  route({
    call: "POST /staff/pay-runs/{id}/paid",
    operationId: "markPayRunPaid",
    summary: "Mark the given payouts of a run paid, or all that are unpaid",
    access: "staff",
    body: payRunPaidSchema,
    async handle(ctx, { params, body }) {
      await markPayRunPaid(ctx, params.id, body);
      return readPayRun(ctx, params.id);
    },
  }),
];
