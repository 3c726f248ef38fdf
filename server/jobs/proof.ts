import type { Assignment, JudgedJob, Standing } from "core/api/flag";
import type { JobPhoto } from "core/api/job";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import { type AssignedJob, readAssignedJob, selectAssignedJobs } from "./assignments";
import { readStandings } from "./standing";
import { eventFrom } from "./storedEvent";
import { readProgress } from "./storedProgress";
import { photosView, proofView } from "./views";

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

export function judgedView(job: NamedJob, standing: Standing): JudgedJob {
  const { bookingId, partnerId, partnerName, plate, payoutAmountPaise } = job;
  const { outcomes: _, ...proof } = proofView(job);
  return { bookingId, partnerId, partnerName, plate, payoutAmountPaise, standing, ...proof };
}

export async function withProof(ctx: Context, jobs: NamedJob[]): Promise<Assignment[]> {
  const standingOf = await readStandings(ctx, jobs);
  return Promise.all(
    jobs.map(async (job) => ({
      ...judgedView(job, standingOf(job.id)),
      outcomes: job.progress.outcomes,
      payNote: job.payNote,
      timeline: await timelineOf(ctx, job),
      pings: await pingsDuring(ctx, job),
    })),
  );
}

/** Newest first. */
export async function assignmentsOf(ctx: Context, bookingId: string): Promise<Assignment[]> {
  const rows = await selectNamedJobs(ctx)
    .where("bookingId", "=", bookingId)
    .orderBy("assignments.id", "desc")
    .execute();
  return withProof(
    ctx,
    rows.map((row) => readAssignedJob(row)),
  );
}

/** Every photo that any partner took for these bookings, by booking. */
export async function photosOfBookings(
  ctx: Context,
  bookingIds: string[],
): Promise<Map<string, JobPhoto[]>> {
  const rows = await inChunks(bookingIds, (ids) =>
    ctx.db
      .selectFrom("assignments")
      .select(["id", "bookingId", "progress"])
      .where("bookingId", "in", ids)
      .orderBy("bookingId")
      .orderBy("id")
      .execute(),
  );
  const photos = new Map(bookingIds.map((id) => [id, [] as JobPhoto[]]));
  for (const { id, bookingId, progress } of rows) {
    photos.get(bookingId)?.push(...photosView({ id, progress: readProgress(progress) }));
  }
  return photos;
}
