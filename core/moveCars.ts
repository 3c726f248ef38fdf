import type { Move } from "./api/booking";
import { seenOf } from "./bookingFields";
import { type Problem, problem } from "./problem";
import { bySlot, hasEnded, MINUTE_MS, type Slot, slotsOverlap, startOf, timeOf } from "./time";

/** The most bookings that one request moves or closes. */
export const CARS_AT_ONCE = 100;

/** A slot that is moved up to now begins on a round time. */
const STEP_MS = 5 * MINUTE_MS;

const startMs = (slot: Slot) => startOf(slot.date, slot.slotStart);
const endMs = (slot: Slot) => startOf(slot.date, slot.slotEnd);

/** The first stretch as long as `slot`, on its date and no earlier than it, that is not taken. */
function nextFree(slot: Slot, taken: Slot[], nowMs: number): Slot | null {
  const length = endMs(slot) - startMs(slot);
  const earliest = Math.max(startMs(slot), Math.ceil(nowMs / STEP_MS) * STEP_MS);
  const free = [earliest, ...taken.map(endMs)]
    .filter((from) => from >= earliest && from + length <= startOf(slot.date, "23:59"))
    .sort((a, b) => a - b)
    .map((from) => ({ date: slot.date, slotStart: timeOf(from), slotEnd: timeOf(from + length) }))
    .find((each) => !taken.some((other) => slotsOverlap(each, other)));
  return free ?? null;
}

/**
 * The slots that `cars` get in the day of a partner who is `busy` at other times, in the order
 * given. A car keeps its slot unless that has ended or would overlap.
 */
export function fitCars(cars: Slot[], busy: Slot[], nowMs: number): Slot[] | Problem {
  const taken = [...busy];
  const moved = new Map<Slot, Slot>();
  const displaced: Slot[] = [];
  for (const car of [...cars].sort(bySlot)) {
    const keepsSlot = !hasEnded(car, nowMs) && !taken.some((other) => slotsOverlap(car, other));
    (keepsSlot ? taken : displaced).push(car);
  }
  for (const car of displaced) {
    const slot = nextFree(car, taken, nowMs);
    if (!slot) return problem("no_free_time", { count: displaced.length - moved.size });
    moved.set(car, slot);
    taken.push(slot);
  }
  return cars.map((car) => {
    const { date, slotStart, slotEnd } = moved.get(car) ?? car;
    return { date, slotStart, slotEnd };
  });
}

/** Whether the car gets a new time, and that ends after its customer's window. */
export const isPastWindow = ({ slotEnd, windowEnd, before }: Move): boolean =>
  slotEnd !== before.slotEnd && slotEnd > windowEnd;

/** What staff agree to in one move of a plan. */
export const seenMove = ({ bookingId, slotStart, before }: Move) => ({
  bookingId,
  slotStart,
  ...seenOf(before),
});
