import type { Job } from "core/api/job";
import type { Route } from "core/api/route";
import { pinOf } from "core/job/progress";
import { directLeg } from "core/route/pace";
import { planRoute } from "core/route/plan";
import { MINUTE_MS } from "core/time";
import { useDay } from "hooks/today/useDay";
import { useRead } from "hooks/useRead";
import { useOnline } from "state/session";

const orderOf = ({ stops }: Pick<Route, "stops">) => stops.map((stop) => stop.assignmentId).join();

/**
 * The server's route, which has the company's pace. The phone plans with the same function when it
 * has no signal, or knows what the server does not yet, such as a car just reported missing.
 */
export function useRoute(job: Job): Route {
  const day = useDay();
  const { from } = day;
  const enabled = useOnline() && from !== null;
  const query = { bookingId: job.id, ...from };
  const { data } = useRead("GET /route", { query, enabled, keepLast: true, everyMs: MINUTE_MS });
  const own = planRoute(day);
  const pin = pinOf(job);
  if (enabled && data && orderOf(data) === orderOf(own)) return data;
  return { ...own, from, direct: from && pin && directLeg(from, pin) };
}
