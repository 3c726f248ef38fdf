import { plainDigits } from "./typed/digits";

const UPI_ID = /[\w.]*@[\w.]*/g;
const MOBILE_NUMBER = /(?<!\d)(?:91[ -]?|0)?[6-9](?:[ -]?\d){9}(?!\d)/g;
/** A transfer's number after its label, or six digits or more after at most a bank's code. */
const REFERENCE =
  /\b(?:(?:UTR|RRN|REF|TXN|UPI|IMPS|NEFT|RTGS)[ :#-]{0,2}[A-Z]{0,5}\d|[A-Z]{0,5}\d{6})(?:[A-Z]{0,3}\d)*[A-Z]?\b/gi;

/**
 * The bank's own numbers in what staff typed for a payout. They are found by their shape, and the
 * rest is free text, which may name the partner in any spelling.
 */
export function bankReferenceIn(typed: string, accountNumber?: string): string | null {
  const impersonal = plainDigits(typed)
    .replace(UPI_ID, ";")
    .replace(/\d+/g, (digits) => (digits === accountNumber ? ";" : digits))
    .replace(MOBILE_NUMBER, ";");
  return impersonal.match(REFERENCE)?.join(" ") ?? null;
}
