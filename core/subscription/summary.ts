import type { RegularCar } from "../api/regularCar";
import { groupBy } from "../groupBy";
import type { Stretch } from "./slots";

/** Cars with one package and one window, as a partner is asked about them. */
export interface CarsSummary {
  cars: RegularCar[];
  places: number;
  /** To the farthest. Null while the partner's location is unknown. */
  distanceKm: number | null;
  weekdays: number[];
  /** From the first car to the last. */
  hours: Stretch;
  /** `week` where the cars' days differ. A car that does not fit earns nothing. */
  per: "day" | "week";
  payPaise: number;
}

function summaryOf(cars: RegularCar[]): CarsSummary {
  const { windowStart, windowEnd } = cars[0]!;
  const weekdays = [...new Set(cars.flatMap((car) => car.weekdays))].sort();
  const per = cars.every((car) => car.weekdays.length === weekdays.length) ? "day" : "week";
  const times = cars.flatMap(({ slot }) => (slot ? [slot.slotStart, slot.slotEnd] : [])).sort();
  const distances = cars.flatMap(({ distanceKm }) => distanceKm ?? []);
  const payOf = (car: RegularCar) =>
    car.slot ? car.payoutAmountPaise * (per === "day" ? 1 : car.weekdays.length) : 0;
  return {
    cars,
    places: new Set(cars.map(({ placeKey }) => placeKey)).size,
    distanceKm: distances.length > 0 ? Math.max(...distances) : null,
    weekdays,
    hours: { slotStart: times[0] ?? windowStart, slotEnd: times.at(-1) ?? windowEnd },
    per,
    payPaise: cars.reduce((sum, car) => sum + payOf(car), 0),
  };
}

export const summariesOf = (cars: RegularCar[]): CarsSummary[] =>
  [
    ...groupBy(cars, (car) => [car.packageName, car.windowStart, car.windowEnd].join()).values(),
  ].map(summaryOf);
