import type { InferType, StringSchema } from "yup";
import { DELETION_STATUSES } from "../api/partner";
import { HOLDS } from "../job/holds";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import { paise, typedRupees } from "./amounts";
import * as field from "./fields";
import { city } from "./partner";

const note = field.paragraph(LIMITS.noteChars);

const neededFor = (statuses: string[], text: StringSchema<string>) =>
  field.omittable(text).test("needed", problem("required"), (value, { parent }) => {
    return value !== undefined || !statuses.includes(parent.status);
  });

/** `POST /staff/partners/{id}/status` */
export const partnerStatusSchema = field.record({
  status: field.choice(["approved", "rejected", "suspended"]),
  reason: neededFor(["rejected", "suspended"], note),
});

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

/** `POST /staff/flags/{assignmentId}/deduct` */
export const deductSchema = field.record({ amountPaise: deduction, note });
export const deductForm = field.record({ amountPaise: typedRupees(deduction), note });

/** `POST /staff/assignments/{assignmentId}/pay`, which pays an ended assignment by hand */
export const payByHandSchema = field.record({ note });

/** `POST /staff/messages` */
export const broadcastSchema = field.record({
  id: field.id(),
  title: field.line(LIMITS.messageTitleChars),
  body: field.paragraph(LIMITS.messageBodyChars),
  urgent: field.yesOrNo(),
  audienceCity: field.omittable(city),
});

const payout = { id: field.id(), partnerId: field.id(), amountPaise: paise(LIMITS.payoutPaise) };

/** `POST /staff/payouts` */
export const payoutSchema = field.record(payout);
export const payoutForm = field.record({ ...payout, amountPaise: typedRupees(payout.amountPaise) });

/** `POST /staff/payouts/{id}/status` */
export const payoutStatusSchema = field.record({
  status: field.choice(["processing", "paid", "failed"]),
  providerRef: neededFor(["paid"], field.line(LIMITS.nameChars)),
  failureReason: neededFor(["failed"], note),
});

/** `POST /staff/deletion-requests/{id}/status` */
export const deletionStatusSchema = field.record({ status: field.choice(DELETION_STATUSES) });

export type PartnerStatusInput = InferType<typeof partnerStatusSchema>;
export type ClearInput = InferType<typeof clearManySchema>;
export type DeductInput = InferType<typeof deductSchema>;
export type BroadcastInput = InferType<typeof broadcastSchema>;
export type PayoutInput = InferType<typeof payoutSchema>;
export type PayoutStatusInput = InferType<typeof payoutStatusSchema>;
