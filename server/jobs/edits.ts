import { type BookingFields, fieldsOf } from "core/bookingFields";
import type { Point } from "core/geo";
import type { Context } from "../context";
import { againstRule } from "../refusal";
import { type AssignedJob, saveProgress, wouldOverlap } from "./assignments";
import { readProgress } from "./storedProgress";

const isSame = (a: Point, b: Point) => a.lat === b.lat && a.lng === b.lng;

/**
 * Carries a booking's edit to the phone. `job` is as it was before the edit. It keeps its checklist,
 * its pay if that was higher, and its old pin beside the new one.
 */
export async function carryEdit(
  tx: Context,
  job: AssignedJob,
  edited: BookingFields,
): Promise<AssignedJob> {
  const payPaise = Math.max(job.payPaise, edited.payoutAmountPaise);
  const after = { ...job, ...fieldsOf(edited), payoutAmountPaise: payPaise };
  if (await wouldOverlap(tx, job.partnerId, [{ ...after, id: job.bookingId }])) {
    throw againstRule("slot_overlap");
  }
  const pins = [...job.progress.earlierPins, { lat: job.lat, lng: job.lng }];
  const earlierPins = pins.filter((pin) => !isSame(pin, edited));
  return saveProgress(tx, after, { ...job.progress, earlierPins }, { payPaise });
}

/** For the erasure of a customer: removes the copies of their bookings' pins. */
export async function forgetPins(tx: Context, bookingIds: string[]): Promise<void> {
  if (bookingIds.length === 0) return;
  const rows = await tx.db
    .selectFrom("assignments")
    .select(["id", "progress"])
    .where("bookingId", "in", bookingIds)
    .where("credited", "=", 0)
    .forNoKeyUpdate()
    .execute();
  for (const { id, progress } of rows) {
    await tx.db
      .updateTable("assignments")
      .set({ progress: JSON.stringify({ ...readProgress(progress), earlierPins: [] }) })
      .where("id", "=", id)
      .execute();
  }
}
