import { LIMITS } from "core/limits";
import type { Context } from "../context";
import { inChunks } from "../chunks";
import { PAGE_AND_ONE } from "../db/paging";
import { matchesSearch } from "../db/search";

// A customer is a distinct `searchText`, with perhaps years of bookings.

const distinct = (searchTexts: string[]) => [...new Set(searchTexts)].sort();

const selectCustomers = (tx: Context, searchTexts: string[]) =>
  tx.db
    .selectFrom("customers")
    .select("searchText")
    .where("searchText", "in", searchTexts)
    .orderBy("searchText");

export const addCustomers = (tx: Context, searchTexts: string[]) =>
  inChunks(distinct(searchTexts), async (chunk) => {
    // So that none is dropped as unused before the bookings that use it commit.
    await selectCustomers(tx, chunk).forKeyShare().execute();
    return tx.db
      .insertInto("customers")
      .values(chunk.map((searchText) => ({ searchText })))
      .onConflict((known) => known.doNothing())
      .execute();
  });

/** Call it after bookings have lost these texts. A customer who still has a booking stays. */
export const dropUnusedCustomers = (tx: Context, searchTexts: string[]) =>
  inChunks(distinct(searchTexts), async (chunk) => {
    await selectCustomers(tx, chunk).forUpdate().execute();
    return tx.db
      .deleteFrom("customers")
      .where("searchText", "in", chunk)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom("bookings")
              .select("id")
              .whereRef("bookings.searchText", "=", "customers.searchText"),
          ),
        ),
      )
      .execute();
  });

/** Null if many match: hits are then so common that reading the newest bookings soon fills a page. */
export async function fewCustomers(ctx: Context, search: string): Promise<string[] | null> {
  const rows = await ctx.db
    .selectFrom("customers")
    .select("searchText")
    .where(matchesSearch("searchText", search))
    .limit(PAGE_AND_ONE)
    .execute();
  return rows.length > LIMITS.pageItems ? null : rows.map(({ searchText }) => searchText);
}
