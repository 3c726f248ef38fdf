import type { Assignment } from "core/api/flag";
import type { Context } from "../context";
import { type AssignedJob, readAssignedJob, selectAssignedJobs } from "./assignments";
import { eventFrom } from "./storedEvent";
import { proofView } from "./views";

/** For staff, who see the partner's name beside their job. */
export const selectNamedJobs = (ctx: Context) =>
  selectAssignedJobs(ctx)
    .innerJoin("partners", "partners.id", "assignments.partnerId")
    .select("partners.fullName as partnerName");

async function timelineOf(ctx: Context, { id, progress }: AssignedJob) {
  if (Object.keys(progress.outcomes).length === 0) return [];
  const rows = await ctx.db
    .selectFrom("job_events")
    .select(["event", "fix", "lastFix", "words", "outcome", "at", "receivedAt"])
    .where("assignmentId", "=", id)
    .orderBy("position")
    .execute();
  return rows.map(({ outcome, at, receivedAt, ...columns }) => ({
    event: eventFrom(columns),
    outcome,
    at,
    receivedAt,
  }));
}

const pingsDuring = async (ctx: Context, { partnerId, trackedFrom, trackedTo }: AssignedJob) =>
  trackedFrom && trackedTo
    ? ctx.db
        .selectFrom("pings")
        .select(["lat", "lng", "accuracyM", "at"])
        .where("partnerId", "=", partnerId)
        .where("at", ">=", trackedFrom)
        .where("at", "<=", trackedTo)
        .orderBy("at")
        .execute()
    : [];

export type NamedJob = AssignedJob & { partnerName: string };

export const withProof = async (ctx: Context, job: NamedJob): Promise<Assignment> => ({
  partnerId: job.partnerId,
  partnerName: job.partnerName,
  ...proofView(job),
  timeline: await timelineOf(ctx, job),
  pings: await pingsDuring(ctx, job),
});

/** Newest first. */
export async function assignmentsOf(ctx: Context, bookingId: string): Promise<Assignment[]> {
  const rows = await selectNamedJobs(ctx)
    .where("bookingId", "=", bookingId)
    .orderBy("assignments.id", "desc")
    .execute();
  return Promise.all(rows.map((row) => withProof(ctx, readAssignedJob(row))));
}
