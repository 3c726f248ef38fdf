import type { Route } from "core/api/route";
import { pinOf } from "core/job/progress";
import { directLeg } from "core/route/pace";
import { planRoute } from "core/route/plan";
import { routeQuery } from "core/schemas/route";
import { dateOf } from "core/time";
import { route } from "../http/route";
import { unfinishedAssignments } from "../jobs/assignments";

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
      const from = pinOf({ lat: query.lat ?? me.lastLat, lng: query.lng ?? me.lastLng });
      const unfinished = await unfinishedAssignments(ctx, me.id);
      const jobs = unfinished
        .filter(({ date }) => date === dateOf(nowMs))
        .map(({ id, bookingId, lat, lng, date, slotStart, slotEnd, progress: { status } }) => {
          return { assignmentId: id, bookingId, lat, lng, date, slotStart, slotEnd, status };
        });
      const target = unfinished.find(({ bookingId }) => bookingId === query.bookingId);
      const direct = from && target ? directLeg(from, target, pace) : null;
      return { from, ...planRoute({ from, nowMs, jobs, pace }), direct };
    },
  }),
];
