import type { InferType } from "yup";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import * as field from "./fields";

export const USUAL_PACKAGE_MINUTES = 12;
const MAX_PACKAGE_MINUTES = 8 * 60;

const content = {
  name: field.line(LIMITS.nameChars),
  checklist: field
    .list(field.line(LIMITS.checklistItemChars), 1, LIMITS.checklistItems)
    .test("unique", problem("repeated_item"), (items) => {
      return !items || new Set(items).size === items.length;
    }),
  minutes: field.numeric(field.wholeNumber(1, MAX_PACKAGE_MINUTES)).optional(),
  retired: field.yesOrNo().optional(),
};

export const packageSchema = field.record({
  id: field.id(),
  ...content,
  seenPackage: field.record(content).optional(),
});

export type PackageInput = InferType<typeof packageSchema>;
