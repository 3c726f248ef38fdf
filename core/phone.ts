import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { plainText } from "./typed/digits";

/** The number in E.164, or null if the text is no phone number. */
export function readPhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(plainText(text), "IN");
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

export const formatPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

export const maskPhone = (e164: string): string => `•••••• ${e164.slice(-4)}`;
