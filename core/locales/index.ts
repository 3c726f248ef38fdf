import en from "./en/index";
import hi from "./hi/index";

interface Locale {
  /** In the language itself, so that its readers can find it. */
  name: string;
  /** The app's typeface has only Latin letters. Any other script is drawn in the phone's own. */
  script: string;
  text: typeof en;
}

export const LOCALES = {
  en: { name: "English", script: "Latin", text: en },
  hi: { name: "हिन्दी", script: "Devanagari", text: hi },
} satisfies Record<string, Locale>;

/** As i18next takes them, on the phone and the server. */
export const RESOURCES = Object.fromEntries(
  Object.entries(LOCALES).map(([language, { text }]) => [language, text]),
);

export type Text = Locale["text"];
