import { memberSchema, membersQuery } from "core/schemas/member";
import { route } from "../http/route";
import { addMember, listMembers, removeMember } from "./members";

export const memberRoutes = [
  route({
    call: "GET /staff/members",
    operationId: "listMembers",
    summary: "Staff accounts, newest first",
    access: "staff",
    query: membersQuery,
    handle: (ctx, { query }) => listMembers(ctx, query),
  }),
  route({
    call: "POST /staff/members",
    operationId: "addMember",
    summary: "Add a staff account, with a one-use code for choosing its password",
    access: "staff",
    body: memberSchema,
    handle: (ctx, { me, body }) => addMember(ctx, body, me.id),
  }),
  route({
    call: "POST /staff/members/{id}/remove",
    operationId: "removeMember",
    summary: "Remove a staff account, ending its sign-ins and the reset codes that it issued",
    access: "staff",
    handle: (ctx, { params }) => removeMember(ctx, params.id),
  }),
];
