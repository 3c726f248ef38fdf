import { DAY_NEEDS } from "../day";
import { CARS_AT_ONCE } from "../moveCars";
import { seenBooking } from "./booking";
import * as field from "./fields";
import { cursor, oneOf } from "./queries";
import { note } from "./reason";

/** Left out, it is today. */
const date = field.omittable(field.date());

export const dayOnlyQuery = field.record({ date });

export const dayQuery = field.record({
  date,
  cursor,
  need: oneOf(DAY_NEEDS),
  partnerId: field.omittable(field.id()),
});

const car = field.record({ bookingId: field.id(), reason: note, ...seenBooking });

/** `POST /staff/day/close` cancels these, all or none, each with its own reason. */
export const closeDaySchema = field.record({ cars: field.list(car, 1, CARS_AT_ONCE) });
