import { setImmediate } from "node:timers/promises";
import type { SelectQueryBuilder } from "kysely";
import { pageOf } from "../db/paging";

/** Few enough that writing a page keeps no other call waiting. */
const PAGE_ROWS = 100;

/** Reads page after page, and lets other calls in between. A slow download holds no lock. */
export async function* everyPage<Tables, From extends keyof Tables, Row extends object>(
  query: SelectQueryBuilder<Tables, From, Row>,
  by: string[],
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const { items, next } = await pageOf(query, { by, direction: "asc" }, cursor, PAGE_ROWS);
    if (items.length > 0) yield items;
    cursor = next ?? undefined;
    await setImmediate();
  } while (cursor);
}
