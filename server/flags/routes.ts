import { clearManySchema, deductSchema, payByHandSchema } from "core/schemas/flag";
import { pageQuery } from "core/schemas/queries";
import { route } from "../http/route";
import { listFlagged } from "./list";
import { clearFlags, clearJob, deduct, payByHand } from "./settle";

export const flagRoutes = [
  route({
    call: "GET /staff/flags",
    operationId: "listFlaggedJobs",
    summary: "Flagged jobs and late work, oldest first",
    access: "staff",
    query: pageQuery,
    handle: (ctx, { query }) => listFlagged(ctx, query.cursor),
  }),
  route({
    call: "POST /staff/flags/clear",
    operationId: "clearJobs",
    summary: "Clear several jobs at once, except any with a hold that `seen` lacks",
    access: "staff",
    body: clearManySchema,
    handle: (ctx, { body }) => clearFlags(ctx, body),
  }),
  route({
    call: "POST /staff/flags/{assignmentId}/clear",
    operationId: "clearJob",
    summary: "Clear whatever flags a job has now, and pay it if it is finished",
    access: "staff",
    handle: (ctx, { params }) => clearJob(ctx, params.assignmentId),
  }),
  route({
    call: "POST /staff/flags/{assignmentId}/deduct",
    operationId: "deduct",
    summary: "Pay finished work, less a deduction",
    access: "staff",
    body: deductSchema,
    handle: (ctx, { params, body }) => deduct(ctx, params.assignmentId, body),
  }),
  route({
    call: "POST /staff/assignments/{assignmentId}/pay",
    operationId: "payByHand",
    summary: "Pay an ended assignment by hand",
    access: "staff",
    body: payByHandSchema,
    handle: (ctx, { params, body }) => payByHand(ctx, params.assignmentId, body.note),
  }),
];
