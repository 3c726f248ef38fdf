import type { HistoryEntry } from "core/api/history";
import type { Instant } from "core/time";
import type { Json } from "./values";

export interface OperationTables {
  format: { version: number };
  /** One row. */
  installation: {
    id: string;
    generation: string;
    secret: string;
    /** Set in a backup, until it is first served. */
    backupAt: Instant | null;
    /** When data of an older format was opened. Its backups bear no mark, so it may have been one. */
    upgradedAt: Instant | null;
    /** Photo files from before this have been looked through, or are not of this generation. */
    straysRemovedUntil: Instant;
  };
  restores: { id: string; backupAt: Instant; restoredAt: Instant; checkedAt: Instant | null };
  staff_history: Omit<HistoryEntry, "fields" | "staffName" | "partnerName" | "plate"> & {
    fields: Json;
  };
  /** The records that an entry of the history is shown on. */
  staff_history_subjects: { subjectId: string; at: Instant; entryId: string };
}
