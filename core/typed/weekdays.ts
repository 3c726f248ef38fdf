import { type Problem, problem } from "../problem";
import { plainText } from "./digits";

const WEEK = [1, 2, 3, 4, 5, 6, 7];

/** Each day's names, Monday first. An English one may be cut short, down to two letters. */
const NAMES = [
  ["mondays", "सोम"],
  ["tuesdays", "मंगल"],
  ["wednesdays", "बुध"],
  ["thursdays", "गुरु", "बृहस्पति", "वीर"],
  ["fridays", "शुक्र"],
  ["saturdays", "शनि"],
  ["sundays", "रवि", "इत"],
];

const PHRASES: [RegExp, string][] = [
  [
    /daily|every ?day|all(?: 7| seven)? days|7 days|\ball\b|रोज़ाना|रोजाना|रोज़|रोज|हर दिन/g,
    "mon-sun",
  ],
  [/weekdays?/g, "mon-fri"],
  [/weekends?/g, "sat-sun"],
  [/\bmwf\b|\bm[,/ ]+w[,/ ]+f\b/g, "mon wed fri"],
  [/\btts\b/g, "tue thu sat"],
  [/\b(?:every|only|on|and)\b|हर |और|तक|वार/g, " "],
  [/\.? *(?:\p{Pd}|\b(?:to|till|through|thru)\b|से) */gu, "-"],
];

const dayOf = (word = "") =>
  word.length < 2 ? 0 : NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

function daysIn(text: string): number[] | null {
  const days: number[] = [];
  for (const part of text.match(/[^\s,;/&+|.()]+/g) ?? []) {
    const ends = part.split("-").map(dayOf);
    if (ends.includes(0)) return null;
    const [first = 0, last = first] = ends;
    // "Mon-Wed-Fri" is a list. A range may run over the weekend, as "Sat-Mon" does.
    const range = WEEK.slice(0, ((last - first + 7) % 7) + 1).map((n) => ((first + n - 2) % 7) + 1);
    days.push(...(ends.length > 2 ? ends : range));
  }
  return days;
}

/** Typed days such as `Mon-Sat`, `Tue/Thu/Sat` or `Daily except Sunday`, 1 for Monday to 7. */
export function readWeekdays(typed: string): number[] | Problem {
  const text = PHRASES.reduce((all, [from, to]) => all.replace(from, to), plainText(typed));
  const [included = null, excluded = []] = text.split(/except|excluding/).map(daysIn);
  const days = WEEK.filter((day) => included?.includes(day) && !excluded?.includes(day));
  return excluded && days.length > 0 ? days : problem("not_weekdays");
}
