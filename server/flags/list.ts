import type { Page } from "core/api/common";
import type { FlaggedJob, Visit } from "core/api/flag";
import { groupBy } from "core/groupBy";
import { bySlot } from "core/time";
import { sql } from "kysely";
import type { Context } from "../context";
import { type Order, pageOf } from "../db/paging";
import { readAssignedJob } from "../jobs/assignments";
import { judgedView, type NamedJob, selectNamedJobs } from "../jobs/proof";
import { readStandings } from "../jobs/standing";
import { openFlagNames } from "../jobs/views";

const LONGEST_WAITING: Order = { by: ["reviewSince", "assignments.id"], direction: "asc" };
/** A visit may hold 25 jobs. */
const VISITS_A_PAGE = 10;

const selectFlagged = (ctx: Context) => selectNamedJobs(ctx).where("reviewSince", "is not", null);

async function flaggedViewer(ctx: Context, jobs: NamedJob[]) {
  const standingOf = await readStandings(ctx, jobs);
  return (job: NamedJob): FlaggedJob => {
    const { date, slotStart, slotEnd, bay } = job;
    const flags = openFlagNames(job.progress);
    return { date, slotStart, slotEnd, bay, flags, ...judgedView(job, standingOf(job.id)) };
  };
}

export async function listFlagged(ctx: Context, cursor?: string): Promise<Page<FlaggedJob>> {
  const { items, next } = await pageOf(selectFlagged(ctx), LONGEST_WAITING, cursor);
  const jobs = items.map((row) => readAssignedJob(row));
  return { items: jobs.map(await flaggedViewer(ctx, jobs)), next };
}

/** Of each visit, the job that has waited longest. */
const selectFirstOfVisits = (ctx: Context) =>
  selectFlagged(ctx).where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom("assignments as earlier")
          .innerJoin("bookings as its", "its.id", "earlier.bookingId")
          .select("earlier.id")
          .whereRef("earlier.partnerId", "=", "assignments.partnerId")
          .whereRef("earlier.reviewSince", "<=", "assignments.reviewSince")
          .where(
            sql<boolean>`(earlier."reviewSince", earlier.id) < (assignments."reviewSince", assignments.id)`,
          )
          .whereRef("its.date", "=", "bookings.date")
          .whereRef("its.lat", "=", "bookings.lat")
          .whereRef("its.lng", "=", "bookings.lng"),
      ),
    ),
  );

type Placed = Pick<NamedJob, "partnerId" | "date" | "lat" | "lng">;
const visitOf = ({ partnerId, date, lat, lng }: Placed) => [partnerId, date, lat, lng].join();

export async function listVisits(ctx: Context, cursor?: string): Promise<Page<Visit>> {
  const firsts = await pageOf(selectFirstOfVisits(ctx), LONGEST_WAITING, cursor, VISITS_A_PAGE);
  if (firsts.items.length === 0) return { items: [], next: null };
  const wanted = new Set(firsts.items.map(visitOf));
  const rows = await selectFlagged(ctx)
    .where(
      "assignments.partnerId",
      "in",
      firsts.items.map(({ partnerId }) => partnerId),
    )
    .where(
      "date",
      "in",
      firsts.items.map(({ date }) => date),
    )
    .execute();
  const jobs = rows.filter((row) => wanted.has(visitOf(row))).map((row) => readAssignedJob(row));
  const view = await flaggedViewer(ctx, jobs.sort(bySlot));
  const byVisit = groupBy(jobs, visitOf);
  const visits = firsts.items.map((first) => ({
    id: first.id,
    partnerName: first.partnerName,
    place: first.siteName ?? first.address,
    date: first.date,
    jobs: (byVisit.get(visitOf(first)) ?? []).map(view),
  }));
  // A colleague may have cleared a visit between the two reads.
  return { items: visits.filter((visit) => visit.jobs.length > 0), next: firsts.next };
}
