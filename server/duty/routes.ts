import { dutySchema, pingsSchema } from "core/schemas/duty";
import { pageQuery } from "core/schemas/queries";
import type { Context } from "../context";
import { route } from "../http/route";
import { partnerView } from "../partners/view";
import { changeDuty } from "./sessions";
import { listPings, pingRecorder } from "./pings";
import { listDutySessions } from "./record";

export function dutyRoutes(server: Context) {
  const recordPings = pingRecorder(server);
  return [
    route({
      call: "POST /duty",
      operationId: "changeDuty",
      summary: "Go on or off duty",
      access: "partner",
      body: dutySchema,
      handle: async (ctx, { me, body }) =>
        partnerView(await changeDuty(ctx, me.id, body), ctx.now()),
    }),
    route({
      call: "POST /pings",
      operationId: "recordPings",
      summary: "Record positions. Those dated outside duty and active jobs are dropped.",
      access: "partner",
      body: pingsSchema,
      handle: async (_, { me, body }) => ({ kept: await recordPings(me.id, body.pings) }),
    }),
    route({
      call: "GET /duty-sessions",
      operationId: "listOwnDutySessions",
      summary: "The caller's duty record, newest first",
      access: "partner",
      query: pageQuery,
      handle: (ctx, { me, query }) => listDutySessions(ctx, me.id, query.cursor),
    }),
    route({
      call: "GET /staff/partners/{id}/duty-sessions",
      operationId: "listDutySessions",
      summary: "A partner's duty record, newest first",
      access: "staff",
      query: pageQuery,
      handle: (ctx, { params, query }) => listDutySessions(ctx, params.id, query.cursor),
    }),
    route({
      call: "GET /staff/partners/{id}/pings",
      operationId: "listPings",
      summary: "A partner's pings, newest first",
      access: "staff",
      query: pageQuery,
      handle: (ctx, { params, query }) => listPings(ctx, params.id, query.cursor),
    }),
  ];
}
