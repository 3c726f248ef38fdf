import type { InferType } from "yup";
import * as field from "./fields";
import { cursor, trueOrFalse } from "./queries";

export const staffNoticesQuery = field.record({ cursor, handled: trueOrFalse });

export type StaffNoticesQuery = InferType<typeof staffNoticesQuery>;
