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
  staff_history: each(kept("work"), "id", "at", "staffId", "action", "details"),
  staff_history_subjects: each(kept("work"), "subjectId", "at", "entryId"),
};
