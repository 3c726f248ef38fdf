export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Asia/Kolkata has no daylight saving, and Hermes's time zone support varies by phone.
const ZONE_OFFSET_MS = 5.5 * HOUR_MS;

/** An ISO 8601 instant in UTC. */
export type Instant = string;
/** `YYYY-MM-DD` in the platform's zone. */
export type LocalDate = string;
/** `HH:mm` in the platform's zone. */
export type LocalTime = string;

export interface Slot {
  date: LocalDate;
  slotStart: LocalTime;
  slotEnd: LocalTime;
}

export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

export const dateOf = (ms: number): LocalDate => toInstant(ms + ZONE_OFFSET_MS).slice(0, 10);

export const timeOf = (ms: number): LocalTime => toInstant(ms + ZONE_OFFSET_MS).slice(11, 16);

/** The moment that a date, or a time on it, begins. */
export const startOf = (date: LocalDate, time: LocalTime = "00:00"): number =>
  Date.parse(`${date}T${time}:00Z`) - ZONE_OFFSET_MS;

export const addDays = (date: LocalDate, days: number): LocalDate =>
  dateOf(startOf(date) + days * DAY_MS);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const weekStart = (date: LocalDate): LocalDate => addDays(date, 1 - weekdayOf(date));

export const monthStart = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;

/** Slots that only touch do not overlap. */
export const slotsOverlap = (a: Slot, b: Slot): boolean =>
  a.date === b.date && a.slotStart < b.slotEnd && b.slotStart < a.slotEnd;

export const hasEnded = ({ date, slotEnd }: Slot, nowMs: number): boolean =>
  startOf(date, slotEnd) <= nowMs;

export const bySlot = (a: Slot, b: Slot): number =>
  startOf(a.date, a.slotStart) - startOf(b.date, b.slotStart);

/** The dates from `first` to `last`, both included, that fall on one of `weekdays`. */
export function repeatDates(first: LocalDate, last: LocalDate, weekdays: number[]): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    if (weekdays.includes(weekdayOf(date))) dates.push(date);
  }
  return dates;
}

/** From 1970 to 2999. False for dates such as 30 February, which `Date.parse` would roll over. */
export function isRealDate(text: string): boolean {
  const ms = /^(19[7-9]|2\d\d)\d-\d\d-\d\d$/.test(text) ? startOf(text) : NaN;
  return !Number.isNaN(ms) && dateOf(ms) === text;
}
