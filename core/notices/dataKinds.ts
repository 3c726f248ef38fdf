/** The kinds of personal data. The statement explains each, and every personal column names one. */
export const DATA_KINDS = [
  "details",
  "id_photo",
  "sign_in",
  "location",
  "duty",
  "regular",
  "work",
  "pay",
  "bank",
  "history",
  "messages",
] as const;

export type DataKind = (typeof DATA_KINDS)[number];
