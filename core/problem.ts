import type { Text } from "./locales/index";

export type ProblemCode = keyof Text["problems"];

/** Why something was refused. It becomes a sentence, in the reader's language, only when shown. */
export type Problem = { code: ProblemCode; values?: Record<string, string | number> };

export const problem = (code: ProblemCode, values?: Problem["values"]): Problem =>
  values ? { code, values } : { code };

export const isProblem = (value: unknown): value is Problem =>
  typeof value === "object" && value !== null && "code" in value;
