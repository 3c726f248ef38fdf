import { type Problem, problem } from "core/problem";
import { addDays, DAY_MS, MINUTE_MS, toInstant } from "core/time";
import { plainText } from "core/typed/digits";
import type { Column } from "./columns";
import type { TableRow } from "./table";

// What a spreadsheet did to a cell is undone here, which leaves text as a person would type it.

/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = "1899-12-30";
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::\d\d(?:\.\d+)?)?Z?$/;
const NUMERIC_DATE = /^(\d\d?)[./ -]+(\d\d?)[./ -]+\d{2,4}\b/;
const FORMULA_ERROR = /^#(?:REF!|N\/A|VALUE!|DIV\/0!|NAME\?|NUM!|#+)$/;
const NOTHING = /^(?:\p{Pd}+|n\/?a|nil|none|null)$/iu;

const DATE_COLUMNS: Column[] = ["start", "end"];
const TIME_COLUMNS: Column[] = ["timeFrom", "timeTo"];
const PHONE_COLUMNS: Column[] = ["phone", "partner"];

const dayAndMonth = (text = "") => NUMERIC_DATE.exec(plainText(text))?.slice(1).map(Number) ?? [];

/** Whether some dates can only be month first, and none can only be day first. */
export function isMonthFirst(rows: TableRow[]): boolean {
  const dates = rows.flatMap(({ cells }) => DATE_COLUMNS.map((name) => dayAndMonth(cells[name])));
  return dates.some(([, second = 0]) => second > 12) && !dates.some(([first = 0]) => first > 12);
}

function dateText(text: string, monthFirst: boolean): string | Problem {
  if (/^[3-7]\d{4}(\.\d+)?$/.test(text)) return addDays(SERIAL_EPOCH, Math.floor(Number(text)));
  const [first = 0, second = 0] = dayAndMonth(text);
  if (first <= 12 && (second > 12 || (monthFirst && first !== second))) {
    return problem("month_first", { text });
  }
  return DATE_AND_TIME.exec(text)?.[1] ?? text.replace(/ 0?0:00(:00)?$/, "");
}

function timeText(text: string): string {
  if (!/^0?[.,]\d+$/.test(text)) return DATE_AND_TIME.exec(text)?.[2] ?? text;
  const minutes = Math.round((Number(text.replace(",", ".")) * DAY_MS) / MINUTE_MS);
  return toInstant(minutes * MINUTE_MS).slice(11, 16);
}

function phoneText(text: string): string | Problem {
  const [, lead, decimals = "", power] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (!lead) return text.replace(/^'|\.0+$/g, "");
  return decimals.length === Number(power) ? lead + decimals : problem("digits_lost", { text });
}

export function asTyped(column: Column, text: string, monthFirst: boolean): string | Problem {
  if (NOTHING.test(text)) return "";
  if (FORMULA_ERROR.test(text)) return problem("formula_error", { text });
  if (DATE_COLUMNS.includes(column)) return dateText(text, monthFirst);
  if (TIME_COLUMNS.includes(column)) return timeText(text);
  if (PHONE_COLUMNS.includes(column)) return phoneText(text);
  if (column === "pin" && /^\D+$/.test(text) && !/https?:/.test(text)) {
    return problem("link_lost", { text: text.slice(0, 40) });
  }
  const [, date, time] = DATE_AND_TIME.exec(text) ?? [];
  if (!date || column === "notes") return text;
  // A cell that holds a time alone is dated at the epoch, in 1899 or 1904.
  return date < "1905" ? time! : problem("became_a_date");
}
