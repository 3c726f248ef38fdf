import type { LocalDate } from "../time";
import { covers, datesFrom } from "./dates";
import { type CarToPlace, cutSlots, START_OF_DAY, type Stretch } from "./slots";
import type { Schedule } from "./terms";

/** `isNew` marks a car that the partner has yet to accept. */
type RegularCar = CarToPlace & Schedule & { isNew: boolean };

function leftOutOf(cars: RegularCar[]): RegularCar[] {
  const slots = cutSlots(cars, [], START_OF_DAY);
  return cars.filter(({ id }) => !slots.has(id));
}

/** New cars take the blame for all that they push out, since those are what a partner can refuse. */
function misfitsOn(due: RegularCar[]): RegularCar[] {
  const leftOut = leftOutOf(due);
  if (leftOut.length === 0) return [];
  const already = leftOutOf(due.filter(({ isNew }) => !isNew));
  const blamed = new Set([...leftOut, ...due].filter(({ isNew }) => isNew));
  return [...already, ...[...blamed].slice(0, Math.max(0, leftOut.length - already.length))];
}

/**
 * The slot that each of a partner's regular cars has on the first of its days, by id. A car that on
 * some day would not fit beside the others has none. A day can only get fuller when a car begins, so
 * the week after each first date is enough to look at.
 */
export function usualSlots(cars: RegularCar[], today: LocalDate): Map<string, Stretch> {
  const firstDates = new Set(cars.map(({ startDate }) => (startDate > today ? startDate : today)));
  const dates = [...new Set([...firstDates].flatMap((first) => datesFrom(first, 7)))].sort();
  const days = dates.map((date) => cars.filter((car) => covers(car, date)));
  const misfits = new Set(days.flatMap(misfitsOn));
  const slots = new Map<string, Stretch>();
  for (const due of days) {
    const fitting = due.filter((car) => !misfits.has(car));
    const cut = cutSlots(fitting, [], START_OF_DAY);
    for (const { id, windowStart, windowEnd } of fitting) {
      if (!slots.has(id))
        slots.set(id, cut.get(id) ?? { slotStart: windowStart, slotEnd: windowEnd });
    }
  }
  return slots;
}
