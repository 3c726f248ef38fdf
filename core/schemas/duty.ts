import type { InferType } from "yup";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { positionFields, stampFields } from "./job";

/** When the partner tapped, for a change that may have waited offline. Left out, it is now. */
export const optionalStamp = { ...stampFields, at: stampFields.at.optional() };

export const dutySchema = field.record({
  id: field.id().optional(),
  onDuty: field.yesOrNo(),
  ...optionalStamp,
});

const ping = field.record({
  id: field.id(),
  ...positionFields,
  ...stampFields,
  bookingId: field.omittable(field.id()),
});

export const pingsSchema = field.record({ pings: field.list(ping, 0, LIMITS.pingsPerRequest) });

export type DutyInput = InferType<typeof dutySchema>;

export type PingInput = InferType<typeof ping>;
