import type { Page } from "core/api/common";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { type SelectQueryBuilder, sql } from "kysely";
import { badInput } from "../refusal";

const SEPARATOR = "_";

// Limits are literals: SQLite plans a statement again whenever a limit is bound to it.
export const ONE = sql.lit(1);
export const PAGE_AND_ONE = sql.lit(LIMITS.pageItems + 1);

/** Text columns, each selected under its own name, that together are unique and indexed. */
export interface Order {
  by: string[];
  direction: "asc" | "desc";
}

export const newestFirst = (table: string): Order => ({
  by: [`${table}.createdAt`, `${table}.id`],
  direction: "desc",
});

/** One page by keyset, so that the last page of a long list costs what the first does. */
export async function pageOf<Tables, From extends keyof Tables, Row extends object>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { by, direction }: Order,
  cursor: string | undefined,
  size: number = LIMITS.pageItems,
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  if (cursor) {
    const after = cursor.split(SEPARATOR);
    if (after.length !== by.length) throw badInput({ cursor: problem("bad_cursor") });
    const beyond = sql.raw(direction === "asc" ? ">" : "<");
    query = query.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(after)})`);
  }
  for (const column of columns) query = query.orderBy(column, direction);
  const rows = await query.limit(sql.lit(size + 1)).execute();
  const items = rows.slice(0, size) as Row[];
  if (rows.length === items.length) return { items, next: null };
  const last = items.at(-1) as Record<string, string>;
  const keys = by.map((column) => last[column.slice(column.indexOf(".") + 1)]);
  return { items, next: keys.join(SEPARATOR) };
}

export const mapPage = <Row, Item>(page: Page<Row>, view: (row: Row) => Item): Page<Item> => ({
  items: page.items.map((row) => view(row)),
  next: page.next,
});
