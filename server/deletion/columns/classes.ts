import type { DataKind } from "core/notices/dataKinds";

/**
 * Every column, classed. A partner's data names its kind in the data-use statement and says what a
 * deletion does with it, and `erase.ts` acts on just that.
 */
export type ColumnClass =
  | { holds: "not_personal" | "customer" }
  | { holds: DataKind; atDeletion: "kept" | "row_removed" | "rewritten" }
  | { holds: DataKind; atDeletion: "blanked"; blank: string | number | null };

export const PLAIN: ColumnClass = { holds: "not_personal" };

export const CUSTOMER: ColumnClass = { holds: "customer" };

export const kept = (holds: DataKind): ColumnClass => ({ holds, atDeletion: "kept" });

export const removed = (holds: DataKind): ColumnClass => ({ holds, atDeletion: "row_removed" });

export const rewritten = (holds: DataKind): ColumnClass => ({ holds, atDeletion: "rewritten" });

export const blanked = (holds: DataKind, blank: string | number | null = null): ColumnClass => ({
  holds,
  atDeletion: "blanked",
  blank,
});

export const each = <Name extends string>(kind: ColumnClass, ...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, kind])) as Record<NoInfer<Name>, ColumnClass>;

export type Classed<Tables> = { [Table in keyof Tables]: Record<keyof Tables[Table], ColumnClass> };
