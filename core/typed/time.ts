import { type Problem, problem } from "../problem";
import type { LocalTime } from "../time";
import { plainText } from "./digits";

const TIME = /^(\d\d?)(?: ?[:.]? ?(\d\d)(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** A typed time such as `9`, `9:30 am` or `09.30`. Without am or pm it is on the 24-hour clock. */
export function readTime(typed: string): LocalTime | Problem {
  const text = plainText(typed)
    .replace(/ ?(hrs?\.?|o['’]? ?clock|बजे)$/, "")
    .replace(/^सुबह ?(.*)/, "$1 am")
    .replace(/^(?:दोपहर|शाम) ?(.*)/, "$1 pm");
  const [, hours, minutes = "00", half] = TIME.exec(text) ?? [];
  const hour = Number(hours);
  const contradicts = half === "a" ? hour > 12 : half === "p" && hour === 0;
  if (!hours || hour > 23 || Number(minutes) > 59 || contradicts)
    return problem("not_a_typed_time");
  // Nobody books 3 in the night, but guessing the afternoon would be a silent change.
  if (!half && /^[1-4]$/.test(hours)) return problem("ambiguous_time", { hour });
  const hour24 = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return `${String(hour24).padStart(2, "0")}:${minutes}`;
}
