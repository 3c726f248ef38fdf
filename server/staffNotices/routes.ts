import { staffNoticesQuery } from "core/schemas/staffNotice";
import { route } from "../http/route";
import { listStaffNotices, markHandled } from "./notices";

export const staffNoticeRoutes = [
  route({
    call: "GET /staff/notices",
    operationId: "listStaffNotices",
    summary: "Repeated cancellations, reported issues and deletion requests, newest first",
    access: "staff",
    query: staffNoticesQuery,
    handle: (ctx, { query }) => listStaffNotices(ctx, query),
  }),
  route({
    call: "POST /staff/notices/{id}/handled",
    operationId: "handleStaffNotice",
    summary: "Mark a notice handled",
    access: "staff",
    handle: (ctx, { params }) => markHandled(ctx, params.id),
  }),
];
