import { type Language, pickLanguage } from "core/language";
import { RESOURCES, type Text } from "core/locales/index";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "app";
    resources: Text;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: pickLanguage(getLocales().map((locale) => locale.languageTag)),
  fallbackLng: "en",
  defaultNS: "app",
  initAsync: false,
  // React writes text as text, so escaping would show.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => pickLanguage([i18n.language]);
