import type { InferType } from "yup";
import type { PayTo } from "../payTo";
import type {
  entriesQuery,
  payoutSchema,
  payoutsQuery,
  payoutStatusSchema,
  ReferenceInput,
} from "../schemas/payout";
import type { pageQuery } from "../schemas/queries";
import type { Instant } from "../time";
import type { Page } from "./common";

export const PAYOUT_STATUSES = ["requested", "processing", "paid", "failed"] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** The statuses that staff may move a payout on to. */
export const NEXT_PAYOUT_STATUSES: Record<PayoutStatus, PayoutStatus[]> = {
  requested: ["processing", "paid", "failed"],
  processing: ["paid", "failed"],
  paid: ["failed"],
  failed: [],
};

export const UNPAID_STATUSES: PayoutStatus[] = ["requested", "processing"];

export const isUnpaid = ({ status }: Pick<Payout, "status">) => UNPAID_STATUSES.includes(status);

export interface WalletEntry {
  id: string;
  partnerId: string;
  /** Counts a partner's entries from 1. It is the ledger's order, whatever the clock said. */
  position: number;
  type: "job_credit" | "deduction" | "payout";
  amountPaise: number;
  bookingId: string | null;
  /** The car of `bookingId`, since that is how a partner remembers a job. */
  plate: string | null;
  payoutId: string | null;
  note: string | null;
  createdAt: Instant;
}

export interface Payout {
  id: string;
  partnerId: string;
  amountPaise: number;
  status: PayoutStatus;
  /** The reference as staff typed it. A deletion leaves only `bankRef` of it. */
  providerRef: string | null;
  /** The bank's own numbers in that reference. */
  bankRef: string | null;
  payRunId: string | null;
  failureReason: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** `GET /wallet`. Later pages come from `GET /wallet/entries` and `GET /wallet/payouts`. */
export interface Wallet {
  balancePaise: number;
  /** Pay under review. It is no part of the balance. */
  heldPaise: number;
  /** Credits less deductions, since Monday and since the first of the month. */
  weekPaise: number;
  monthPaise: number;
  entries: Page<WalletEntry>;
  payouts: Page<Payout>;
}

export interface StaffPayout extends Payout {
  partnerName: string;
  partnerPhone: string;
  partnerDeletedAt: Instant | null;
  /** Where the partner is paid today. */
  payTo: PayTo | null;
}

export interface WalletCalls {
  "GET /wallet": { reply: Wallet };
  "GET /wallet/entries": { query: InferType<typeof entriesQuery>; reply: Page<WalletEntry> };
  "GET /wallet/payouts": { query: InferType<typeof pageQuery>; reply: Page<Payout> };
  "GET /staff/payouts": { query: InferType<typeof payoutsQuery>; reply: Page<StaffPayout> };
  "GET /staff/payouts/{id}": { reply: StaffPayout };
  "POST /staff/payouts": { body: InferType<typeof payoutSchema>; reply: StaffPayout };
  "POST /staff/payouts/{id}/status": {
    body: InferType<typeof payoutStatusSchema>;
    reply: StaffPayout;
  };
  "POST /staff/payouts/{id}/reference": { body: ReferenceInput; reply: StaffPayout };
  "GET /staff/partners/{id}/wallet-entries": {
    query: InferType<typeof entriesQuery>;
    reply: Page<WalletEntry>;
  };
}
