import * as yup from "yup";
import type { InferType } from "yup";
import type { Point } from "../geo";
import { BOOKING_STATUSES } from "../job/progress";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import { addDays, isRealDate, repeatDates } from "../time";
import { readDate } from "../typed/date";
import { readPin } from "../typed/pin";
import { readTime } from "../typed/time";
import { paise, typedRupees } from "./amounts";
import * as field from "./fields";
import { pointFields } from "./job";
import { cursor, oneOf, search } from "./queries";

/** The customer, the car and the work. Bookings and subscriptions share these. */
export const carFields = {
  customerName: field.line(LIMITS.nameChars),
  customerPhone: field.phone(),
  carMake: field.line(LIMITS.nameChars),
  carModel: field.line(LIMITS.nameChars),
  carColour: field.omittable(field.line(LIMITS.nameChars)),
  plate: field.plate(),
  bay: field.omittable(field.line(LIMITS.nameChars)),
  packageId: field.id(),
  notes: field.omittable(field.paragraph(LIMITS.bookingNotesChars)),
};

export const jobPay = paise(LIMITS.jobPayoutPaise);

const details = {
  id: field.id(),
  ...carFields,
  address: field.paragraph(LIMITS.addressChars),
  /** 1 for Monday to 7 for Sunday. With `repeatUntil`, it makes a subscription. */
  repeatWeekdays: field.list(field.wholeNumber(1, 7), 0, 7).optional(),
};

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

export const bookingSchema = field.record({
  ...details,
  ...pointFields,
  date: field.date(),
  slotStart: field.time(),
  slotEnd,
  payoutAmountPaise: jobPay,
  repeatUntil,
});

/** The booking form: the same fields as people type them, with the pin as one. */
export const bookingForm = field.record({
  ...details,
  pin: field.typed(yup.mixed<Point>().required(problem("required")), readPin),
  date: field.typed(field.date(), readDate),
  slotStart: field.typed(field.time(), readTime),
  slotEnd: field.typed(slotEnd, readTime),
  payoutAmountPaise: typedRupees(jobPay),
  repeatUntil: field.typed(repeatUntil, readDate),
});

/** `POST /staff/bookings/{id}/reassign`. Null reopens the booking. */
export const reassignSchema = field.record({ partnerId: field.id().nullable() });

export type BookingInput = yup.InferType<typeof bookingSchema>;

export const bookingsQuery = field.record({
  cursor,
  search,
  status: oneOf(BOOKING_STATUSES),
  date: field.omittable(field.date()),
});

export type BookingsQuery = InferType<typeof bookingsQuery>;
