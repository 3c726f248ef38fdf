import type { Erasure, ErasureBlocker } from "core/api/customer";
import { isUnfinished } from "core/job/progress";
import { endsBefore } from "core/subscription/dates";
import { dateOf } from "core/time";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import { searchTextOf } from "../db/search";
import { found } from "../refusal";
import { subscriptionsWith } from "../subscriptions/store";

async function customerOf(ctx: Context, id: string) {
  const inTable = (table: "subscriptions" | "bookings") =>
    ctx.db
      .selectFrom(table)
      .select(["customerName", "customerPhone"])
      .where("id", "=", id)
      .executeTakeFirst();
  return found((await inTable("subscriptions")) ?? (await inTable("bookings")));
}

/** Those with the number, and those of the subscriptions, whose past dates may have an older one. */
async function bookingsOf(ctx: Context, phone: string, subscriptionIds: string[]) {
  const bookings = ctx.db.selectFrom("bookings").selectAll();
  const texts = ctx.db
    .selectFrom("customers")
    .select("searchText")
    .where("searchText", "like", `% ${searchTextOf(phone)}`);
  const rows = [
    ...(await bookings.where("searchText", "in", texts).execute()),
    ...(await inChunks(subscriptionIds, (ids) =>
      bookings.where("subscriptionId", "in", ids).execute(),
    )),
  ];
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Everything that is stored of the customer of one subscription or booking. */
export async function customerRecords(ctx: Context, recordId: string) {
  const customer = await customerOf(ctx, recordId);
  const phone = customer.customerPhone;
  const subscriptions = phone ? await subscriptionsWith(ctx, "customerPhone", [phone]) : [];
  const bookings = phone
    ? await bookingsOf(
        ctx,
        phone,
        subscriptions.map(({ id }) => id),
      )
    : [];
  const assignments = await inChunks(bookings, (chunk) =>
    ctx.db
      .selectFrom("assignments")
      .select(["id", "partnerId", "reviewSince", "gpsDueAt"])
      .where(
        "bookingId",
        "in",
        chunk.map(({ id }) => id),
      )
      .execute(),
  );
  return { customer, subscriptions, bookings, assignments };
}

export type CustomerRecords = Awaited<ReturnType<typeof customerRecords>>;

export function erasureOf(ctx: Context, records: CustomerRecords): Erasure {
  const { customer, subscriptions, bookings, assignments } = records;
  const today = dateOf(ctx.now());
  const blockers: Record<ErasureBlocker, boolean> = {
    subscriptions: subscriptions.some(
      (each) => !endsBefore(each, today) && !(each.stopped && each.endDate === today),
    ),
    bookings: bookings.some(
      (each) => isUnfinished(each) || (each.status === "open" && each.date >= today),
    ),
    pay: assignments.some(({ reviewSince, gpsDueAt }) => reviewSince ?? gpsDueAt),
  };
  return {
    ...customer,
    plates: [...new Set([...subscriptions, ...bookings].map(({ plate }) => plate))],
    subscriptions: subscriptions.length,
    bookings: bookings.length,
    waitingFor: (Object.keys(blockers) as ErasureBlocker[]).filter((name) => blockers[name]),
  };
}
