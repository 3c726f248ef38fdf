import { type Language, LANGUAGES } from "core/language";
import { noticeText } from "core/notices/index";
import type { Problem } from "core/problem";
import { coreText } from "core/text/index";
import { createInstance } from "i18next";
import en from "./en.json";
import hi from "./hi.json";

/** What only the server says: the hosted pages and the system's messages. */
export const serverText: Record<Language, typeof en> = { en, hi };

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: "en",
  // Pages escape what they print, and JSON needs none.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { core: coreText[language], notices: noticeText[language], server: serverText[language] },
    ]),
  ),
});

export const say = (
  lng: Language,
  key: `${"core" | "notices" | "server"}:${string}`,
  values: Record<string, string | number> = {},
): string => i18n.t(key, { lng, replace: values });

export const sayProblem = (language: Language, { code, values }: Problem): string =>
  say(language, `core:problems.${code}`, values);

/** Fills in a sentence that is already at hand. Finding it by its key costs several times as much. */
export const fillIn = (sentence: string, lng: Language, values: Record<string, string>): string =>
  i18n.services.interpolator.interpolate(sentence, values, lng, {});
