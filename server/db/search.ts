import { readPhone } from "core/phone";
import { plainText } from "core/typed/digits";
import { sql } from "kysely";
import type { MigratingDb } from "./migration";

/** Accents, and Hindi's nukta and nasal marks. */
const OFTEN_LEFT_OUT = /[\u0300-\u036f\u0901\u0902\u093c]/g;

/** Letters and digits alone, so case, spaces and separators don't count, and no wildcard is left. */
const squeeze = (text: string) =>
  plainText(text.normalize("NFKD"))
    .replace(OFTEN_LEFT_OUT, "")
    .replace(/[^\p{L}\p{M}\p{N}]/gu, "");

/** What to store in the column that `matchesSearch` reads. */
export const searchTextOf = (...fields: string[]): string => fields.map(squeeze).join(" ");

/** Only so long a number may have a prefix to read, and trying is slow. */
const WHOLE_PHONE = /^(\d{10,})$/;
/** A number or plate typed in groups, such as "98765 43210" or "ka 01 ab 1234". */
const GROUPS = /\b(?:[a-z]{1,2} )?[a-z]*\d\w*(?: (?:[a-z]*\d\w*|[a-z]{1,2}\b))*/g;

function wordsOf(typed: string): string[] {
  const spaced = plainText(typed).split(/[ ,.]/).map(squeeze).filter(Boolean).join(" ");
  return spaced
    .replace(GROUPS, (groups) => groups.replaceAll(" ", ""))
    .split(" ")
    .map((word) => (WHOLE_PHONE.test(word) && readPhone(word)?.slice(1)) || word);
}

/** Holds where the column has every word typed, in any order. Punctuation alone matches nothing. */
export function matchesSearch(column: string, typed: string) {
  const tests = wordsOf(typed).map((word) => sql`${sql.ref(column)} like ${`%${word || "?"}%`}`);
  return sql<boolean>`(${sql.join(tests, sql` and `)})`;
}

/** A migration step: formats 1 and 2 stored search text with its accents and marks. */
export const dropMarksFromSearchText = (table: string) => async (db: MigratingDb) => {
  const rows = await db.selectFrom(table).select("searchText").distinct().execute();
  for (const { searchText } of rows) {
    const plain = searchTextOf(...String(searchText).split(" "));
    if (plain === searchText) continue;
    await db
      .updateTable(table)
      .set({ searchText: plain })
      .where("searchText", "=", String(searchText))
      .execute();
  }
};
