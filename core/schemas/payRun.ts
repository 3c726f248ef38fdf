import type { InferType } from "yup";
import * as field from "./fields";
import { providerRef, seenPaise } from "./payout";

/** As many ids as fit in one request. Leaving the list out marks a run of any size. */
const PAYOUTS_PER_REQUEST = 6000;

export const payRunSchema = field.record({ id: field.id(), seenTotalPaise: seenPaise });

export const payRunPaidSchema = field.record({
  providerRef,
  payoutIds: field.list(field.id(), 1, PAYOUTS_PER_REQUEST).optional(),
});

export type PayRunInput = InferType<typeof payRunSchema>;
export type PayRunPaidInput = InferType<typeof payRunPaidSchema>;
