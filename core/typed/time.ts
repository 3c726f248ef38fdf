import { type Problem, problem } from "../problem";
import type { LocalTime } from "../time";
import { plainDigits } from "./digits";

const TIME = /^(\d\d?)(?:[:.]?(\d\d)(?::00)?)?(?:([ap])\.?(?:m\.?)?)?$/;

/** A typed time such as `9`, `9:30 am` or `09.30`. Without am or pm it is on the 24-hour clock. */
export function readTime(typed: string): LocalTime | Problem {
  const [, hours, minutes = "00", half] =
    TIME.exec(plainDigits(typed).toLowerCase().replace(/\s/g, "")) ?? [];
  const hour = Number(hours);
  if (!hours || Number(minutes) > 59 || hour > (half ? 12 : 23)) return problem("not_a_typed_time");
  // Nobody books 3 in the night, but guessing the afternoon would be a silent change.
  if (!half && /^[1-4]$/.test(hours)) return problem("ambiguous_time", { hour });
  const hour24 = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return `${String(hour24).padStart(2, "0")}:${minutes}`;
}
