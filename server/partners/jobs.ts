import type { Page } from "core/api/common";
import type { PartnerJob } from "core/api/partner";
import { payOf } from "core/job/pay";
import type { Context } from "../context";
import { mapPage, pageOf } from "../db/paging";
import { readAssignedJob, selectAssignedJobs } from "../jobs/assignments";

/** Those unfinished first, and then the most recently closed. */
export async function listPartnerJobs(
  ctx: Context,
  partnerId: string,
  cursor?: string,
): Promise<Page<PartnerJob>> {
  const page = await pageOf(
    selectAssignedJobs(ctx).where("assignments.partnerId", "=", partnerId),
    { by: ["assignments.listedUntil", "assignments.id"], direction: "desc" },
    cursor,
  );
  return mapPage(page, (row) => {
    const { id, bookingId, plate, date, slotStart, slotEnd, progress, ...job } =
      readAssignedJob(row);
    return {
      assignmentId: id,
      bookingId,
      plate,
      date,
      slotStart,
      slotEnd,
      status: progress.status,
      pay: payOf(progress, Boolean(job.credited)),
      payoutAmountPaise: job.payoutAmountPaise,
    };
  });
}
