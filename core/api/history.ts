import type { InferType } from "yup";
import type { historyQuery } from "../schemas/history";
import type { Instant } from "../time";
import type { Page } from "./common";

/** One write by a staff member. What is stored holds no text that a person typed. */
export interface HistoryEntry {
  id: string;
  at: Instant;
  staffId: string;
  /** The `operationId` of the call. */
  action: string;
  /** The id in the call's path, or that of the record which it made. */
  recordId: string | null;
  /** Each of these is null unless the write was about exactly one. */
  partnerId: string | null;
  bookingId: string | null;
  payoutId: string | null;
  /** The status that was set. */
  status: string | null;
  amountPaise: number | null;
  /** For an edit, the names of the fields that were sent. */
  fields: string[];
  /** These three are as they stand now, and so are blank after a deletion. */
  staffName: string;
  partnerName: string | null;
  plate: string | null;
}

export interface HistoryCalls {
  "GET /staff/history": { query: InferType<typeof historyQuery>; reply: Page<HistoryEntry> };
}
