import { expressionBuilder, sql } from "kysely";

/** PostgreSQL's name for it. SQLite's compiler puts its own in its place. */
export const TO_JSON = "to_json";

/** A text column as a JSON string, quoted and escaped. */
export const asJsonString = (column: string) => expressionBuilder().fn(TO_JSON, [sql.ref(column)]);
