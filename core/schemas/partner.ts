import type { InferType } from "yup";
import { cityName } from "../city";
import { LANGUAGES } from "../language";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { positionFields, stampFields } from "./job";

export const city = field.line(LIMITS.cityChars).transform(field.tidied(cityName));
const radiusKm = field.numeric(field.wholeNumber(LIMITS.radiusKm.min, LIMITS.radiusKm.max));

/** `POST /application` */
export const applicationSchema = field.record({
  fullName: field.line(LIMITS.nameChars),
  phone: field.phone(),
  city,
  radiusKm,
  noticeVersion: field.line(LIMITS.nameChars).optional(),
  noticeLanguage: field.choice(LANGUAGES).optional(),
});

/** `PATCH /me` */
export const profileSchema = field.record({
  radiusKm: radiusKm.optional(),
  pushToken: field.line(LIMITS.pushTokenChars).nullable().optional(),
});

/** `POST /duty` */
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

/** `POST /pings` */
export const pingsSchema = field.record({ pings: field.list(ping, 0, LIMITS.pingsPerRequest) });

export type ApplicationInput = InferType<typeof applicationSchema>;
export type ProfileInput = InferType<typeof profileSchema>;
export type DutyInput = InferType<typeof dutySchema>;
export type PingInput = InferType<typeof ping>;
