import { readPhone } from "core/phone";
import { plainDigits } from "core/typed/digits";

/** Letters and digits alone, so case, spaces and separators don't count, and no wildcard is left. */
const squeeze = (text: string) =>
  plainDigits(text.normalize("NFKC"))
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, "");

export const searchTextOf = (...fields: string[]): string => fields.map(squeeze).join(" ");

/** Only so long a number may have a prefix to read, and trying is slow. */
const WHOLE_PHONE = /(\d\D*){10}/;

/** The LIKE pattern for what someone typed. Punctuation alone matches nothing. */
export function searchPattern(typed: string): string {
  const phone = WHOLE_PHONE.test(squeeze(typed)) ? readPhone(typed) : null;
  return `%${squeeze(phone ?? typed) || "?"}%`;
}
