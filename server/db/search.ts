import { readPhone } from "core/phone";
import { plainDigits } from "core/typed/digits";

/** Letters and digits alone, so case, spaces and separators don't count, and no wildcard is left. */
const squeeze = (text: string) =>
  plainDigits(text.normalize("NFKC"))
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, "");

export const searchTextOf = (...fields: string[]): string => fields.map(squeeze).join(" ");

/** The LIKE pattern for what someone typed. Punctuation alone matches nothing. */
export const searchPattern = (typed: string): string =>
  `%${squeeze(readPhone(typed) ?? typed) || "?"}%`;
