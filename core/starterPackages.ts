import type { Language } from "./language";
import { LOCALES } from "./locales/index";

const en = LOCALES.en.text.starters;

const KEYS = new Map(Object.entries(en).map(([key, text]) => [text, key as keyof typeof en]));

/** The packages that a new installation begins with. They are stored in English. */
export const STARTER_PACKAGES = [
  {
    id: "00000000-0000-4000-8000-000000000001",
    name: en.dailyClean,
    checklist: [en.wipeBody, en.glass, en.wheels],
  },
  {
    id: "00000000-0000-4000-8000-000000000002",
    name: en.interiorClean,
    checklist: [en.vacuum, en.mats, en.dashboard, en.glass],
  },
  {
    id: "00000000-0000-4000-8000-000000000003",
    name: en.foamWash,
    checklist: [en.rinse, en.dry, en.polish, en.glass, en.tyres],
  },
];

/** A starter package's name or item in the reader's language. What staff wrote stays as it is. */
export function starterText(text: string, language: Language): string {
  const key = KEYS.get(text);
  return key ? LOCALES[language].text.starters[key] : text;
}
