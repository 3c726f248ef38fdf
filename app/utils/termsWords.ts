import type { Pause, Schedule, TimeWindow } from "core/subscription/terms";
import { i18n } from "i18n";
import { formatDate, formatSlot } from "./format";

const dayName = (day: number) => i18n.t(`staff:bookingForm.weekday.${day as 1}`);

/** "Every day", "Mon–Sat" or "Mon, Wed, Fri". */
export function formatWeekdays(days: number[]): string {
  const [first = 1, last = 1] = [days[0], days.at(-1)];
  if (days.length === 7) return i18n.t("regularCars.everyDay");
  return days.length > 2 && last - first + 1 === days.length
    ? `${dayName(first)}–${dayName(last)}`
    : days.map(dayName).join(", ");
}

export const formatWindow = ({ windowStart, windowEnd }: TimeWindow): string =>
  formatSlot({ slotStart: windowStart, slotEnd: windowEnd });

export const formatSchedule = (terms: Schedule & TimeWindow): string =>
  `${formatWeekdays(terms.weekdays)}, ${formatWindow(terms)}`;

export const formatDates = ({ from, to }: Pause): string =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
