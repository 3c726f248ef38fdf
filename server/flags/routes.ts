import { clearManySchema, deductSchema, payByHandSchema } from "core/schemas/flag";
import { pageQuery } from "core/schemas/queries";
import { route } from "../http/route";
import { reopenBooking } from "../jobs/lateWork";
import { clearJob, clearJobs, payByHand } from "./clear";
import { decideOne } from "./decision";
import { deduct } from "./deduct";
import { listFlagged, listVisits } from "./list";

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
    call: "GET /staff/flags/visits",
    operationId: "listFlaggedVisits",
    summary: "The same jobs, grouped by partner, place and date",
    access: "staff",
    query: pageQuery,
    handle: (ctx, { query }) => listVisits(ctx, query.cursor),
  }),
  route({
    call: "POST /staff/flags/clear",
    operationId: "clearJobs",
    summary: "Clear several jobs at once, except any that has changed from what `seen` says",
    access: "staff",
    body: clearManySchema,
    handle: (ctx, { body }) => clearJobs(ctx, body),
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
    summary: "Pay finished work less a deduction, or with `afterCredit` deduct from a paid job",
    access: "staff",
    body: deductSchema,
    handle: (ctx, { params, body }) => deduct(ctx, params.assignmentId, body),
  }),
  route({
    call: "POST /staff/assignments/{assignmentId}/pay",
    operationId: "payByHand",
    summary: "Pay by hand an ended assignment, or a job that awaits GPS",
    access: "staff",
    body: payByHandSchema,
    handle: (ctx, { params, body }) => payByHand(ctx, params.assignmentId, body),
  }),
  route({
    call: "POST /staff/assignments/{assignmentId}/reopen",
    operationId: "reopenBooking",
    summary: "Offer again a booking that this assignment's late work completed",
    access: "staff",
    handle: (ctx, { params }) => decideOne(ctx, params.assignmentId, reopenBooking),
  }),
];
