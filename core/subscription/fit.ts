import type { LocalDate } from "../time";
import { covers, datesFrom } from "./dates";
import { type CarToPlace, cutSlots, START_OF_DAY } from "./slots";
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
 * The ids of a partner's regular cars that on some day would not fit beside the others. A day can
 * only get fuller when a car begins, so the week after each first date is enough to look at.
 */
export function carsThatDoNotFit(cars: RegularCar[], today: LocalDate): Set<string> {
  const firstDates = new Set(cars.map(({ startDate }) => (startDate > today ? startDate : today)));
  const dates = new Set([...firstDates].flatMap((first) => datesFrom(first, 7)));
  const misfits = [...dates].flatMap((date) => misfitsOn(cars.filter((car) => covers(car, date))));
  return new Set(misfits.map(({ id }) => id));
}
