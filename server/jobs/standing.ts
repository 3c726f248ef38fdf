import type { OtherJob, Standing } from "core/api/flag";
import { isOpenToLateWork } from "core/job/lateWork";
import type { InferResult } from "kysely";
import { inChunks } from "../chunks";
import type { Context } from "../context";

const selectWorkOn = (ctx: Context, bookingIds: string[]) =>
  ctx.db
    .selectFrom("assignments")
    .innerJoin("bookings", "bookings.id", "assignments.bookingId")
    .innerJoin("partners", "partners.id", "assignments.partnerId")
    .select(["assignments.id", "bookingId", "partners.fullName", "endedAt", "trackedFrom"])
    .select(["credited", "heldPaise", "payPaise", "deductionPaise", "closedBookingAt"])
    .select(["bookings.status", "bookings.assignmentId as current"])
    .where("bookingId", "in", bookingIds);

type Row = InferResult<ReturnType<typeof selectWorkOn>>[number];

/** Null for an assignment that ended with no claim to pay. */
function stageOf(row: Row): OtherJob["stage"] | null {
  if (row.credited) return "paid";
  if (row.heldPaise > 0) return "finished";
  if (row.endedAt) return null;
  if (row.status === "completed") return "finished";
  return row.trackedFrom ? "at_work" : "accepted";
}

function otherJobView(row: Row): OtherJob[] {
  const stage = stageOf(row);
  const payPaise = row.payPaise - (row.deductionPaise ?? 0);
  const ended = row.endedAt !== null;
  return stage ? [{ assignmentId: row.id, partnerName: row.fullName, stage, ended, payPaise }] : [];
}

function wouldClose({ heldPaise, endedAt, closedBookingAt, status }: Row): boolean {
  if (heldPaise === 0) return false;
  // Finished work whose booking is still in progress came back after a restore.
  return endedAt ? !closedBookingAt && isOpenToLateWork(status) : status === "in_progress";
}

/** Gives the standing of each of these jobs, by its assignment's id. */
export async function readStandings(ctx: Context, jobs: { bookingId: string }[]) {
  const bookingIds = [...new Set(jobs.map(({ bookingId }) => bookingId))];
  const rows = await inChunks(bookingIds, (ids) => selectWorkOn(ctx, ids).execute());
  return (assignmentId: string): Standing => {
    const own = rows.find(({ id }) => id === assignmentId)!;
    return {
      bookingStatus: own.status,
      closedByLateWork: own.endedAt !== null && own.current === own.id,
      wouldClose: wouldClose(own),
      others: rows
        .filter((row) => row.bookingId === own.bookingId && row !== own)
        .flatMap(otherJobView),
    };
  };
}
