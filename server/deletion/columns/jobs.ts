import type { JobTables } from "../../db/tables/jobs";
import { blanked, type Classed, each, kept, PLAIN, rewritten } from "./classes";

export const jobs: Classed<JobTables> = {
  assignments: {
    ...each(PLAIN, "id", "bookingId", "rev", "listedUntil", "changedAt"),
    ...each(kept("work"), "partnerId", "endedReason", "endedAt", "reviewSince"),
    ...each(kept("work"), "trackedFrom", "trackedTo", "gpsDueAt", "closedBookingAt"),
    cannotDoAt: kept("work"),
    ...each(kept("pay"), "payPaise", "credited", "payDecidedAt", "heldPaise", "deductionPaise"),
    ...each(blanked("location"), "arrivedLat", "arrivedLng", "completedLat", "completedLng"),
    progress: rewritten("work"),
    // What staff wrote to a partner may well name them.
    ...each(blanked("pay"), "deductionNote", "payNote"),
  },
  job_events: {
    ...each(PLAIN, "assignmentId", "id", "position"),
    ...each(kept("work"), "event", "outcome", "photoFile", "pixelHash", "at", "receivedAt"),
    ...each(blanked("location"), "fix", "lastFix"),
    words: blanked("work"),
  },
  staff_notices: {
    ...each(kept("work"), "id", "kind", "partnerId", "bookingId", "createdAt", "handledAt"),
    ...each(kept("work"), "assignmentId", "preset", "figures", "onceKey"),
    text: blanked("work"),
  },
};
