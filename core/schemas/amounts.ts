import type { NumberSchema } from "yup";
import { formatRupees } from "../money";
import { problem } from "../problem";
import { readRupees } from "../typed/amount";
import * as field from "./fields";

export function paise(max: number) {
  const outOfRange = problem("out_of_range", { min: formatRupees(1), max: formatRupees(max) });
  return field.wholeNumber(1, max).min(1, outOfRange).max(max, outOfRange);
}

/** People type rupees, and the field holds paise. */
export const typedRupees = (amount: NumberSchema<number>) => field.typed(amount, readRupees);
