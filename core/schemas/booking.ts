import * as yup from "yup";
import type { InferType } from "yup";
import type { Point } from "../geo";
import { BOOKING_STATUSES } from "../job/progress";
import { LIMITS } from "../limits";
import { CARS_AT_ONCE } from "../moveCars";
import { problem } from "../problem";
import { addDays, isRealDate, repeatDates } from "../time";
import { readDate } from "../typed/date";
import { readPin } from "../typed/pin";
import { readTime } from "../typed/time";
import { paise, typedRupees } from "./amounts";
import * as field from "./fields";
import { pointFields } from "./job";
import { cursor, oneOf, search } from "./queries";
import { note } from "./reason";

const shortText = field.line(LIMITS.nameChars);
const notes = field.paragraph(LIMITS.bookingNotesChars);

/** The customer, the car and the work. Bookings and subscriptions share these. */
export const carFields = {
  customerName: shortText,
  customerPhone: field.phone(),
  carMake: shortText,
  carModel: shortText,
  carColour: field.omittable(shortText),
  plate: field.plate(),
  bay: field.omittable(shortText),
  packageId: field.id(),
  notes: field.omittable(notes),
};

export const jobPay = paise(LIMITS.jobPayoutPaise);

const isDate = (value: unknown): value is string => typeof value === "string" && isRealDate(value);

const slotEnd = field
  .time()
  .test("order", problem("slot_ends_first"), (end, { parent: { slotStart } }) => {
    return !end || !field.time().isValidSync(slotStart) || slotStart < end;
  });

const repeatUntil = field.omittable(field.date()).test("repeat", (until, context) => {
  const { date, repeatWeekdays: weekdays } = context.parent as Record<string, unknown>;
  const repeats = Array.isArray(weekdays) && weekdays.length > 0;
  const refuse = (...cause: Parameters<typeof problem>) =>
    context.createError({ message: problem(...cause) });
  if (!until) return !repeats || refuse("required");
  if (!isDate(date) || !isDate(until)) return true;
  if (until > addDays(date, LIMITS.repeatDays - 1)) {
    return refuse("repeat_too_long", { max: LIMITS.repeatDays });
  }
  return (repeats && repeatDates(date, until, weekdays).length > 0) || refuse("repeat_no_days");
});

const address = field.paragraph(LIMITS.addressChars);

/** 1 for Monday to 7 for Sunday. With `repeatUntil`, it makes a subscription. */
const repeatWeekdays = field.list(field.wholeNumber(1, 7), 0, 7).optional();

const bookingFields = {
  ...carFields,
  address,
  ...pointFields,
  date: field.date(),
  slotStart: field.time(),
  slotEnd,
  payoutAmountPaise: jobPay,
};

export const bookingSchema = field.record({
  id: field.id(),
  ...bookingFields,
  repeatWeekdays,
  repeatUntil,
});

/** The booking form: the same fields as people type them, with the pin as one. */
export const bookingForm = field.record({
  id: field.id(),
  ...carFields,
  address,
  pin: field.typed(yup.mixed<Point>().required(problem("required")), readPin),
  date: field.typed(field.date(), readDate),
  slotStart: field.typed(field.time(), readTime),
  slotEnd: field.typed(slotEnd, readTime),
  payoutAmountPaise: typedRupees(jobPay),
  repeatWeekdays,
  repeatUntil: field.typed(repeatUntil, readDate),
});

/** In an edit, null or blank removes the text, and leaving it out keeps it. */
const removable = (text: yup.StringSchema<string>) =>
  text
    .transform((value: unknown) => (value === "" ? null : value))
    .nullable()
    .optional();

const editable = {
  ...bookingFields,
  slotEnd: field.time(),
  carColour: removable(shortText),
  bay: removable(shortText),
  notes: removable(notes),
};

/** `PATCH /staff/bookings/{id}`. `seenFields` holds what the changed fields were on screen. */
export const bookingEditSchema = field
  .record({ ...editable, seenFields: field.record(editable).partial().optional() })
  .partial();

export type BookingEditInput = InferType<typeof bookingEditSchema>;

/** Whose the booking was, and how far it had got, when staff began to decide. */
export const seenBooking = {
  seenStatus: field.choice(BOOKING_STATUSES).optional(),
  seenAssignmentId: field.id().nullable().optional(),
};

export type SeenBooking = Pick<InferType<typeof reassignSchema>, keyof typeof seenBooking>;

/** `POST /staff/bookings/{id}/reassign`. Null reopens the booking. */
export const reassignSchema = field.record({ partnerId: field.id().nullable(), ...seenBooking });

export const cancelSchema = field.record({ reason: note, ...seenBooking });

const seenMove = field.record({ bookingId: field.id(), slotStart: field.time(), ...seenBooking });

/** `POST /staff/bookings/move`. With `preview` it only gives the plan. */
export const moveSchema = field.record({
  bookingIds: field.list(field.id(), 1, CARS_AT_ONCE),
  partnerId: field.id(),
  preview: field.yesOrNo().optional(),
  seenPlan: field
    .record({ at: field.instant(), moves: field.list(seenMove, 0, CARS_AT_ONCE) })
    .optional(),
});

export type MoveInput = InferType<typeof moveSchema>;

export type BookingInput = yup.InferType<typeof bookingSchema>;

const ID_AND_COMMA_CHARS = 37;

export const bookingsQuery = field.record({
  cursor,
  search,
  status: oneOf(BOOKING_STATUSES),
  date: field.omittable(field.date()),
  partnerId: field.omittable(field.id()),
  /** Only these bookings, with commas between their ids. */
  ids: field.omittable(
    field
      .line(CARS_AT_ONCE * ID_AND_COMMA_CHARS)
      .matches(/^([0-9a-f-]{36},?)*$/, { message: problem("not_an_id") }),
  ),
});

export type BookingsQuery = InferType<typeof bookingsQuery>;
