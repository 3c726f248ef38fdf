import { noticesQuery } from "core/schemas/queries";
import { route } from "../http/route";
import { listNotices, markHandled } from "./notices";

export const noticeRoutes = [
  route({
    call: "GET /staff/notices",
    summary: "Repeated cancellations, reported issues and deletion requests, newest first",
    access: "staff",
    query: noticesQuery,
    handle: (ctx, { query }) => listNotices(ctx, query),
  }),
  route({
    call: "POST /staff/notices/{id}/handled",
    summary: "Mark a notice handled",
    access: "staff",
    handle: (ctx, { params }) => markHandled(ctx, params.id),
  }),
];
