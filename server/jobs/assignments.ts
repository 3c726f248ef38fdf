import { BOOKING_FIELDS, type BookingFields } from "core/bookingFields";
import { earnsCredit } from "core/job/pay";
import {
  acceptedProgress,
  type EndedReason,
  endProgress,
  type JobProgress,
} from "core/job/progress";
import { type Slot, slotsOverlap } from "core/time";
import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { inChunks } from "../chunks";
import { type Context, instantNow } from "../context";
import { type AssignmentRow, type BookingRow, NEVER } from "../db/tables";
import { againstRule, found, refusal } from "../refusal";
import { creditJob } from "../wallet/ledger";
import { nextJobChanges } from "./changes";
import { bookingStatusOf, derivedColumns, newAssignment } from "./derivedColumns";
import { readProgress } from "./storedProgress";

// Every write here needs the lock of the assignment's partner.

type Joined = AssignmentRow & BookingFields & Pick<BookingRow, "packageName">;

/** An assignment with its progress read, and the fields of its booking. The pay is its own. */
export type AssignedJob = Omit<Joined, "progress"> & { progress: JobProgress };

export const selectAssignedJobs = (ctx: Context) =>
  ctx.db
    .selectFrom("assignments")
    .innerJoin("bookings", "bookings.id", "assignments.bookingId")
    .selectAll("assignments")
    .select([...BOOKING_FIELDS, "packageName"]);

export const readAssignedJob = <Row extends Joined>(row: Row) => ({
  ...(row as Omit<Row, "progress">),
  payoutAmountPaise: row.payPaise,
  progress: readProgress(row.progress),
});

export const loadAssignment = async (ctx: Context, id: string): Promise<AssignedJob> =>
  readAssignedJob(
    found(await selectAssignedJobs(ctx).where("assignments.id", "=", id).executeTakeFirst()),
  );

/** Someone else's assignment is as good as none. */
export async function loadOwnAssignment(ctx: Context, partnerId: string, id: string) {
  const job = await loadAssignment(ctx, id);
  return found(job.partnerId === partnerId ? job : null);
}

const selectUnfinished = (ctx: Context, partnerId: string) =>
  selectAssignedJobs(ctx)
    .where("assignments.partnerId", "=", partnerId)
    .where("listedUntil", "=", NEVER);

export const unfinishedAssignments = async (
  ctx: Context,
  partnerId: string,
): Promise<AssignedJob[]> =>
  (await selectUnfinished(ctx, partnerId).execute()).map((row) => readAssignedJob(row));

/** Whether these bookings' slots overlap each other, or another of the partner's unfinished jobs. */
export async function wouldOverlap(
  ctx: Context,
  partnerId: string,
  bookings: (Slot & { id: string })[],
): Promise<boolean> {
  const held = await selectUnfinished(ctx, partnerId)
    .clearSelect()
    .select(["bookings.id", "date", "slotStart", "slotEnd"])
    .execute();
  const all = [...held, ...bookings];
  return bookings.some((one) =>
    all.some((other) => other.id !== one.id && slotsOverlap(one, other)),
  );
}

interface Pair {
  booking: Pick<BookingRow, "id">;
  partnerId: string;
  /** The new assignment's id, if it has one already. */
  id?: string;
}

async function claim(tx: Context, pairs: Required<Pair>[]): Promise<AssignedJob[]> {
  const byBooking = new Map(pairs.map((pair) => [pair.booking.id, pair]));
  const eachOwn = (key: "id" | "partnerId") => {
    const cases = pairs.map((pair) => sql`when ${pair.booking.id} then ${pair[key]}`);
    return sql<string>`case id ${sql.join(cases, sql` `)} end`;
  };
  const claimed = await tx.db
    .updateTable("bookings")
    .set({ status: "accepted", partnerId: eachOwn("partnerId"), assignmentId: eachOwn("id") })
    .where("id", "in", [...byBooking.keys()])
    .where("status", "=", "open")
    .returningAll()
    .execute();
  if (claimed.length < pairs.length) throw refusal(409, "already_taken");

  const nextChangeOf = await nextJobChanges(
    tx,
    pairs.map(({ partnerId }) => partnerId),
  );
  const bookings = new Map(claimed.map((booking) => [booking.id, booking]));
  const values = pairs.map(({ id, partnerId, booking: { id: bookingId } }) => {
    const { checklist, payoutAmountPaise } = bookings.get(bookingId)!;
    const progress = acceptedProgress(JSON.parse(checklist), instantNow(tx));
    return newAssignment({
      id,
      bookingId,
      partnerId,
      progress: JSON.stringify(progress),
      payPaise: payoutAmountPaise,
      changedAt: nextChangeOf(partnerId),
    });
  });
  await tx.db.insertInto("assignments").values(values).execute();
  return values.map((row) => readAssignedJob({ ...bookings.get(row.bookingId)!, ...row }));
}

