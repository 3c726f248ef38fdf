import { isProblem, type Problem, problem } from "../problem";
import type { TimeWindow } from "../subscription/terms";
import { plainText } from "./digits";
import { readTime } from "./time";

const BETWEEN = / ?(?:\p{Pd}|[~−]|(?<![a-z])(?:to|till|until|and)(?![a-z])|से) ?/u;
const AM_OR_PM = /[ap]\.? ?(?:m\.?)?$/;
const PART_OF_DAY = /^(?:सुबह|दोपहर|शाम)/;

/** A typed window such as `5-9 am`, `11 to 1 pm` or `06:00-08:00`. */
export function readWindow(typed: string): TimeWindow | Problem {
  const text = plainText(typed).replace(/^(?:from|between) | तक$/g, "");
  const [first, last, ...more] = text.split(BETWEEN);
  if (!first || !last || more.length > 0) return problem("not_a_window");

  // An am or pm that is written once counts for both times, unless they would then run backwards.
  const [firstHalf, lastHalf] = [first, last].map((time) => AM_OR_PM.exec(time)?.[0]);
  const partOfDay = PART_OF_DAY.exec(first)?.[0];
  const starts = !firstHalf && lastHalf ? [`${first} ${lastHalf}`, `${first} am`, first] : [first];
  const ends = firstHalf && !lastHalf ? [`${last} ${firstHalf}`, `${last} pm`] : [last];
  if (partOfDay) ends.unshift(`${partOfDay} ${last}`);

  for (const windowStart of starts.map(readTime)) {
    for (const windowEnd of ends.map(readTime)) {
      if (isProblem(windowStart) || isProblem(windowEnd)) continue;
      if (windowStart < windowEnd) return { windowStart, windowEnd };
    }
  }
  const unread = [starts[0]!, ends.at(-1)!].map(readTime).find(isProblem);
  return unread ?? problem("window_ends_first");
}
