import type { Instant } from "../time";

/** What staff did between the two times is not in the data. */
export interface Restore {
  backupAt: Instant;
  restoredAt: Instant;
}

/** While a restore is unchecked, no payout can be created. */
export interface RestoreState {
  unchecked: Restore | null;
}

export interface RestoreCalls {
  "GET /staff/restore": { reply: RestoreState };
  "POST /staff/restore/checked": { reply: RestoreState };
}
