import type { InferType } from "yup";
import { PAYOUT_STATUSES } from "../api/wallet";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import { paise, typedRupees } from "./amounts";
import * as field from "./fields";
import { cursor, oneOf } from "./queries";
import { neededFor, note } from "./reason";

const payout = { id: field.id(), partnerId: field.id(), amountPaise: paise(LIMITS.payoutPaise) };

export const payoutSchema = field.record(payout);

export const payoutForm = field.record({ ...payout, amountPaise: typedRupees(payout.amountPaise) });

export const payoutStatusSchema = field.record({
  status: field.choice(["processing", "paid", "failed"]),
  providerRef: neededFor(["paid"], field.line(LIMITS.nameChars)),
  failureReason: neededFor(["failed"], note),
});

export type PayoutInput = InferType<typeof payoutSchema>;

export type PayoutStatusInput = InferType<typeof payoutStatusSchema>;

export const entriesQuery = field.record({
  cursor: cursor.matches(/^\d{1,9}$/, { message: problem("bad_cursor") }),
});

export const payoutsQuery = field.record({
  cursor,
  partnerId: field.omittable(field.id()),
  status: oneOf(PAYOUT_STATUSES),
});

export type PayoutsQuery = InferType<typeof payoutsQuery>;
