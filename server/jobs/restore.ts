import { acceptedProgress, endProgress } from "core/job/progress";
import type { RestoreInput } from "core/schemas/job";
import { DAY_MS, toInstant } from "core/time";
import { type Context, instantNow, withPartner } from "../context";
import type { BookingRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { refusal } from "../refusal";
import { noticeUnmarkedRestore, wasLostInRestore } from "../restore/generations";
import {
  type AssignedJob,
  assignEach,
  loadAssignment,
  loadOwnAssignment,
  saveProgress,
  wouldOverlap,
} from "./assignments";
import { nextJobChanges } from "./changes";
import { newAssignment, recentUntil } from "./derivedColumns";
import { remakeBooking } from "./lostBooking";

/** A subscription makes a lost booking again within days. One made later than this is another. */
const REMADE_WITHIN_MS = 7 * DAY_MS;

async function giveBack(tx: Context, booking: BookingRow, partnerId: string, id: string) {
  const [job] = await assignEach(tx, [{ booking, partnerId, id }]);
  return job!;
}

/** Stores the assignment as ended from the start, since someone else may hold the booking. */
async function keepAsEnded(tx: Context, booking: BookingRow, partnerId: string, id: string) {
  const now = instantNow(tx);
  const progress = endProgress(acceptedProgress([], now), "restored", now, null);
  const row = newAssignment({
    id,
    bookingId: booking.id,
    partnerId,
    progress: JSON.stringify(progress),
    payPaise: booking.payoutAmountPaise,
    changedAt: (await nextJobChanges(tx, [partnerId]))(partnerId),
  });
  await tx.db
    .insertInto("assignments")
    .values({ ...row, endedReason: "restored", endedAt: now, listedUntil: recentUntil(tx.now()) })
    .execute();
  return loadAssignment(tx, id);
}

/** Takes a phone's word for an assignment that a restore lost. A known one is just read. */
export const restoreJob = (ctx: Context, partnerId: string, id: string, copy: RestoreInput) =>
  withPartner(ctx, partnerId, async (tx, partner): Promise<AssignedJob> => {
    requireAccess(partner, "partner");
    await noticeUnmarkedRestore(tx);
    const known = tx.db.selectFrom("assignments").select("id").where("id", "=", id);
    if (await known.executeTakeFirst()) return loadOwnAssignment(tx, partnerId, id);
    const acceptedMs = Date.parse(copy.acceptedAt);
    if (!(await wasLostInRestore(tx, toInstant(acceptedMs)))) throw refusal(404, "not_found");

    const stored = await tx.db
      .selectFrom("bookings")
      .selectAll()
      .where("id", "=", copy.bookingId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (stored && Date.parse(stored.createdAt) > acceptedMs + REMADE_WITHIN_MS) {
      throw refusal(404, "not_found");
    }
    // A phone has the address only while it is still at work on the job.
    const isOpen = stored ? stored.status === "open" : copy.address !== undefined;
    const slot = stored ?? { ...copy, id: copy.bookingId };
    const isFree = isOpen && !copy.ended && !(await wouldOverlap(tx, partnerId, [slot]));
    const booking =
      stored ?? (await remakeBooking(tx, partnerId, copy, isFree ? "open" : "cancelled"));
    const job = await (isFree ? giveBack : keepAsEnded)(tx, booking, partnerId, id);
    return saveProgress(tx, job, {
      ...job.progress,
      acceptedAt: toInstant(Math.min(acceptedMs, tx.now())),
      checklist: copy.checklist,
      restored: true,
    });
  });
