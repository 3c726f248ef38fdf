import { addDays, dateOf, type LocalDate, startOf, timeOf, toInstant } from "core/time";
import { NEVER } from "../db/tables";

export interface Period {
  from?: LocalDate;
  to?: LocalDate;
}

/** From the first instant of a period, to the first after it. */
export const boundsOf = ({ from, to }: Period) => ({
  start: from ? toInstant(startOf(from)) : "",
  end: to ? toInstant(startOf(addDays(to, 1))) : NEVER,
});

/** In the platform's zone, and in a form that sorts as text. */
export const localTime = (at: string | null): string | null =>
  at && `${dateOf(Date.parse(at))} ${timeOf(Date.parse(at))}`;
