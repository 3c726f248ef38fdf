import { messagesQuery } from "core/schemas/message";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { listMessages, markRead, readMessage } from "./inbox";

export const messageRoutes = [
  route({
    call: "GET /messages",
    operationId: "listMessages",
    summary:
      "The inbox, newest first, or the poll: the newest urgent message, and what has changed",
    access: "partner",
    query: messagesQuery,
    handle: (ctx, { me, query, request }) => listMessages(ctx, me, query, languageOf(request)),
  }),
  route({
    call: "GET /messages/{id}",
    operationId: "readMessage",
    summary: "One message",
    access: "partner",
    handle: (ctx, { me, params, request }) => readMessage(ctx, me, params.id, languageOf(request)),
  }),
  route({
    call: "POST /messages/{id}/read",
    operationId: "markMessageRead",
    summary: "Mark a message read",
    access: "partner",
    handle: (ctx, { me, params, request }) => markRead(ctx, me, params.id, languageOf(request)),
  }),
];
