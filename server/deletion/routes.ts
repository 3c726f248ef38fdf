import { deletionStatusSchema } from "core/schemas/partner";
import { pageQuery } from "core/schemas/queries";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { listRequests, moveRequest, requestDeletion } from "./requests";

export const deletionRoutes = [
  route({
    call: "GET /deletion-requests",
    operationId: "listOwnDeletionRequests",
    summary: "The caller's deletion request, if any",
    access: "account",
    handle: (ctx, { me }) => listRequests(ctx, { partnerId: me.id }),
  }),
  route({
    call: "POST /deletion-requests",
    operationId: "requestDeletion",
    summary: "Ask for the caller's data to be deleted",
    access: "account",
    handle: (ctx, { me }) => requestDeletion(ctx, me.id),
  }),
  route({
    call: "POST /staff/partners/{id}/deletion-request",
    operationId: "recordDeletionRequest",
    summary: "Record a deletion request that a partner made outside the app",
    access: "staff",
    handle: (ctx, { params }) => requestDeletion(ctx, params.id),
  }),
  route({
    call: "GET /staff/deletion-requests",
    operationId: "listDeletionRequests",
    summary: "Deletion requests, newest first, with what each waits for",
    access: "staff",
    query: pageQuery,
    handle: (ctx, { query }) => listRequests(ctx, query),
  }),
  route({
    call: "POST /staff/deletion-requests/{id}/status",
    operationId: "moveDeletionRequest",
    summary: "Move a request on. Done erases the partner's data, and is final.",
    access: "staff",
    body: deletionStatusSchema,
    handle: (ctx, { params, body, request }) =>
      moveRequest(ctx, params.id, body, languageOf(request)),
  }),
];
