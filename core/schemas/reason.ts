import type { StringSchema } from "yup";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import * as field from "./fields";

export const note = field.paragraph(LIMITS.noteChars);

export const neededFor = (statuses: string[], text: StringSchema<string>) =>
  field.omittable(text).test("needed", problem("required"), (value, { parent }) => {
    return value !== undefined || !statuses.includes(parent.status);
  });

/** A reason for cancelling, reporting, rejecting or suspending. */
export const reasonSchema = field.record({ reason: note });
