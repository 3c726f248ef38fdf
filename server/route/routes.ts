import type { Route } from "core/api/route";
import { isUnfinished, pinOf } from "core/job/progress";
import { directLeg } from "core/route/pace";
import { planRoute, POSITION_MAX_AGE_MS } from "core/route/plan";
import { routeQuery } from "core/schemas/route";
import { route } from "../http/route";
import { dayJobs } from "./queries";

export const routeRoutes = [
  route({
    call: "GET /route",
    operationId: "planRoute",
    summary: "Today's unfinished jobs in the best order, with a straight line and estimated times",
    access: "partner",
    query: routeQuery,
    async handle(ctx, { me, query }): Promise<Route> {
      const { pace } = ctx;
      const nowMs = ctx.now();
      const justSeen = me.lastLocAt && nowMs - Date.parse(me.lastLocAt) <= POSITION_MAX_AGE_MS;
      const lastPing = justSeen ? pinOf({ lat: me.lastLat, lng: me.lastLng }) : null;
      const from = pinOf({ lat: query.lat ?? null, lng: query.lng ?? null }) ?? lastPing;
      const jobs = await dayJobs(ctx, me.id);
      const target = jobs.find((job) => job.id === query.bookingId && isUnfinished(job));
      const direct = from && target ? directLeg(from, target, pace) : null;
      return { from, ...planRoute({ from, nowMs, jobs, pace }), direct };
    },
  }),
];
