import type { Language } from "core/language";
import { RESOURCES, type Text } from "core/locales/index";
import type { Problem } from "core/problem";
import { createInstance } from "i18next";

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: "en",
  // Pages escape what they print, and JSON needs none.
  interpolation: { escapeValue: false },
  resources: RESOURCES,
});

export const say = (
  lng: Language,
  key: `${keyof Text}:${string}`,
  values: Record<string, string | number> = {},
): string => i18n.t(key, { lng, replace: values, count: values.count as number | undefined });

export const sayProblem = (language: Language, { code, values }: Problem): string =>
  say(language, `problems:${code}`, values);
