import type { InferType } from "yup";
import { DELETION_STATUSES, PARTNER_STATUSES } from "../api/partner";
import { cityName } from "../city";
import { LANGUAGES } from "../language";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { payToSchema } from "./payTo";
import { cursor, oneOf, search, trueOrFalse } from "./queries";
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

const seenVersion = field.line(LIMITS.nameChars).optional();

export const partnerEditSchema = field.record({
  fullName: field.line(LIMITS.nameChars).optional(),
  phone: field.phone().optional(),
  city: city.optional(),
  payTo: payToSchema.nullable().optional(),
  seenVersion,
});

/** "pending" sends an application back to be corrected. */
export const partnerStatusSchema = field.record({
  status: field.choice(PARTNER_STATUSES),
  reason: neededFor(["pending", "rejected", "suspended"], note),
  seenVersion,
});

export const deletionStatusSchema = field.record({
  status: field.choice(DELETION_STATUSES),
  seenStatus: field.choice(DELETION_STATUSES).optional(),
});

export type PartnerEdit = InferType<typeof partnerEditSchema>;
export type DeletionStatusInput = InferType<typeof deletionStatusSchema>;
export type PartnerStatusInput = InferType<typeof partnerStatusSchema>;

export const partnersQuery = field.record({
  cursor,
  search,
  status: oneOf(PARTNER_STATUSES),
  applied: trueOrFalse,
});

export type PartnersQuery = InferType<typeof partnersQuery>;