/** Gives open bookings to any partners, all or none. The caller has ruled out overlaps. */
export const assignEach = (tx: Context, pairs: Pair[]): Promise<AssignedJob[]> =>
  inChunks(pairs, (some) =>
    claim(
      tx,
      some.map((pair) => ({ id: newId(), ...pair })),
    ),
  );

export async function assignAll(tx: Context, bookings: BookingRow[], partnerId: string) {
  if (await wouldOverlap(tx, partnerId, bookings)) throw againstRule("slot_overlap");
  return assignEach(
    tx,
    bookings.map((booking) => ({ booking, partnerId })),
  );
}

export const assign = async (tx: Context, booking: BookingRow, partnerId: string) =>
  (await assignAll(tx, [booking], partnerId))[0]!;

/** An ended job keeps its pin for late work, wherever staff move it. A paid one needs no place. */
function withPinsKept(job: AssignedJob, progress: JobProgress, credited: boolean): JobProgress {
  if (credited) return { ...progress, awaitingGps: [], earlierPins: [] };
  if (!progress.endedReason || job.endedReason) return progress;
  return { ...progress, earlierPins: [...progress.earlierPins, { lat: job.lat, lng: job.lng }] };
}

/** The one way that an assignment changes. It raises `rev`, pays if due, and keeps the booking in step. */
export async function saveProgress(
  tx: Context,
  job: AssignedJob,
  changed: JobProgress,
  also: Partial<Omit<AssignmentRow, "progress">> = {},
): Promise<AssignedJob> {
  const isDue = !(also.credited ?? job.credited) && earnsCredit(changed);
  if (isDue) await creditJob(tx, job);
  const decided = { ...also, ...(isDue && { credited: 1 as const, payDecidedAt: instantNow(tx) }) };
  const progress = withPinsKept(job, changed, Boolean(decided.credited ?? job.credited));
  const columns = {
    ...decided,
    ...derivedColumns(job, { ...job, ...decided, progress }, tx.now()),
    changedAt: (await nextJobChanges(tx, [job.partnerId]))(job.partnerId),
    rev: job.rev + 1,
  };
  await tx.db
    .updateTable("assignments")
    .set({ ...columns, progress: JSON.stringify(progress) })
    .where("id", "=", job.id)
    .execute();

  const saved = { ...job, ...columns, progress };
  const status = bookingStatusOf(saved);
  if (status !== bookingStatusOf(job)) {
    await tx.db
      .updateTable("bookings")
      .set(status === "open" ? { status, partnerId: null, assignmentId: null } : { status })
      .where("id", "=", job.bookingId)
      .execute();
  }
  return saved;
}

/** Takes jobs from their partners, which leaves the bookings open. They all end at one instant. */
export async function endAssignments(
  tx: Context,
  jobs: AssignedJob[],
  why: EndedReason,
  reason: string | null,
): Promise<AssignedJob[]> {
  const at = instantNow(tx);
  const ended: AssignedJob[] = [];
  for (const job of jobs) {
    ended.push(await saveProgress(tx, job, endProgress(job.progress, why, at, reason)));
  }
  return ended;
}

export const endAssignment = async (
  tx: Context,
  job: AssignedJob,
  why: EndedReason,
  reason: string | null,
) => (await endAssignments(tx, [job], why, reason))[0]!;
