import type { Point } from "../geo";
import type { LocalTime, Slot } from "../time";
import type { TimeWindow } from "./terms";

/** A slot on a date that is understood. */
export type Stretch = Omit<Slot, "date">;

export interface CarToPlace extends TimeWindow, Point {
  id: string;
  plate: string;
  bay: string | null;
  /** How long its package takes. Null if the whole window is the slot, as in a repeated booking. */
  minutes: number | null;
}

export const START_OF_DAY: LocalTime = "00:00";

const minutesOf = (time: LocalTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const twoDigits = (value: number) => String(value).padStart(2, "0");
const later = (time: LocalTime, minutes: number): LocalTime => {
  const total = minutesOf(time) + minutes;
  return `${twoDigits(Math.floor(total / 60))}:${twoDigits(total % 60)}`;
};

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
const byStart = (a: Stretch, b: Stretch) => compare(a.slotStart, b.slotStart);

/** Bay 2 comes before bay 10. */
const bayOrder = (bay: string | null) =>
  (bay ?? "").toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, "0"));

/** The window that ends first goes first, then place and bay. */
export function inWorkOrder<Car extends Omit<CarToPlace, "minutes" | "windowStart">>(cars: Car[]) {
  const keyed = cars.map((car) => ({
    car,
    key: `${car.windowEnd} ${car.lat},${car.lng} ${bayOrder(car.bay)} ${car.plate}`,
  }));
  return keyed.sort((a, b) => compare(a.key, b.key)).map(({ car }) => car);
}

/** `taken` is in order of time. */
function firstFreeStretch(car: CarToPlace, taken: Stretch[], now: LocalTime): Stretch | null {
  if (car.windowEnd <= now) return null;
  let slotStart = car.minutes !== null && now > car.windowStart ? now : car.windowStart;
  const length = Math.min(car.minutes ?? Infinity, minutesOf(car.windowEnd) - minutesOf(slotStart));
  let slotEnd = later(slotStart, length);
  for (const other of taken) {
    if (other.slotStart >= slotEnd) break;
    if (other.slotEnd <= slotStart) continue;
    [slotStart, slotEnd] = [other.slotEnd, later(other.slotEnd, length)];
  }
  return slotEnd <= car.windowEnd ? { slotStart, slotEnd } : null;
}

/** Slots in one partner's day, around those that are `taken`. A car that does not fit has none. */
export function cutSlots(
  cars: CarToPlace[],
  taken: Stretch[],
  now: LocalTime,
): Map<string, Stretch> {
  const day = [...taken].sort(byStart);
  const slots = new Map<string, Stretch>();
  for (const car of inWorkOrder(cars)) {
    const slot = firstFreeStretch(car, day, now);
    if (!slot) continue;
    slots.set(car.id, slot);
    day.push(slot);
    day.sort(byStart);
  }
  return slots;
}

function runsOf(slots: Stretch[]): Stretch[][] {
  const runs: Stretch[][] = [];
  for (const slot of [...slots].sort(byStart)) {
    const run = runs.find((each) => each.at(-1)!.slotEnd <= slot.slotStart);
    if (run) run.push(slot);
    else runs.push([slot]);
  }
  return runs;
}

/**
 * Slots for cars at one place that have no partner, in runs that one partner could accept whole.
 * They continue the runs that are `onOffer` there. A car whose window has passed has none.
 */
export function cutRuns(
  cars: CarToPlace[],
  onOffer: Stretch[],
  now: LocalTime,
): Map<string, Stretch> {
  const runs = runsOf(onOffer);
  const slots = new Map<string, Stretch>();
  for (const car of inWorkOrder(cars).filter(({ windowEnd }) => windowEnd > now)) {
    let run = runs.find((each) => firstFreeStretch(car, each, now));
    if (!run) runs.push((run = []));
    const slot = firstFreeStretch(car, run, now)!;
    slots.set(car.id, slot);
    run.push(slot);
    run.sort(byStart);
  }
  return slots;
}
