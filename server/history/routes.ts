import { historyQuery } from "core/schemas/history";
import { route } from "../http/route";
import { listHistory } from "./queries";

export const historyRoutes = [
  route({
    call: "GET /staff/history",
    operationId: "listHistory",
    summary: "What staff have done, newest first: all of it, or to one partner, booking or payout",
    access: "staff",
    query: historyQuery,
    handle: (ctx, { query }) => listHistory(ctx, query),
  }),
];
