import type { Booking } from "core/api/booking";
import { fieldsOf } from "core/bookingFields";
import { finishedAt, isUnfinished, type JobProgress } from "core/job/progress";
import type { InferResult } from "kysely";
import type { Context } from "../context";
import { readProgress } from "../jobs/storedProgress";
import { openFlagNames } from "../jobs/views";

export const selectBookings = (ctx: Context) =>
  ctx.db
    .selectFrom("bookings")
    .leftJoin("assignments", "assignments.id", "bookings.assignmentId")
    .leftJoin("partners", "partners.id", "bookings.partnerId")
    .selectAll("bookings")
    .select(["progress", "arrivedLat", "arrivedLng", "completedLat", "completedLng"])
    .select(["partners.fullName as partnerName", "partners.lastHeardAt as partnerLastHeardAt"]);

type Selected = InferResult<ReturnType<typeof selectBookings>>[number];

function cannotDoReport(progress: JobProgress) {
  const { reports, cannotDoAt } = progress;
  if (!cannotDoAt || !isUnfinished(progress)) return null;
  return reports.find(({ createdAt }) => createdAt === cannotDoAt) ?? reports.at(-1) ?? null;
}

export function bookingView(row: Selected): Booking {
  const progress = row.progress ? readProgress(row.progress) : null;
  return {
    id: row.id,
    ...fieldsOf(row),
    subscriptionId: row.subscriptionId,
    packageName: row.packageName,
    checklist: JSON.parse(row.checklist),
    status: row.status,
    partnerId: row.partnerId,
    partnerName: row.partnerName,
    partnerLastHeardAt: row.partnerLastHeardAt,
    cannotDo: progress && cannotDoReport(progress),
    assignmentId: row.assignmentId,
    cancelReason: row.cancelReason,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
    arrivedLat: row.arrivedLat,
    arrivedLng: row.arrivedLng,
    completedLat: row.completedLat,
    completedLng: row.completedLng,
    acceptedAt: progress?.acceptedAt ?? null,
    arrivedAt: progress?.arrivedAt ?? null,
    startedAt: progress?.startedAt ?? null,
    completedAt: progress && finishedAt(progress),
    flags: progress ? openFlagNames(progress) : [],
  };
}
