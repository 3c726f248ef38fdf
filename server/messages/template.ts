import type { Language } from "core/language";
import type { Text } from "core/locales/index";
import type { LocalDate } from "core/time";
import { say } from "../http/text";

export type Kind = keyof Text["messages"];
export type Values = Record<string, string | number>;

/** An automatic message as it is stored. It is worded in the language of whoever reads it. */
export interface Template {
  kind: Kind;
  values: Values;
  /** The first and last date of its jobs. */
  dates?: [LocalDate, LocalDate];
  /** Those of its jobs that were still to be done that day. */
  assignmentIds?: string[];
}

const dateFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

function wordDates([first, last]: [LocalDate, LocalDate], language: Language): string {
  const format = (dateFormats[language] ??= new Intl.DateTimeFormat(`${language}-IN`, {
    weekday: "short",
    day: "numeric",
    month: "short",
    timeZone: "UTC",
  }));
  return [...new Set([first, last])].map((date) => format.format(new Date(date))).join(" – ");
}

export function wordTemplate({ kind, values, dates }: Template, language: Language) {
  const all = { count: 1, ...(dates && { date: wordDates(dates, language) }), ...values };
  const word = (part: "title" | "body") => say(language, `messages:${kind}.${part}`, all);
  return { title: word("title"), body: word("body") };
}
