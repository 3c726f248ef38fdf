import { staffNoticesQuery } from "core/schemas/staffNotice";
import { inTransaction } from "../context";
import { route } from "../http/route";
import { listStaffNotices, readStaffNotice } from "./list";
import { markHandled } from "./notices";

export const staffNoticeRoutes = [
  route({
    call: "GET /staff/notices",
    operationId: "listStaffNotices",
    summary: "Reports, doubtful proof, cancellations and deletion requests, newest first",
    access: "staff",
    query: staffNoticesQuery,
    handle: (ctx, { query }) => listStaffNotices(ctx, query),
  }),
  route({
    call: "POST /staff/notices/{id}/handled",
    operationId: "handleStaffNotice",
    summary: "Mark a notice handled",
    access: "staff",
    async handle(ctx, { params }) {
      await inTransaction(ctx, (tx) => markHandled(tx, params.id));
      return readStaffNotice(ctx, params.id);
    },
  }),
];
