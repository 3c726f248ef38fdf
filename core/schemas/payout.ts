import type { InferType } from "yup";
import { PAYOUT_STATUSES } from "../api/wallet";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import { paise, typedRupees } from "./amounts";
import * as field from "./fields";
import { cursor, oneOf, search } from "./queries";
import { neededFor, note } from "./reason";

export const providerRef = field.line(LIMITS.nameChars);
export const seenPaise = field.wholeNumber(0, Number.MAX_SAFE_INTEGER).optional();

const payout = { id: field.id(), partnerId: field.id(), amountPaise: paise(LIMITS.payoutPaise) };

export const payoutSchema = field.record({ ...payout, seenBalancePaise: seenPaise });

export const payoutForm = field.record({ ...payout, amountPaise: typedRupees(payout.amountPaise) });

export const payoutStatusSchema = field.record({
  status: field.choice(["processing", "paid", "failed"]),
  providerRef: neededFor(["paid"], providerRef),
  failureReason: neededFor(["failed"], note),
  seenStatus: field.choice(PAYOUT_STATUSES).optional(),
  /** Confirms that a failed payout's amount may return to a deleted account. */
  toDeletedAccount: field.yesOrNo().optional(),
});

export const referenceSchema = field.record({
  providerRef,
  seenProviderRef: providerRef.nullable().optional(),
});

export type PayoutInput = InferType<typeof payoutSchema>;
export type PayoutStatusInput = InferType<typeof payoutStatusSchema>;
export type ReferenceInput = InferType<typeof referenceSchema>;

const cursorLike = (shape: RegExp) => cursor.matches(shape, { message: problem("bad_cursor") });

export const entriesQuery = field.record({ cursor: cursorLike(/^\d{1,9}$/) });

export const balancesQuery = field.record({ cursor: cursorLike(/^\d{1,16}_/), search });

export const payoutsQuery = field.record({
  cursor,
  partnerId: field.omittable(field.id()),
  status: oneOf(PAYOUT_STATUSES),
});

export type BalancesQuery = InferType<typeof balancesQuery>;
export type PayoutsQuery = InferType<typeof payoutsQuery>;
