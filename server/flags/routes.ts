import type { FlaggedJob } from "core/api/staff";
import type { JobProgress } from "core/job/progress";
import { pageQuery } from "core/schemas/queries";
import { clearManySchema, deductSchema, payByHandSchema } from "core/schemas/staff";
import type { Context } from "../context";
import { mapPage, pageOf } from "../db/paging";
import { route } from "../http/route";
import { proofOf, selectNamedWork } from "../jobs/proof";
import { openFlagNames, photosView } from "../jobs/views";
import { clearFlags, deduct, payByHand } from "./settle";

async function listFlagged(ctx: Context, cursor?: string) {
  const page = await pageOf(
    selectNamedWork(ctx)
      .clearSelect()
      .select(["assignments.id", "reviewSince", "progress", "bookingId", "assignments.partnerId"])
      .select(["fullName as partnerName", "plate", "payoutAmountPaise"])
      .select(["date", "slotStart", "slotEnd"])
      .where("reviewSince", "is not", null),
    { by: ["reviewSince", "assignments.id"], direction: "asc" },
    cursor,
  );
  return mapPage(page, ({ id, reviewSince: _, progress: stored, ...booking }): FlaggedJob => {
    const progress = JSON.parse(stored) as JobProgress;
    const { status, flagDetails, endedReason, lateCompletedAt } = progress;
    return {
      assignmentId: id,
      ...booking,
      ...{ status, flagDetails, endedReason, lateCompletedAt },
      flags: openFlagNames(progress),
      photos: photosView({ id, progress }),
    };
  });
}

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
