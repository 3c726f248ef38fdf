import type { JobTables } from "../../db/tables/jobs";
import { blanked, type Classed, each, kept, PLAIN, rewritten } from "./classes";

export const jobs: Classed<JobTables> = {
  assignments: {
    ...each(PLAIN, "id", "bookingId", "rev", "listedUntil", "changedAt"),
    ...each(kept("work"), "partnerId", "endedReason", "endedAt", "reviewSince"),
    ...each(kept("work"), "trackedFrom", "trackedTo"),
    ...each(kept("pay"), "credited", "heldPaise", "deductionPaise"),
    ...each(blanked("location"), "arrivedLat", "arrivedLng", "completedLat", "completedLng"),
    progress: rewritten("work"),
    // What staff wrote to a partner may well name them.
    deductionNote: blanked("pay"),
  },
  job_events: {
    ...each(PLAIN, "assignmentId", "id", "position"),
    ...each(kept("work"), "event", "outcome", "photoFile", "at", "receivedAt"),
    fix: blanked("location"),
    words: blanked("work"),
  },
  staff_notices: {
    ...each(kept("work"), "id", "kind", "partnerId", "bookingId", "createdAt", "handledAt"),
    text: blanked("work"),
  },
};
