import { addDays, type LocalDate, weekdayOf } from "../time";
import { DAYS_BOOKED_AHEAD, type Pause, type Schedule } from "./terms";

export type SubscriptionStatus = "upcoming" | "running" | "paused" | "ended" | "stopped";

type Pausable = Schedule & { pauses: Pause[] };

export const datesFrom = (first: LocalDate, count: number): LocalDate[] =>
  Array.from({ length: count }, (_, days) => addDays(first, days));

/** The dates whose bookings should exist by `today`. */
export const dueDates = (today: LocalDate) => datesFrom(today, DAYS_BOOKED_AHEAD + 1);

export const endsBefore = ({ endDate }: Pick<Schedule, "endDate">, date: LocalDate): boolean =>
  endDate !== null && endDate < date;

/** Whether the date is one of its own, paused or not. */
export const covers = (schedule: Schedule, date: LocalDate): boolean =>
  date >= schedule.startDate &&
  !endsBefore(schedule, date) &&
  schedule.weekdays.includes(weekdayOf(date));

export const isPaused = ({ pauses }: { pauses: Pause[] }, date: LocalDate): boolean =>
  pauses.some(({ from, to }) => from <= date && date <= to);

export const runsOn = (schedule: Pausable, date: LocalDate): boolean =>
  covers(schedule, date) && !isPaused(schedule, date);

/** Its first date from `today` on, paused or not. */
export const nextDate = (schedule: Schedule, today: LocalDate): LocalDate | undefined =>
  firstSharedDate(schedule, schedule, today);

/** The first date, from `today` on, that both cover. */
export function firstSharedDate(a: Schedule, b: Schedule, today: LocalDate): LocalDate | undefined {
  const from = [a.startDate, b.startDate, today].sort().at(-1)!;
  return datesFrom(from, 7).find((date) => covers(a, date) && covers(b, date));
}

/** Pauses in order, with the new one joined to those that it overlaps or touches. */
export function withPause(pauses: Pause[], added: Pause): Pause[] {
  const joined: Pause[] = [];
  for (const pause of [...pauses, added].sort((a, b) => a.from.localeCompare(b.from))) {
    const last = joined.at(-1);
    if (!last || pause.from > addDays(last.to, 1)) joined.push({ ...pause });
    else if (pause.to > last.to) last.to = pause.to;
  }
  return joined;
}

/** What is left of the pauses once they end today: the days that have already passed. */
export const endedPauses = (pauses: Pause[], today: LocalDate): Pause[] =>
  pauses
    .filter(({ from }) => from < today)
    .map(({ from, to }) => ({ from, to: to < today ? to : addDays(today, -1) }));

export function statusOf(
  subscription: Pausable & { stopped: boolean },
  today: LocalDate,
): SubscriptionStatus {
  if (subscription.stopped) return "stopped";
  if (endsBefore(subscription, today)) return "ended";
  if (isPaused(subscription, today)) return "paused";
  return subscription.startDate > today ? "upcoming" : "running";
}
