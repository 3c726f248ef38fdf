import type { Point } from "core/geo";
import { LIMITS } from "core/limits";
import { formatRupees } from "core/money";
import { isProblem, type Problem } from "core/problem";
import { addDays, dateOf, type LocalDate, repeatDates } from "core/time";
import { readRupees } from "core/typed/amount";
import { readDate, readRecentDate } from "core/typed/date";
import { readTime } from "core/typed/time";
import { i18n } from "i18n";
import { serverNow } from "state/session";
import { formatFullDate, formatTime } from "./format";

/** What `form.field(name)` gives. */
export interface TypedField {
  value: string;
  onChangeText(text: string): void;
  error?: string;
}

/** The props of a part that several forms share. */
export interface FormWith<Name extends string> {
  form: { field: (name: Name) => TypedField };
}

export const readable = <Value>(read: Value | Problem): Value | undefined =>
  isProblem(read) ? undefined : read;

export const typePin = ({ lat, lng }: Point): string => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

/** For a form's `toInput`: gives "8 Jan" its year. What is no date stays, for the schema to refuse. */
export const withYear = (typed: string): string =>
  readable(readDate(typed, dateOf(serverNow()))) ?? typed;

/** The same for a date that may have just passed. */
export const withRecentYear = (typed: string): string =>
  readable(readRecentDate(typed, dateOf(serverNow()))) ?? typed;

/** Says how typed text was read, so that a slip is seen before it is saved. */
const echo =
  <Value>(read: (text: string) => Value | Problem, format: (value: Value) => string) =>
  (text: string): string | undefined => {
    const value = readable(read(text));
    return value === undefined
      ? undefined
      : i18n.t("staff:shared.readAs", { value: format(value) });
  };

export const echoDate = echo(readDate, formatFullDate);
export const echoTime = echo(readTime, formatTime);
export const echoRupees = echo(readRupees, formatRupees);
export const echoPin = (text: string, pin: Point): string | undefined =>
  text === typePin(pin) ? undefined : echo(() => pin, typePin)(text);

interface Repeat {
  date?: LocalDate;
  repeatUntil?: LocalDate;
  repeatWeekdays?: number[];
}

/** The dates that a repeat books. Null while it is not a whole repeat within the limit. */
function repeatsOf({ date, repeatUntil, repeatWeekdays = [] }: Repeat): LocalDate[] | null {
  if (!date || !repeatUntil || repeatUntil >= addDays(date, LIMITS.repeatDays)) return null;
  const dates = repeatDates(date, repeatUntil, repeatWeekdays);
  return dates.length ? dates : null;
}

export const typedRepeats = (typed: Required<Repeat>) =>
  repeatsOf({
    ...typed,
    date: readable(readDate(withYear(typed.date))),
    repeatUntil: readable(readDate(withYear(typed.repeatUntil))),
  });
