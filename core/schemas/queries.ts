import { LIMITS } from "../limits";
import { problem } from "../problem";
import * as field from "./fields";

// In a query string, a blank value is the same as none.
export const oneOf = <Value extends string>(values: readonly Value[]) =>
  field
    .choice(values)
    .transform((value: unknown) => (value === "" ? undefined : value))
    .optional();

export const trueOrFalse = oneOf(["true", "false"]);
export const search = field.omittable(field.line(LIMITS.searchChars));
export const cursor = field.omittable(
  field.line(LIMITS.searchChars).matches(/^[\w:.-]*$/, { message: problem("bad_cursor") }),
);

export const pageQuery = field.record({ cursor });
/** `v` only tells one ID photo's address from the next one's. */
export const photoQuery = field.record({ size: oneOf(["thumb"]), v: field.omittable(field.id()) });
