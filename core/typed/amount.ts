import { type Problem, problem } from "../problem";
import { plainText } from "./digits";

// Only around the number: "500 rs 50" must not become 50,050.
const CURRENCY = String.raw`(?:[₹₨]|inr|rupees?|रुपये|रुपए|(?:rs|re|रु) ?\.?)`;
const DECORATED = new RegExp(
  String.raw`^(?:${CURRENCY} ?)*([\d., ]+?)(?: ?(?:${CURRENCY}|/[-=]|only))*$`,
);
// A comma or a space must group thousands, so that "12,50" is never taken for 1,250.
const AMOUNT = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

/** Typed rupees as paise. The digits are read as text, since a float would lose paise. */
export function readRupees(typed: string): number | Problem {
  const [, number = ""] = DECORATED.exec(plainText(typed)) ?? [];
  const grouped = number.replace(/ ?([.,]) ?/g, "$1").replaceAll(" ", ",");
  const [, rupees = "", paise = ""] = AMOUNT.exec(grouped) ?? [];
  if (!rupees && !paise) return problem("not_an_amount");
  if (paise.length > 2) return problem("third_decimal");
  return Number(rupees.replaceAll(",", "") + paise.padEnd(2, "0"));
}
