import type { InferType } from "yup";
import { HOLDS } from "../job/holds";
import { LIMITS } from "../limits";
import { paise, typedRupees } from "./amounts";
import * as field from "./fields";
import { note } from "./reason";

const seenJob = field.record({
  assignmentId: field.id(),
  holds: field.list(field.choice(HOLDS), 0, HOLDS.length),
});

/** `POST /staff/flags/clear`, for several jobs at once. `seen` is what staff were shown of each. */
export const clearManySchema = field.record({
  assignmentIds: field.list(field.id(), 1, LIMITS.flagsPerRequest),
  seen: field.list(seenJob, 0, LIMITS.flagsPerRequest).optional(),
});

const deduction = paise(LIMITS.jobPayoutPaise);

export const deductSchema = field.record({ amountPaise: deduction, note });
export const deductForm = field.record({ amountPaise: typedRupees(deduction), note });

/** `POST /staff/assignments/{assignmentId}/pay`, which pays an ended assignment by hand */
export const payByHandSchema = field.record({ note });
export type ClearInput = InferType<typeof clearManySchema>;
export type DeductInput = InferType<typeof deductSchema>;
