import { CANCELLATION_NOTICE } from "core/job/thresholds";
import { DAY_MS, type Instant, toInstant } from "core/time";
import type { Context } from "../context";
import { raiseStaffNotice } from "../staffNotices/notices";
import type { AssignedJob } from "./assignments";

/** Tells staff if the cancellation of this job is one too many. A day off counts as one. */
export async function noticeCancellations(tx: Context, job: AssignedJob, at: Instant) {
  const recent = await tx.db
    .selectFrom("assignments")
    .select(["id", "endedReason", "endedAt"])
    .where("partnerId", "=", job.partnerId)
    .where("endedAt", ">", toInstant(Date.parse(at) - CANCELLATION_NOTICE.days * DAY_MS))
    .where("endedReason", "in", ["partner_cancelled", "day_off"])
    .execute();
  const acts = new Set(recent.map((row) => (row.endedReason === "day_off" ? row.endedAt : row.id)));
  if (acts.size < CANCELLATION_NOTICE.count) return;
  const { cancelReason, cancelPreset } = job.progress;
  await raiseStaffNotice(tx, "cancellations", job, cancelReason, { preset: cancelPreset });
}
