import { plainDigits } from "./typed/digits";

const UPI_ID = /[\w.-]*@[\w.]*/g;
const MOBILE_NUMBER = /(?<!\d)(?:91[ -]?|0)?[6-9](?:[ -]?\d){9}(?!\d)/g;
const NAMED_ACCOUNT = /\b(?:a\/?c|acc?t?|account)(?: ?(?:no|number))?[ .:#-]*\d+/gi;

const LABEL = "(?:UTR|RRN|REF|TXN|CHQ|CHEQUE)[ :#-]{0,2}";
/** UPI and IMPS number a transfer with 12 digits. NEFT and RTGS put a bank's letters before more. */
const TRANSFER = String.raw`\d{12}|[A-Z]{1,5}\d{6}(?:[A-Z]{0,3}\d){5,}[A-Z]?`;
const REFERENCE = new RegExp(
  String.raw`\b(?:${LABEL}[A-Z]{0,5}\d(?:[A-Z]{0,3}\d)*[A-Z]?|${TRANSFER})\b`,
  "gi",
);

/**
 * The bank's own numbers in what staff typed for a payout, which are kept when an account is
 * deleted. Whatever has neither a label nor a transfer's shape may tell who was paid, and is left out.
 */
export function bankReferenceIn(typed: string, accountNumber?: string): string | null {
  const impersonal = plainDigits(typed)
    .replace(UPI_ID, ";")
    .replace(NAMED_ACCOUNT, ";")
    .replace(/\d+/g, (digits) => (digits === accountNumber ? ";" : digits))
    .replace(MOBILE_NUMBER, ";");
  return impersonal.match(REFERENCE)?.join(" ") ?? null;
}
