import type { InferType } from "yup";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { positionFields, stampFields } from "./job";

export const dutySchema = field.record({
  onDuty: field.yesOrNo(),
  ...stampFields,
  at: stampFields.at.optional(),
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
