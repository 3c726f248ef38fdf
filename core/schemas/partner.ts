import type { InferType } from "yup";
import { DELETION_STATUSES, PARTNER_STATUSES } from "../api/partner";
import { cityName } from "../city";
import { LANGUAGES } from "../language";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { cursor, oneOf, search } from "./queries";
import { neededFor, note } from "./reason";

export const city = field.line(LIMITS.cityChars).transform(field.tidied(cityName));
const radiusKm = field.numeric(field.wholeNumber(LIMITS.radiusKm.min, LIMITS.radiusKm.max));

export const applicationSchema = field.record({
  fullName: field.line(LIMITS.nameChars),
  phone: field.phone(),
  city,
  radiusKm,
  noticeVersion: field.line(LIMITS.nameChars).optional(),
  noticeLanguage: field.choice(LANGUAGES).optional(),
});

export const profileSchema = field.record({
  radiusKm: radiusKm.optional(),
  pushToken: field.line(LIMITS.pushTokenChars).nullable().optional(),
});

export type ApplicationInput = InferType<typeof applicationSchema>;
export type ProfileInput = InferType<typeof profileSchema>;

export const partnerStatusSchema = field.record({
  status: field.choice(["approved", "rejected", "suspended"]),
  reason: neededFor(["rejected", "suspended"], note),
});

export const deletionStatusSchema = field.record({ status: field.choice(DELETION_STATUSES) });

export type PartnerStatusInput = InferType<typeof partnerStatusSchema>;

export const partnersQuery = field.record({ cursor, search, status: oneOf(PARTNER_STATUSES) });

export type PartnersQuery = InferType<typeof partnersQuery>;
