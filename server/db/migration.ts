import type { Kysely } from "kysely";

/** Tables as they stand at that step, which today's types may no longer describe. */
export type MigratingDb = Kysely<Record<string, Record<string, string | number | null>>>;

/** Statements, and functions for what SQL cannot say. `text` is the dialect's type for text. */
export type Migration = (
  text: string,
) => (string | ((db: MigratingDb, nowMs: number) => Promise<unknown>))[];
