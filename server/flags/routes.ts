import { pageQuery } from "core/schemas/queries";
import { clearManySchema, deductSchema, payByHandSchema } from "core/schemas/staff";
import type { Context } from "../context";
import { route } from "../http/route";
import { proofOf } from "../jobs/proof";
import { listFlagged } from "./list";
import { clearFlags, deduct, payByHand } from "./settle";

const assignment = async (ctx: Context, id: string) => (await proofOf(ctx, "id", id))[0];

export const flagRoutes = [
  route({
    call: "GET /staff/flags",
    summary: "Flagged jobs and late work, oldest first",
    access: "staff",
    query: pageQuery,
    handle: (ctx, { query }) => listFlagged(ctx, query.cursor),
  }),
  route({
    call: "POST /staff/flags/clear",
    summary: "Clear several jobs at once, except any with a hold that `seen` lacks",
    access: "staff",
    body: clearManySchema,
    handle: (ctx, { body }) => clearFlags(ctx, body),
  }),
  route({
    call: "POST /staff/flags/{assignmentId}/clear",
    summary: "Clear whatever flags a job has now, and pay it if it is finished",
    access: "staff",
    async handle(ctx, { params: { assignmentId } }) {
      await clearFlags(ctx, { assignmentIds: [assignmentId] });
      return assignment(ctx, assignmentId);
    },
  }),
  route({
    call: "POST /staff/flags/{assignmentId}/deduct",
    summary: "Pay finished work, less a deduction",
    access: "staff",
    body: deductSchema,
    async handle(ctx, { params: { assignmentId }, body }) {
      await deduct(ctx, assignmentId, body);
      return assignment(ctx, assignmentId);
    },
  }),
  route({
    call: "POST /staff/assignments/{assignmentId}/pay",
    summary: "Pay an ended assignment by hand",
    access: "staff",
    body: payByHandSchema,
    async handle(ctx, { params: { assignmentId }, body }) {
      await payByHand(ctx, assignmentId, body.note);
      return assignment(ctx, assignmentId);
    },
  }),
];
