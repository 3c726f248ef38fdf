import type { Booking, BookingDetail } from "core/api/booking";
import type { Page } from "core/api/common";
import type { BookingsQuery } from "core/schemas/booking";
import { sql } from "kysely";
import type { Context } from "../context";
import { mapPage, type Order, pageOf } from "../db/paging";
import { matchesSearch } from "../db/search";
import { assignmentsOf } from "../jobs/proof";
import { found } from "../refusal";
import { fewCustomers } from "./customers";
import { bookingView, selectBookings } from "./views";

const NEWEST: Order = { by: ["bookings.createdAt", "date", "bookings.id"], direction: "desc" };
const BY_SLOT: Order = { by: ["slotStart", "bookings.id"], direction: "asc" };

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
