import type { JobPage } from "core/api/job";
import type { JobsQuery } from "core/schemas/job";
import { toInstant } from "core/time";
import { type Context, instantNow } from "../context";
import { mapPage, pageOf } from "../db/paging";
import { readAssignedJob, selectAssignedJobs } from "./assignments";
import { lastJobChange } from "./changes";
import { jobView } from "./views";

export async function listJobs(
  ctx: Context,
  partnerId: string,
  query: JobsQuery,
): Promise<JobPage> {
  // Before the page, so that a change which comes between the two is read again, and not missed.
  const since = await lastJobChange(ctx, partnerId);
  const [column, from] = query.since
    ? (["changedAt", toInstant(Date.parse(query.since))] as const)
    : (["listedUntil", instantNow(ctx)] as const);
  const rows = await pageOf(
    selectAssignedJobs(ctx).where("assignments.partnerId", "=", partnerId).where(column, ">", from),
    // In either order, a job that changes between two pages moves later, and is not skipped.
    { by: [column, "assignments.id"], direction: query.since ? "asc" : "desc" },
    query.cursor,
  );
  return {
    since,
    ...mapPage(rows, (row) => jobView(readAssignedJob(row))),
  };
}
