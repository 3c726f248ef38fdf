import type { Job } from "core/api/job";
import type { RouteStop } from "core/api/route";

/** A place on the route, and the cars that are done there before the partner moves on. */
export interface Stop {
  arrival: RouteStop;
  jobs: Job[];
}

export function stopsOf(route: RouteStop[], jobs: Job[]): Stop[] {
  const stops: Stop[] = [];
  for (const arrival of route) {
    const job = jobs.find(({ assignmentId }) => assignmentId === arrival.assignmentId);
    if (!job) continue;
    const last = stops.at(-1);
    if (last?.jobs[0]?.placeKey === job.placeKey) last.jobs.push(job);
    else stops.push({ arrival, jobs: [job] });
  }
  return stops;
}
