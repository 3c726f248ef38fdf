import type { Booking, BookingDetail } from "core/api/booking";
import type { Page } from "core/api/common";
import { fieldsOf } from "core/bookingFields";
import { finishedAt, isUnfinished, type JobProgress } from "core/job/progress";
import type { BookingsQuery } from "core/schemas/booking";
import { type InferResult, sql } from "kysely";
import type { Context } from "../context";
import { mapPage, type Order, pageOf } from "../db/paging";
import { matchesSearch } from "../db/search";
import { assignmentsOf } from "../jobs/proof";
import { readProgress } from "../jobs/storedProgress";
import { openFlagNames } from "../jobs/views";
import { found } from "../refusal";
import { fewCustomers } from "./customers";

const NEWEST: Order = { by: ["bookings.createdAt", "date", "bookings.id"], direction: "desc" };
const BY_SLOT: Order = { by: ["slotStart", "bookings.id"], direction: "asc" };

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

export async function listBookings(
  ctx: Context,
  { status, date, partnerId, ids, search, cursor }: BookingsQuery,
): Promise<Page<Booking>> {
  let query = selectBookings(ctx);
  const customers = search && !date ? await fewCustomers(ctx, search) : null;
  if (customers?.length === 0) return { items: [], next: null };
  if (customers) query = query.where("bookings.searchText", "in", customers);
  else if (search) query = query.where(matchesSearch("bookings.searchText", search));
  if (date) query = query.where("date", "=", date);
  if (ids) query = query.where("bookings.id", "in", ids.split(","));
  if (partnerId) query = query.where("bookings.partnerId", "=", partnerId);
  if (status && (date || customers || partnerId)) {
    // A day, a customer or a partner has few bookings and a status has years of them, so its index is hidden.
    query = query.where(sql`bookings.status || ''`, "=", status);
  } else if (status) {
    // Only its index gives this order. Given a plain equality, PostgreSQL would sooner read every
    // booking from the newest, through all those to come, before it found a completed one.
    query = query
      .where("bookings.status", "in", [status, status])
      .orderBy("bookings.status", "desc");
  }
  return mapPage(await pageOf(query, date ? BY_SLOT : NEWEST, cursor), bookingView);
}

export async function bookingDetail(ctx: Context, id: string): Promise<BookingDetail> {
  const row = found(await selectBookings(ctx).where("bookings.id", "=", id).executeTakeFirst());
  return { ...bookingView(row), assignments: await assignmentsOf(ctx, id) };
}
