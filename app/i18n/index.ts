import { type Language, pickLanguage } from "core/language";
import { noticeText } from "core/notices/index";
import { coreText } from "core/text/index";
import "dayjs/locale/hi";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en.json";
import enStaff from "./en.staff.json";
import hi from "./hi.json";
import hiStaff from "./hi.staff.json";

const english = { app: en, staff: enStaff, core: coreText.en, notices: noticeText.en };

const resources: Record<Language, typeof english> = {
  en: english,
  hi: { app: hi, staff: hiStaff, core: coreText.hi, notices: noticeText.hi },
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "app";
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: pickLanguage(getLocales().map((locale) => locale.languageTag)),
  fallbackLng: "en",
  defaultNS: "app",
  initAsync: false,
  // React writes text as text, so escaping would show.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => pickLanguage([i18n.language]);
