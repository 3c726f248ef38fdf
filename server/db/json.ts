import { expressionBuilder, type RawBuilder, sql } from "kysely";

/** PostgreSQL's name for it. SQLite's compiler puts its own in its place. */
export const JSON_OBJECT = "json_build_object";

/** A row as JSON text, which costs far less to fetch and send than its values one by one. */
export function jsonText<Shape>(fields: Record<keyof Shape, RawBuilder<unknown>>) {
  const pairs = Object.entries<RawBuilder<unknown>>(fields);
  const keysAndValues = pairs.flatMap(([key, value]) => [sql.lit(key), value]);
  return sql<string>`cast(${expressionBuilder().fn(JSON_OBJECT, keysAndValues)} as text)`;
}
