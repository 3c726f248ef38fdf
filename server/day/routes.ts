import { closeDaySchema, dayOnlyQuery, dayQuery } from "core/schemas/day";
import { dateOf } from "core/time";
import { route } from "../http/route";
import { closeCars, undoneCars } from "./close";
import { readDay } from "./day";
import { openPlaces } from "./unassigned";

export const dayRoutes = [
  route({
    call: "GET /staff/day",
    operationId: "readDay",
    summary: "A date's totals, and a row for each partner who has work on it",
    access: "staff",
    query: dayQuery,
    handle: (ctx, { query }) => readDay(ctx, query),
  }),
  route({
    call: "GET /staff/day/unassigned",
    operationId: "listOpenPlaces",
    summary: "A date's open bookings, by place",
    access: "staff",
    query: dayOnlyQuery,
    handle: (ctx, { query }) => openPlaces(ctx, query.date ?? dateOf(ctx.now())),
  }),
  route({
    call: "GET /staff/day/undone",
    operationId: "listUndoneCars",
    summary: "A date's bookings that were reported, or are unfinished after their slot",
    access: "staff",
    query: dayOnlyQuery,
    handle: (ctx, { query }) => undoneCars(ctx, query.date ?? dateOf(ctx.now())),
  }),
  route({
    call: "POST /staff/day/close",
    operationId: "closeDay",
    summary: "Cancel many bookings, each with its own reason",
    access: "staff",
    body: closeDaySchema,
    handle: (ctx, { body }) => closeCars(ctx, body),
  }),
];
