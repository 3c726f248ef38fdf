import { jobsQuery, photoHeaderSchema, restoreSchema, statusSchema } from "core/schemas/job";
import { photoQuery } from "core/schemas/queries";
import { isActiveStaff } from "../http/access";
import { route } from "../http/route";
import { photoReply } from "../photos/send";
import { found } from "../refusal";
import { loadAssignment, loadOwnAssignment } from "./assignments";
import { recordSteps } from "./events";
import { listJobs } from "./list";
import { photoFileOf, recordPhoto } from "./photos";
import { restoreJob } from "./restore";
import { jobView } from "./views";

export const jobRoutes = [
  route({
    call: "GET /jobs",
    operationId: "listJobs",
    summary: "Unfinished and recent jobs, or with `since` those that have changed",
    access: "partner",
    query: jobsQuery,
    handle: (ctx, { me, query }) => listJobs(ctx, me.id, query),
  }),
  route({
    call: "GET /jobs/{assignmentId}",
    operationId: "readJob",
    summary: "One job, however old",
    access: "partner",
    handle: async (ctx, { me, params }) =>
      jobView(await loadOwnAssignment(ctx, me.id, params.assignmentId)),
  }),
  route({
    call: "POST /jobs/{assignmentId}/restore",
    operationId: "restoreJob",
    summary: "After a restore, read a job, or put back one that was accepted since the backup",
    access: "partner",
    body: restoreSchema,
    handle: async (ctx, { me, params, body }) =>
      jobView(await restoreJob(ctx, me.id, params.assignmentId, body)),
  }),
  route({
    call: "POST /bookings/{id}/status",
    operationId: "recordSteps",
    summary: "Apply a job's steps in order. Each gets a final outcome, and a repeat does nothing.",
    access: "partner",
    body: statusSchema,
    async handle(ctx, { me, params, body: { assignmentId, events, sentAt } }) {
      const address = { partnerId: me.id, bookingId: params.id, assignmentId };
      return jobView(await recordSteps(ctx, address, events, sentAt));
    },
  }),
  route({
    call: "POST /bookings/{id}/photos",
    operationId: "recordPhoto",
    summary: "Add a before or after photo. A repeat does nothing.",
    access: "partner",
    takes: "image",
    header: photoHeaderSchema,
    async handle(ctx, { me, params, header, bytes }) {
      const address = { partnerId: me.id, bookingId: params.id, assignmentId: header.assignmentId };
      return jobView(await recordPhoto(ctx, address, header, bytes));
    },
  }),
  route({
    call: "GET /jobs/{assignmentId}/photos/{photoId}",
    operationId: "readJobPhoto",
    summary: "A job's photo, for its partner and for staff",
    access: "approved",
    gives: "image",
    query: photoQuery,
    async handle(ctx, { me, params: { assignmentId, photoId }, query, reply }) {
      const { progress } = isActiveStaff(me)
        ? await loadAssignment(ctx, assignmentId)
        : await loadOwnAssignment(ctx, me.id, assignmentId);
      found(progress.photos.find(({ id }) => id === photoId));
      const file = await photoFileOf(ctx, assignmentId, photoId);
      return photoReply(reply, ctx.photos, file, query.size);
    },
  }),
];
