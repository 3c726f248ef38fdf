import { isDeepStrictEqual } from "node:util";
import { problem, type Problem } from "core/problem";
import { check, type FieldProblems } from "core/schemas/check";
import type { Schema } from "yup";

/** A request that is turned down. Thrown inside a transaction, it also undoes the writes. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly fields?: FieldProblems,
  ) {
    super(problem.code);
  }
}

export const refusal = (status: number, ...cause: Parameters<typeof problem>) =>
  new Refusal(status, problem(...cause));

/** Well-formed, but against a rule. */
export const againstRule = (...cause: Parameters<typeof problem>) => refusal(422, ...cause);

/** Against a rule, where a form can show the refusal beside the field to correct. */
export const fieldAgainstRule = (field: string, ...cause: Parameters<typeof problem>) =>
  new Refusal(422, problem(...cause), { [field]: problem(...cause) });

export const badInput = (fields: FieldProblems) =>
  new Refusal(400, problem("invalid_input"), fields);

export function found<Row>(row: Row | null | undefined): Row {
  if (!row) throw refusal(404, "not_found");
  return row;
}

/** A create that is sent again does nothing, provided that it asks for what was stored. */
export function requireSameContent<Stored extends object>(stored: Stored, sent: Partial<Stored>) {
  const differs = ([name, value]: [string, unknown]) =>
    stored[name as keyof Stored] !== (value ?? null);
  if (Object.entries(sent).some(differs)) throw againstRule("id_in_use");
}

/** Refuses a write made from a screen that is out of date. A caller need not say what it saw. */
export function requireAsSeen<State>(seen: State | undefined, actual: State): void {
  if (seen !== undefined && !isDeepStrictEqual(seen, actual))
    throw refusal(409, "changed_meanwhile");
}

export type Checker<Value> = Pick<Schema<Value>, "validateSync">;

export function checked<Value>(schema: Checker<Value>, input: unknown): Value {
  const result = check(schema, input);
  if (result.problems) throw badInput(result.problems);
  return result.value;
}
