import { audienceQuery, broadcastSchema } from "core/schemas/broadcast";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { messageView } from "../messages/inbox";
import { broadcast, countAudience } from "./send";

export const broadcastRoutes = [
  route({
    call: "GET /staff/messages/audience",
    operationId: "countAudience",
    summary: "How many partners a broadcast would reach",
    access: "staff",
    query: audienceQuery,
    handle: (ctx, { query }) => countAudience(ctx, query.audienceCity),
  }),
  route({
    call: "POST /staff/messages",
    operationId: "broadcast",
    summary: "Send a message to all partners, or to one city's",
    access: "staff",
    body: broadcastSchema,
    handle: async (ctx, { me, body, request }) =>
      messageView(await broadcast(ctx, body, me.id), languageOf(request)),
  }),
];
