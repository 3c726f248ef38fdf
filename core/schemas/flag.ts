import type { InferType } from "yup";
import { HOLDS } from "../job/holds";
import { LIMITS } from "../limits";
import { paise, typedRupees } from "./amounts";
import * as field from "./fields";
import { note } from "./reason";

const seenFields = {
  holds: field.list(field.choice(HOLDS), 0, HOLDS.length),
  /** The booking's other assignments that staff were told are paid, or will be. */
  alsoPaid: field.list(field.id(), 0, LIMITS.flagsPerRequest).optional(),
};

/** What was on screen when staff decided one job's pay. */
const seen = field.record(seenFields).optional();

/** `POST /staff/flags/clear`, for several jobs at once. `seen` is what staff were shown of each. */
export const clearManySchema = field.record({
  assignmentIds: field.list(field.id(), 1, LIMITS.flagsPerRequest),
  seen: field
    .list(field.record({ assignmentId: field.id(), ...seenFields }), 0, LIMITS.flagsPerRequest)
    .optional(),
});

const deduction = paise(LIMITS.jobPayoutPaise);

export const deductSchema = field.record({
  amountPaise: deduction,
  note,
  afterCredit: field.yesOrNo().optional(),
  seen,
});
export const deductForm = field.record({ amountPaise: typedRupees(deduction), note });

/** `POST /staff/assignments/{assignmentId}/pay`, for an ended assignment or one that awaits GPS */
export const payByHandSchema = field.record({ note, seen });

export type Seen = NonNullable<InferType<typeof seen>>;
export type ClearInput = InferType<typeof clearManySchema>;
export type DeductInput = InferType<typeof deductSchema>;
export type PayByHandInput = InferType<typeof payByHandSchema>;
