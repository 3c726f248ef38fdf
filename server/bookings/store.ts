import { type BookingFields, fieldsOf, type GivenFields } from "core/bookingFields";
import type { EndedReason } from "core/job/progress";
import { inChunks } from "../chunks";
import { type Context, instantNow } from "../context";
import { searchTextOf } from "../db/search";
import type { BookingRow } from "../db/tables";
import { type AssignedJob, endAssignment, loadAssignment, saveProgress } from "../jobs/assignments";
import { found } from "../refusal";
import { addCustomers, dropUnusedCustomers } from "./customers";

// These take any number of bookings, refuse nothing and send no message. To change a booking, hold
// its locks from `withBookings`.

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

/** Gives the jobs that the edits reached, as they now stand. */
export async function editBookings(tx: Context, edits: BookingEdit[]): Promise<AssignedJob[]> {
  const copyOf = await packageCopier(tx);
  const jobs: AssignedJob[] = [];
  const renamed: { from: string; to: string }[] = [];
  for (const { booking, changes } of edits) {
    const fields = fieldsOf({ ...booking, ...changes });
    const searchText = searchTextFor(fields);
    const copy = fields.packageId !== booking.packageId && copyOf(fields.packageId);
    await tx.db
      .updateTable("bookings")
      .set({ ...fields, ...copy, searchText })
      .where("id", "=", booking.id)
      .execute();
    if (searchText !== booking.searchText) {
      renamed.push({ from: booking.searchText, to: searchText });
    }
    if (!booking.assignmentId) continue;
    const job = await loadAssignment(tx, booking.assignmentId);
    jobs.push(await saveProgress(tx, job, job.progress));
  }
  await addCustomers(
    tx,
    renamed.map(({ to }) => to),
  );
  await dropUnusedCustomers(
    tx,
    renamed.map(({ from }) => from),
  );
  return jobs;
}

/** Takes these bookings from their partners, which leaves them open, and gives the ended jobs. */
export async function takeBack(
  tx: Context,
  bookings: BookingRow[],
  why: EndedReason,
  reason: string | null = null,
): Promise<AssignedJob[]> {
  const jobs: AssignedJob[] = [];
  for (const { assignmentId } of bookings) {
    if (!assignmentId) continue;
    jobs.push(await endAssignment(tx, await loadAssignment(tx, assignmentId), why, reason));
  }
  return jobs;
}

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
