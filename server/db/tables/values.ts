// Columns are text or numbers alone, so a row is the same on SQLite and PostgreSQL.
export type Json = string;

export type YesOrNo = 0 | 1;
