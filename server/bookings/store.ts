import { type BookingFields, fieldsOf, type GivenFields } from "core/bookingFields";
import type { EndedReason } from "core/job/progress";
import { inChunks } from "../chunks";
import { type Context, instantNow } from "../context";
import { searchTextOf } from "../db/search";
import type { BookingRow } from "../db/tables";
import {
  type AssignedJob,
  endAssignments,
  readAssignedJob,
  selectAssignedJobs,
} from "../jobs/assignments";
import { carryEdit } from "../jobs/edits";
import { found } from "../refusal";
import { addCustomers, dropUnusedCustomers } from "./customers";

// These take any number of bookings, check none of staff's rules and send no message. To change a
// booking, hold its locks from `withBookings`.

export type NewBooking = GivenFields & {
  id: string;
  subscriptionId?: string | null;
  createdBy: string;
};

const searchTextFor = ({ customerName, plate, customerPhone }: GivenFields) =>
  searchTextOf(customerName, plate, customerPhone);

/** Gives a function from a package's id to the copy of it that a booking keeps. */
async function packageCopier(tx: Context) {
  const packages = await tx.db.selectFrom("packages").selectAll().execute();
  const copies = new Map(
    packages.map(({ id, name, checklist }) => [id, { packageName: name, checklist }]),
  );
  return (id: string) => found(copies.get(id));
}

/** Gives those that it made. It skips an id, or a subscription's date, that is already stored. */
export async function insertBookings(tx: Context, bookings: NewBooking[]): Promise<BookingRow[]> {
  const copyOf = await packageCopier(tx);
  const createdAt = instantNow(tx);
  const made = await inChunks(bookings, (chunk) =>
    tx.db
      .insertInto("bookings")
      .values(
        chunk.map((booking) => ({
          id: booking.id,
          ...fieldsOf(booking),
          ...copyOf(booking.packageId),
          subscriptionId: booking.subscriptionId ?? null,
          searchText: searchTextFor(booking),
          status: "open" as const,
          createdBy: booking.createdBy,
          createdAt,
        })),
      )
      .onConflict((stored) => stored.doNothing())
      .returningAll()
      .execute(),
  );
  await addCustomers(
    tx,
    made.map(({ searchText }) => searchText),
  );
  return made;
}

export interface BookingEdit {
  booking: BookingRow;
  changes: Partial<BookingFields>;
}

async function jobsOf(tx: Context, bookings: BookingRow[]): Promise<AssignedJob[]> {
  const ids = bookings.map(({ assignmentId }) => assignmentId).filter((id) => id !== null);
  const rows = await inChunks(ids, (chunk) =>
    selectAssignedJobs(tx).where("assignments.id", "in", chunk).execute(),
  );
  return rows.map((row) => readAssignedJob(row));
}

/** Gives the jobs that the edits reached, as they now stand. It refuses a partner's overlap. */
export async function editBookings(tx: Context, edits: BookingEdit[]): Promise<AssignedJob[]> {
  const copyOf = await packageCopier(tx);
  const bookings = edits.map(({ booking }) => booking);
  const jobsBefore = await jobsOf(tx, bookings);
  const edited = new Map<string, BookingFields>();
  for (const { booking, changes } of edits) {
    const fields = fieldsOf({ ...booking, ...changes });
    const copy = fields.packageId !== booking.packageId && copyOf(fields.packageId);
    await tx.db
      .updateTable("bookings")
      .set({ ...fields, ...copy, searchText: searchTextFor(fields) })
      .where("id", "=", booking.id)
      .execute();
    edited.set(booking.id, fields);
  }
  await addCustomers(tx, [...edited.values()].map(searchTextFor));
  const renamed = bookings.filter(
    (each) => each.searchText !== searchTextFor(edited.get(each.id)!),
  );
  await dropUnusedCustomers(
    tx,
    renamed.map(({ searchText }) => searchText),
  );
  // Only now, or a slot could seem to overlap one that was about to move.
  const jobs: AssignedJob[] = [];
  for (const job of jobsBefore) jobs.push(await carryEdit(tx, job, edited.get(job.bookingId)!));
  return jobs;
}

/** Takes these bookings from their partners, which leaves them open, and gives the ended jobs. */
export const takeBack = async (
  tx: Context,
  bookings: BookingRow[],
  why: EndedReason,
  reason: string | null = null,
): Promise<AssignedJob[]> => endAssignments(tx, await jobsOf(tx, bookings), why, reason);

/** Gives the jobs that it ended. */
export async function cancelBookings(
  tx: Context,
  bookings: BookingRow[],
  cancelReason: string | null,
): Promise<AssignedJob[]> {
  const jobs = await takeBack(tx, bookings, "staff_cancelled", cancelReason);
  await inChunks(
    bookings.map(({ id }) => id),
    (ids) =>
      tx.db
        .updateTable("bookings")
        .set({ status: "cancelled", cancelReason })
        .where("id", "in", ids)
        .execute(),
  );
  return jobs;
}
