import type { Problem } from "core/problem";
import {
  addDays,
  dateOf,
  type Instant,
  type LocalDate,
  type LocalTime,
  MINUTE_MS,
  type Slot,
  timeOf,
} from "core/time";
import dayjs from "dayjs";
import { currentLanguage, i18n } from "i18n";
import { serverNow } from "state/session";

const formatAs = (date: LocalDate, pattern: string) =>
  dayjs(date).locale(currentLanguage()).format(pattern);

export const formatFullDate = (date: LocalDate): string => formatAs(date, "ddd, D MMM YYYY");

/** With its year, unless that is this year. */
export const formatDate = (date: LocalDate): string =>
  date.slice(0, 4) === dateOf(serverNow()).slice(0, 4)
    ? formatAs(date, "ddd, D MMM")
    : formatFullDate(date);

/** "Today", "Tomorrow" or the date. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return i18n.t("time.today");
  return date === addDays(today, 1) ? i18n.t("time.tomorrow") : formatDate(date);
}

function clockParts(time: LocalTime) {
  const hour = Number(time.slice(0, 2));
  const part = hour < 12 ? "morning" : hour < 16 ? "afternoon" : hour < 20 ? "evening" : "night";
  return { clock: `${hour % 12 || 12}${time.slice(2)}`, part: i18n.t(`time.${part}`) };
}

export const formatTime = (time: LocalTime): string => i18n.t("time.at", clockParts(time));

export function formatSlot({ slotStart, slotEnd }: Omit<Slot, "date">): string {
  const [from, to] = [clockParts(slotStart), clockParts(slotEnd)];
  if (from.part !== to.part) return `${formatTime(slotStart)} – ${formatTime(slotEnd)}`;
  return i18n.t("time.at", { clock: `${from.clock} – ${to.clock}`, part: to.part });
}

export const formatWhen = (slot: Slot, today: LocalDate): string =>
  `${formatDay(slot.date, today)}, ${formatSlot(slot)}`;

/** A partner's jobs are nearly all today's, so only another day is named. */
export const formatJobTime = (slot: Slot, today: LocalDate): string =>
  slot.date === today ? formatSlot(slot) : formatWhen(slot, today);

export const formatClock = (at: Instant): string => formatTime(timeOf(Date.parse(at)));

export const formatInstant = (at: Instant): string =>
  `${formatDate(dateOf(Date.parse(at)))}, ${formatClock(at)}`;

export function formatDuration(ms: number): string {
  const total = Math.floor(ms / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return hours ? i18n.t("time.hours", { hours, minutes }) : i18n.t("time.minutes", { minutes });
}

export const formatDistance = (metres: number): string =>
  metres < 1000
    ? i18n.t("distance.m", { m: Math.round(metres) })
    : i18n.t("distance.km", { km: (metres / 1000).toFixed(1) });

export const formatCar = (car: { carMake: string; carModel: string }): string =>
  `${car.carMake} ${car.carModel}`;

export const describeProblem = ({ code, values }: Problem): string =>
  i18n.t(`problems:${code}`, { ...values, defaultValue: code });
