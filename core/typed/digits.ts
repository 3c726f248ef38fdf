import { withoutUnseen } from "./unseen";

// In each Indian script from Devanagari to Malayalam, and in Urdu, the digits are ten code points in a row.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xff10];

export const plainDigits = (text: string): string =>
  text.replace(/[\u0660-\uff19]/g, (char) => {
    const code = char.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code < start + 10);
    return zero === undefined ? char : String(code - zero);
  });

/** Lower case with plain digits and single spaces, less the unseen marks that pasting brings. */
export const plainText = (typed: string): string =>
  plainDigits(withoutUnseen(typed))
    .toLowerCase()
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
