import { audienceQuery, broadcastSchema } from "core/schemas/broadcast";
import { messagesQuery } from "core/schemas/message";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { broadcast, countAudience } from "./broadcast";
import { listMessages, markRead, messageView } from "./inbox";

export const messageRoutes = [
  route({
    call: "GET /messages",
    summary: "The inbox, newest first, or only the newest urgent message that is unread",
    access: "partner",
    query: messagesQuery,
    handle: (ctx, { me, query, request }) => listMessages(ctx, me, query, languageOf(request)),
  }),
  route({
    call: "POST /messages/{id}/read",
    summary: "Mark a message read",
    access: "partner",
    handle: (ctx, { me, params, request }) => markRead(ctx, me, params.id, languageOf(request)),
  }),
  route({
    call: "GET /staff/messages/audience",
    summary: "How many partners a broadcast would reach",
    access: "staff",
    query: audienceQuery,
    handle: (ctx, { query }) => countAudience(ctx, query.audienceCity),
  }),
  route({
    call: "POST /staff/messages",
    summary: "Send a message to all partners, or to one city's",
    access: "staff",
    body: broadcastSchema,
    handle: async (ctx, { me, body, request }) =>
      messageView(await broadcast(ctx, body, me.id), languageOf(request)),
  }),
];
