import * as yup from "yup";
import type { InferType } from "yup";
import type { Point } from "../geo";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import { type Pause, SUBSCRIPTION_LIMITS, type TimeWindow } from "../subscription/terms";
import type { LocalDate } from "../time";
import { readDate } from "../typed/date";
import { readDateRange } from "../typed/range";
import { readPin } from "../typed/pin";
import { readWindow } from "../typed/window";
import { typedRupees } from "./amounts";
import { carFields, jobPay } from "./booking";
import * as field from "./fields";
import { pointFields } from "./job";
import { cursor, oneOf, search, trueOrFalse } from "./queries";

export const address = field.paragraph(LIMITS.addressChars);
const optionalId = field.omittable(field.id());
export const subscriptionIds = field.list(field.id(), 1, SUBSCRIPTION_LIMITS.carsAtOnce);
export const revision = field.wholeNumber(1, Number.MAX_SAFE_INTEGER);
/** In the order of `subscriptionIds`. */
export const seenRevs = field.list(revision, 1, SUBSCRIPTION_LIMITS.carsAtOnce).optional();
const weekdays = field.list(field.wholeNumber(1, 7), 1, 7);

/** With `wholeCar`, the change also holds for the plate's other subscriptions that have not ended. */
const scope = { seenRev: revision.optional(), wholeCar: field.yesOrNo().optional() };

const terms = {
  ...carFields,
  siteId: optionalId,
  address: field.omittable(address),
  lat: pointFields.lat.optional(),
  lng: pointFields.lng.optional(),
  weekdays,
  windowStart: field.time(),
  windowEnd: field.time(),
  payoutAmountPaise: jobPay,
  startDate: field.date(),
  endDate: field.omittable(field.date()),
  partnerId: optionalId,
};

/** It takes `siteId`, or else `address`, `lat` and `lng`. */
export const subscriptionSchema = field.record({ id: field.id(), ...terms });
export type SubscriptionInput = InferType<typeof subscriptionSchema>;

/** Left out, it stays as it is. Null or blank clears it. */
const clearable = (text: yup.StringSchema<string | undefined>) =>
  text
    .transform((value: unknown, sent: unknown) => value ?? (sent === undefined ? sent : null))
    .nullable();

export const subscriptionEditSchema = field.record({
  id: optionalId,
  customerName: terms.customerName.optional(),
  customerPhone: terms.customerPhone.optional(),
  carMake: terms.carMake.optional(),
  carModel: terms.carModel.optional(),
  carColour: clearable(terms.carColour),
  plate: terms.plate.optional(),
  bay: clearable(terms.bay),
  packageId: terms.packageId.optional(),
  notes: clearable(terms.notes),
  siteId: clearable(terms.siteId),
  address: terms.address,
  lat: terms.lat,
  lng: terms.lng,
  weekdays: weekdays.optional(),
  windowStart: terms.windowStart.optional(),
  windowEnd: terms.windowEnd.optional(),
  payoutAmountPaise: jobPay.optional(),
  startDate: terms.startDate.optional(),
  endDate: clearable(terms.endDate),
  partnerId: clearable(terms.partnerId),
  ...scope,
});
export type SubscriptionEdit = InferType<typeof subscriptionEditSchema>;

export const pauseSchema = field.record({ from: field.date(), to: field.date(), ...scope });
export type PauseInput = InferType<typeof pauseSchema>;

/** With `from`, only the pause that begins on that date ends. */
export const resumeSchema = field.record({ from: field.omittable(field.date()), ...scope });
export type ResumeInput = InferType<typeof resumeSchema>;

export const stopSchema = field.record({ lastDate: field.date(), ...scope });
export type StopInput = InferType<typeof stopSchema>;

/** A null partner leaves the cars with none. */
export const proposalSchema = field.record({
  subscriptionIds,
  partnerId: field.id().nullable(),
  seenRevs,
});
export type Proposal = InferType<typeof proposalSchema>;

const SUBSCRIPTION_FILTERS = ["current", "no_partner", "ending", "ended"] as const;

export const subscriptionsQuery = field.record({
  cursor,
  search,
  only: oneOf(SUBSCRIPTION_FILTERS),
  siteId: optionalId,
  partnerId: optionalId,
});
export type SubscriptionsQuery = InferType<typeof subscriptionsQuery>;

export const pastDaysQuery = field.record({ cursor: field.omittable(field.date()) });

export const importQuery = field.record({ commit: trueOrFalse, skipProblems: trueOrFalse });

export const typedPin = field.typed(yup.mixed<Point>().required(problem("required")), readPin);
const typedDate = field.typed(field.date(), readDate);

/** The fields that the form and a row of a sheet share, as people type them. */
export const typedTerms = {
  ...carFields,
  address: terms.address,
  pin: field.typed(yup.mixed<Point>(), readPin),
  window: field.typed(yup.mixed<TimeWindow>().required(problem("required")), readWindow),
  payoutAmountPaise: typedRupees(jobPay),
  startDate: typedDate,
  endDate: field.typed(terms.endDate, readDate),
};

const isGivenOrAtSite = (value: unknown, { parent }: yup.TestContext) =>
  Boolean(value ?? parent.siteId);

export const subscriptionForm = field.record({
  ...typedTerms,
  id: field.id(),
  siteId: optionalId,
  address: typedTerms.address.test("place", problem("required"), isGivenOrAtSite),
  pin: field.typed(yup.mixed<Point>().test("place", problem("required"), isGivenOrAtSite), readPin),
  weekdays,
  partnerId: optionalId,
});

export const pauseForm = (today: LocalDate) =>
  field.record({
    dates: field.typed(yup.mixed<Pause>().required(problem("required")), (text) =>
      readDateRange(text, today),
    ),
  });
export const stopForm = field.record({ lastDate: typedDate });
