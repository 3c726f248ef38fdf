import type { OperationTables } from "../../db/tables/operations";
import { type Classed, each, kept, PLAIN } from "./classes";

export const operations: Classed<OperationTables> = {
  format: { version: PLAIN },
  installation: each(
    PLAIN,
    "id",
    "generation",
    "secret",
    "backupAt",
    "upgradedAt",
    "straysRemovedUntil",
  ),
  restores: each(PLAIN, "id", "backupAt", "restoredAt", "checkedAt"),
  staff_history: {
    ...each(kept("history"), "id", "at", "staffId", "action", "status", "amountPaise", "fields"),
    ...each(kept("history"), "recordId", "partnerId", "bookingId", "payoutId"),
  },
  staff_history_subjects: each(kept("history"), "subjectId", "at", "entryId"),
};
