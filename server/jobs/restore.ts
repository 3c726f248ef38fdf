import { acceptedProgress, endProgress, pinOf } from "core/job/progress";
import type { RestoreInput } from "core/schemas/job";
import { toInstant } from "core/time";
import { insertBookings } from "../bookings/store";
import { type Context, instantNow, withPartner } from "../context";
import { ONE } from "../db/paging";
import type { BookingRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { found } from "../refusal";
import { wasLostInRestore } from "../restore/generations";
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

/** A booking that was lost too is made again from the little that the phone knows of it. */
async function remakeBooking(tx: Context, partnerId: string, copy: RestoreInput) {
  const { bookingId: id, packageName, date, slotStart, slotEnd, payoutAmountPaise } = copy;
  // The package may be gone as well. The booking keeps its name and checklist in any case.
  const similar = await tx.db
    .selectFrom("packages")
    .select("id")
    .orderBy((eb) => eb("name", "=", packageName), "desc")
    .limit(ONE)
    .executeTakeFirst();
  const pin = pinOf({ lat: copy.lat ?? null, lng: copy.lng ?? null });
  await insertBookings(tx, [
    {
      ...{ id, date, slotStart, slotEnd, payoutAmountPaise, createdBy: partnerId },
      ...{
        customerName: "",
        customerPhone: "",
        address: copy.address ?? "",
        lat: 0,
        lng: 0,
        ...pin,
      },
      ...{ plate: copy.plate ?? "", carMake: copy.carMake ?? "", carModel: copy.carModel ?? "" },
      ...{ siteId: null, siteName: null, bay: null, carColour: null, notes: null },
      ...{ packageId: found(similar).id, subscriptionId: null },
    },
  ]);
  return tx.db
    .updateTable("bookings")
    .set({
      packageName,
      checklist: JSON.stringify(copy.checklist),
      // Only a phone that is still at work on it knows where it is. Nobody else is offered it.
      status:
        pin && !copy.ended && !(await wouldOverlap(tx, partnerId, [{ ...copy, id }]))
          ? "open"
          : "cancelled",
    })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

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
    const known = tx.db.selectFrom("assignments").select("id").where("id", "=", id);
    if (await known.executeTakeFirst()) return loadOwnAssignment(tx, partnerId, id);
    const acceptedAt = toInstant(Math.min(Date.parse(copy.acceptedAt), tx.now()));
    found((await wasLostInRestore(tx, toInstant(Date.parse(copy.acceptedAt)))) || null);

    const stored = tx.db.selectFrom("bookings").selectAll().where("id", "=", copy.bookingId);
    const booking =
      (await stored.forNoKeyUpdate().executeTakeFirst()) ??
      (await remakeBooking(tx, partnerId, copy));
    const isFree =
      booking.status === "open" && !copy.ended && !(await wouldOverlap(tx, partnerId, [booking]));
    const job = await (isFree ? giveBack : keepAsEnded)(tx, booking, partnerId, id);
    const { checklist } = copy;
    return saveProgress(tx, job, { ...job.progress, acceptedAt, checklist, restored: true });
  });
