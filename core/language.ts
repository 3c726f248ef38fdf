import { LOCALES } from "./locales/index";

export type Language = keyof typeof LOCALES;
export const LANGUAGES = Object.keys(LOCALES) as Language[];

/** The first of the wanted language tags that we speak, or else English. */
export const pickLanguage = (wanted: readonly string[]): Language =>
  wanted
    .map((tag) => LANGUAGES.find((language) => tag.toLowerCase().split("-")[0] === language))
    .find(Boolean) ?? "en";
