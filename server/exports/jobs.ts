import type { JobProgress } from "core/job/progress";
import type { Instant } from "core/time";
import { sql } from "kysely";
import type { Context } from "../context";
import { type Cell, rupees } from "../sheets/exportWriter";
import { everyPage } from "./pages";
import { localTime, type Period } from "./period";

export const JOB_COLUMNS = [
  "jobDate",
  "slotStart",
  "slotEnd",
  "plate",
  "car",
  "customer",
  "customerPhone",
  "address",
  "package",
  "bookingStatus",
  "pay",
  "partner",
  "partnerPhone",
  "ended",
  "arrived",
  "started",
  "completed",
  "credited",
  "deducted",
  "bookingId",
] as const;

/** Read in SQL: parsing a year of whole `progress` columns fills the heap with their events' ids. */
const timeIn = <Name extends keyof JobProgress>(name: Name) =>
  sql<Instant | null>`json(progress) ->> ${sql.lit(name)}`.as(name);

const assignmentsOf = (ctx: Context, bookingIds: string[]) =>
  ctx.db
    .selectFrom("assignments")
    .innerJoin("partners", "partners.id", "assignments.partnerId")
    // What was credited is read from the ledger, so that the two sheets cannot differ.
    .leftJoin("wallet_entries as credit", (join) =>
      join.on("credit.onceKey", "=", sql<string>`'credit ' || assignments.id`),
    )
    .select([
      "assignments.bookingId",
      "endedReason",
      "payPaise",
      "deductionPaise",
      "fullName",
      "phone",
    ])
    .select("credit.amountPaise as creditPaise")
    .select([timeIn("arrivedAt"), timeIn("startedAt")])
    .select([timeIn("completedAt"), timeIn("lateCompletedAt")])
    .where("assignments.bookingId", "in", bookingIds)
    .orderBy("assignments.id")
    .execute();

function partnerCells(job?: Awaited<ReturnType<typeof assignmentsOf>>[number]): Cell[] {
  return [
    job?.fullName ?? null,
    job?.phone ?? null,
    job?.endedReason ?? null,
    localTime(job?.arrivedAt ?? null),
    localTime(job?.startedAt ?? null),
    localTime(job?.completedAt ?? job?.lateCompletedAt ?? null),
    rupees(job?.creditPaise ?? 0),
    rupees(job?.deductionPaise ?? 0),
  ];
}

/** By the booking's date. A booking has a row for each partner who has had it, or else one. */
export async function* jobRows(ctx: Context, { from, to }: Period): AsyncGenerator<Cell[]> {
  let query = ctx.db.selectFrom("bookings").selectAll();
  if (from) query = query.where("date", ">=", from);
  if (to) query = query.where("date", "<=", to);
  for await (const bookings of everyPage(query, ["date", "slotStart", "id"])) {
    const assignments = await assignmentsOf(
      ctx,
      bookings.map(({ id }) => id),
    );
    for (const booking of bookings) {
      const { id, date, slotStart, slotEnd, plate, customerName, customerPhone, address } = booking;
      const car = `${booking.carMake} ${booking.carModel}`;
      const facts = [
        date,
        slotStart,
        slotEnd,
        plate,
        car,
        customerName,
        customerPhone,
        address,
        booking.packageName,
        booking.status,
      ];
      const jobs = assignments.filter(({ bookingId }) => bookingId === id);
      for (const job of jobs.length > 0 ? jobs : [undefined])
        yield [
          ...facts,
          rupees(job?.payPaise ?? booking.payoutAmountPaise),
          ...partnerCells(job),
          id,
        ];
    }
  }
}
