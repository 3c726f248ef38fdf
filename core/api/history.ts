import type { InferType } from "yup";
import type { historyQuery } from "../schemas/history";
import type { Instant } from "../time";
import type { Page } from "./common";

/** What a write was done to, and its figures. It never holds text that a person typed. */
export interface HistoryDetails {
  /** Each of these is null unless the write was about exactly one. */
  partnerId: string | null;
  bookingId: string | null;
  payoutId: string | null;
  /** The status that was set. */
  status: string | null;
  amountPaise: number | null;
}

export interface HistoryEntry extends HistoryDetails {
  id: string;
  at: Instant;
  staffId: string;
  /** Blank once that account's data has been deleted. */
  staffName: string;
  /** The `operationId` of the call. */
  action: string;
}

export interface HistoryCalls {
  "GET /staff/history": { query: InferType<typeof historyQuery>; reply: Page<HistoryEntry> };
}
