import type { Assignment } from "core/api/staff";
import type { Context } from "../context";
import { readWork, selectWork, type Work } from "./assignments";
import { eventFrom } from "./storedEvent";
import { proofView } from "./views";

/** For staff, who see the partner's name beside their work. */
export const selectNamedWork = (ctx: Context) =>
  selectWork(ctx)
    .innerJoin("partners", "partners.id", "assignments.partnerId")
    .select("partners.fullName as partnerName");

async function timelineOf(ctx: Context, { id, progress }: Work) {
  if (Object.keys(progress.outcomes).length === 0) return [];
  const rows = await ctx.db
    .selectFrom("job_events")
    .select(["event", "fix", "words", "outcome", "at", "receivedAt"])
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

const pingsDuring = async (ctx: Context, { partnerId, trackedFrom, trackedTo }: Work) =>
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

export type NamedWork = Work & { partnerName: string };

export const withProof = async (ctx: Context, work: NamedWork): Promise<Assignment> => ({
  partnerId: work.partnerId,
  partnerName: work.partnerName,
  ...proofView(work),
  timeline: await timelineOf(ctx, work),
  pings: await pingsDuring(ctx, work),
});

/** Newest first. */
export async function assignmentsOf(ctx: Context, bookingId: string): Promise<Assignment[]> {
  const rows = await selectNamedWork(ctx)
    .where("bookingId", "=", bookingId)
    .orderBy("assignments.id", "desc")
    .execute();
  return Promise.all(rows.map((row) => withProof(ctx, readWork(row))));
}
