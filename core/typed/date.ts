import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import { type Problem, problem } from "../problem";
import type { LocalDate } from "../time";
import { plainDigits } from "./digits";

dayjs.extend(customParseFormat);

const DAY_FIRST = ["M", "MMM", "MMMM"].flatMap((month) => [`D ${month} YYYY`, `D ${month} YY`]);
const FORMATS = [...DAY_FIRST, "YYYY M D", "MMM D YYYY", "MMMM D YYYY"];

/** A typed date. All-number dates are day first, as in India, unless they begin with the year. */
export function readDate(typed: string): LocalDate | Problem {
  const text = plainDigits(typed)
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, "$1")
    .replace(/sept\b/, "sep")
    .match(/\d+|[a-z]+/g)
    ?.map((part) => part.replace(/^0/, "").replace(/^[a-z]/, (first) => first.toUpperCase()))
    .join(" ");
  const date = dayjs(text ?? "", FORMATS, true);
  return date.isValid() ? date.format("YYYY-MM-DD") : problem("not_a_typed_date");
}
