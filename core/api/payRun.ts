import type { InferType } from "yup";
import type { sheetQuery } from "../schemas/exports";
import type { PayRunInput, PayRunPaidInput } from "../schemas/payRun";
import type { pageQuery } from "../schemas/queries";
import type { Instant } from "../time";
import type { Page } from "./common";
import type { StaffPayout } from "./wallet";

export interface Payee {
  id: string;
  fullName: string;
  phone: string;
  balancePaise: number;
}

/** What a pay run would pay now, and whom to look at first. */
export interface NextPayRun {
  count: number;
  totalPaise: number;
  withoutPayTo: Payee[];
  /** They have flagged jobs, or staff notices about their proof that are not handled. */
  withProofToCheck: Payee[];
}

export interface PayRun {
  id: string;
  count: number;
  totalPaise: number;
  /** Payouts that are neither paid nor failed yet. */
  unpaidCount: number;
  createdAt: Instant;
}

export interface PayRunWithPayouts extends PayRun {
  payouts: StaffPayout[];
}

export interface PayRunCalls {
  "GET /staff/pay-runs": { query: InferType<typeof pageQuery>; reply: Page<PayRun> };
  "GET /staff/pay-runs/next": { reply: NextPayRun };
  "POST /staff/pay-runs": { body: PayRunInput; reply: PayRun };
  "GET /staff/pay-runs/{id}": { reply: PayRunWithPayouts };
  "GET /staff/pay-runs/{id}/sheet": { query: InferType<typeof sheetQuery>; reply: Uint8Array };
  "POST /staff/pay-runs/{id}/paid": { body: PayRunPaidInput; reply: PayRun };
}
