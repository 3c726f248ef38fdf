import { type Problem, problem } from "../problem";
import { plainDigits } from "./digits";

const DECORATION = /₹|\brs\.?|\binr|rupees?|रुपये|रुपए|रु\.?|\/[-=]$|\s/g;
// A comma must group thousands, so that "12,50" is never taken for 1,250.
const AMOUNT = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

/** Typed rupees as paise. The digits are read as text, since a float would lose paise. */
export function readRupees(typed: string): number | Problem {
  const text = plainDigits(typed).toLowerCase().trim().replace(DECORATION, "");
  const [, rupees = "", paise = ""] = AMOUNT.exec(text) ?? [];
  if (!rupees && !paise) return problem("not_an_amount");
  if (paise.length > 2) return problem("third_decimal");
  return Number(rupees.replaceAll(",", "") + paise.padEnd(2, "0"));
}
