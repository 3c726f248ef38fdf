import type { FlaggedJob } from "core/api/flag";
import type { Context } from "../context";
import { mapPage, pageOf } from "../db/paging";
import { selectNamedJobs } from "../jobs/proof";
import { readProgress } from "../jobs/storedProgress";
import { openFlagNames, photosView } from "../jobs/views";

export async function listFlagged(ctx: Context, cursor?: string) {
  const page = await pageOf(
    selectNamedJobs(ctx)
      .clearSelect()
      .select(["assignments.id", "reviewSince", "progress", "bookingId", "assignments.partnerId"])
      .select(["fullName as partnerName", "plate", "payoutAmountPaise"])
      .select(["date", "slotStart", "slotEnd"])
      .where("reviewSince", "is not", null),
    { by: ["reviewSince", "assignments.id"], direction: "asc" },
    cursor,
  );
  return mapPage(page, (row): FlaggedJob => {
    const { id, bookingId, partnerId, partnerName, plate, payoutAmountPaise } = row;
    const progress = readProgress(row.progress);
    return {
      assignmentId: id,
      bookingId,
      partnerId,
      partnerName,
      plate,
      payoutAmountPaise,
      date: row.date,
      slotStart: row.slotStart,
      slotEnd: row.slotEnd,
      status: progress.status,
      flagDetails: progress.flagDetails,
      endedReason: progress.endedReason,
      lateCompletedAt: progress.lateCompletedAt,
      restored: progress.restored,
      flags: openFlagNames(progress),
      photos: photosView({ id, progress }),
    };
  });
}
