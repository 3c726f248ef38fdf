import { type Schema, ValidationError } from "yup";
import { isProblem, type Problem, problem } from "../problem";

/** By the field's path. A problem with the input as a whole is under "". */
export type FieldProblems = Record<string, Problem>;

type Checked<Value> = { value: Value; problems?: never } | { problems: FieldProblems };

/** The tidied value, or the first problem of each field. Forms and the server both call this. */
export function check<Value>(
  schema: Pick<Schema<Value>, "validateSync">,
  input: unknown,
): Checked<Value> {
  try {
    const options = { abortEarly: false, disableStackTrace: true };
    return { value: schema.validateSync(input, options) as Value };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems: FieldProblems = {};
    for (const { path = "", errors } of error.inner.length ? error.inner : [error]) {
      const [cause] = errors as unknown[];
      // yup words one refusal itself: null in a field that may only be left out.
      problems[path] ??= isProblem(cause) ? cause : problem("not_null");
    }
    return { problems };
  }
}
