import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import { type Problem, problem } from "../problem";
import { addDays, type LocalDate } from "../time";
import { plainText } from "./digits";

dayjs.extend(customParseFormat);

const STORED = "YYYY-MM-DD";
const DAY_FIRST = ["M", "MMM", "MMMM"].flatMap((month) => [`D ${month} YYYY`, `D ${month} YY`]);
const FORMATS = [...DAY_FIRST, "YYYY M D", "MMM D YYYY", "MMMM D YYYY"];

// Their beginnings, since the endings are spelt in several ways.
const HINDI_MONTHS = "जन फर मार्च अप्र मई जून जुल अग सित अक् नव दिस".split(" ");
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function tidyPart(part: string): string {
  const month = HINDI_MONTHS.findIndex((beginning) => part.startsWith(beginning));
  // By name, or a month written first would be taken for the day.
  if (month >= 0) return dayjs(new Date(2000, month)).locale("en").format("MMM");
  return part.replace(/^0/, "").replace(/^./, (first) => first.toUpperCase());
}

// English by name, whatever language the app has set dayjs to.
const parse = (parts: string[]) => dayjs(parts.join(" "), FORMATS, "en", true);

/** Four years hold even a 29 February. */
function nextSuchDate(dayAndMonth: string[], today: LocalDate) {
  return [0, 1, 2, 3, 4]
    .map((years) => parse([...dayAndMonth, String(Number(today.slice(0, 4)) + years)]))
    .find((date) => date.isValid() && date.format(STORED) >= today);
}

/**
 * A typed date. All-number dates are day first, as in India, unless they begin with the year.
 * Given `today`, a date with no year is the next such date.
 */
export function readDate(typed: string, today?: LocalDate): LocalDate | Problem {
  const text = plainText(typed);
  const words = text
    .normalize("NFD")
    .replace(/\u093c/g, "")
    .replace(WEEKDAY, "")
    .replace(/^(\d\d)(\d\d)(20\d\d)$/, "$1 $2 $3")
    .replace(/(\d)(st|nd|rd|th)( of\b)?/, "$1 ")
    .replace(/sept(?!e)/, "sep")
    .match(/\d+|[\p{L}\p{M}]+/gu);
  const parts = words?.map(tidyPart) ?? [];
  const date = today && parts.length === 2 ? nextSuchDate(parts, today) : parse(parts);
  const weekday = WEEKDAY.exec(text)?.[1];
  return date?.isValid() && (!weekday || weekday === date.format("ddd").toLowerCase())
    ? date.format(STORED)
    : problem("not_a_typed_date");
}

const LOOK_BACK_DAYS = 31;

/** For a date that may have just passed: on 6 January, "4 Jan" is not next year's. */
export const readRecentDate = (typed: string, today: LocalDate): LocalDate | Problem =>
  readDate(typed, addDays(today, -LOOK_BACK_DAYS));

/** A date as people type it, day first. */
export const typeDate = (date: LocalDate): string => date.split("-").reverse().join("/");
