import { type BookingFields, fieldsOf } from "core/bookingFields";
import type { Point } from "core/geo";
import type { Context } from "../context";
import { againstRule } from "../refusal";
import { type AssignedJob, saveProgress, wouldOverlap } from "./assignments";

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
