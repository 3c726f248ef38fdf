import { LIMITS } from "core/limits";
import type { Context } from "../context";
import { ONE, PAGE_AND_ONE } from "../db/paging";

// A customer is a distinct `searchText`, with perhaps years of bookings. Whatever is found within
// it begins one of its fragments, and so can be looked up in an index.

/** Part of the stored format. */
const FRAGMENT_CHARS = 16;
const LAST_CHAR = "\u{10ffff}";

const fragmentAt = (chars: string[], at: number) => chars.slice(at, at + FRAGMENT_CHARS).join("");

export function fragmentRows(searchText: string) {
  const fragments = [...searchText].map((_, at, chars) => fragmentAt(chars, at));
  return [...new Set(fragments)].map((fragment) => ({ fragment, searchText }));
}

/** Call it before the customer's booking is stored. */
export async function indexCustomer(tx: Context, searchText: string): Promise<void> {
  const isKnown = await tx.db
    .selectFrom("bookings")
    .select("id")
    .where("searchText", "=", searchText)
    .limit(ONE)
    .executeTakeFirst();
  if (isKnown) return;
  await tx.db
    .insertInto("customer_fragments")
    .values(fragmentRows(searchText))
    .onConflict((repeat) => repeat.doNothing())
    .execute();
}

/** Null if many match: hits are then so common that reading the newest bookings soon fills a page. */
export async function fewCustomers(ctx: Context, pattern: string): Promise<string[] | null> {
  const start = fragmentAt([...pattern.replaceAll("%", "")], 0);
  const rows = await ctx.db
    .selectFrom("customer_fragments")
    .select("searchText")
    .distinct()
    .where("fragment", ">=", start)
    .where("fragment", "<", start + LAST_CHAR)
    .where("searchText", "like", pattern)
    .limit(PAGE_AND_ONE)
    .execute();
  return rows.length > LIMITS.pageItems ? null : rows.map(({ searchText }) => searchText);
}
