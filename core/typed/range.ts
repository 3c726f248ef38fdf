import { isProblem, type Problem, problem } from "../problem";
import type { Pause } from "../subscription/terms";
import type { LocalDate } from "../time";
import { readDate, readRecentDate } from "./date";
import { plainText } from "./digits";

const BETWEEN = / (?:to|till|until|-|से) | ?[–—] ?/;

/** Typed dates such as `12 to 18 Mar`, `28/3 - 2/4`, or one date alone. */
export function readDateRange(typed: string, today: LocalDate): Pause | Problem {
  const text = plainText(typed)
    .replace(/^from | तक$/g, "")
    .replace(/^(\d\d?(?: ?\p{L}+)?)-(?=\d\d? ?\p{L})/u, "$1 - ");
  const [first = "", last = first, ...more] = text.split(BETWEEN);
  const to = readRecentDate(last, today);
  if (isProblem(to) || more.length > 0) return problem("not_a_range");
  const from = /^\d\d?$/.test(first)
    ? readDate(`${first}/${to.slice(5, 7)}/${to.slice(0, 4)}`)
    : readRecentDate(first, today);
  if (isProblem(from)) return problem("not_a_range");
  return from <= to ? { from, to } : problem("dates_reversed");
}
