import type { InferType } from "yup";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { cursor, trueOrFalse } from "./queries";

export const memberSchema = field.record({
  name: field.line(LIMITS.nameChars),
  phone: field.phone(),
});

export const membersQuery = field.record({ cursor, removed: trueOrFalse });

export type MemberInput = InferType<typeof memberSchema>;
export type MembersQuery = InferType<typeof membersQuery>;
