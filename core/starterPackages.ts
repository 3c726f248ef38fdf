import type { Language } from "./language";

const HINDI = {
  "Daily exterior clean": "रोज़ की बाहरी सफ़ाई",
  "Interior clean": "अंदर की सफ़ाई",
  "Foam wash and polish": "फ़ोम धुलाई और पॉलिश",
  "Dust and wipe the body": "बॉडी की धूल झाड़ें और पोंछें",
  "Clean the glass and mirrors": "काँच और शीशे साफ़ करें",
  "Wipe the wheels": "पहिए पोंछें",
  "Vacuum the seats and floor": "सीट और फ़र्श वैक्यूम करें",
  "Clean the mats": "मैट साफ़ करें",
  "Wipe the dashboard and doors": "डैशबोर्ड और दरवाज़े पोंछें",
  "Foam wash and rinse": "फ़ोम से धोएँ और पानी डालें",
  "Dry the body": "बॉडी सुखाएँ",
  "Polish the body": "बॉडी पॉलिश करें",
  "Shine the tyres": "टायर चमकाएँ",
};

type Starter = keyof typeof HINDI;

const TRANSLATIONS: Record<Exclude<Language, "en">, Record<Starter, string>> = { hi: HINDI };

const isStarter = (text: string): text is Starter => Object.hasOwn(HINDI, text);

/** The packages that a new installation begins with. They are stored in English. */
export const STARTER_PACKAGES: { id: string; name: Starter; checklist: Starter[] }[] = [
  {
    id: "00000000-0000-4000-8000-000000000001",
    name: "Daily exterior clean",
    checklist: ["Dust and wipe the body", "Clean the glass and mirrors", "Wipe the wheels"],
  },
  {
    id: "00000000-0000-4000-8000-000000000002",
    name: "Interior clean",
    checklist: [
      "Vacuum the seats and floor",
      "Clean the mats",
      "Wipe the dashboard and doors",
      "Clean the glass and mirrors",
    ],
  },
  {
    id: "00000000-0000-4000-8000-000000000003",
    name: "Foam wash and polish",
    checklist: [
      "Foam wash and rinse",
      "Dry the body",
      "Polish the body",
      "Clean the glass and mirrors",
      "Shine the tyres",
    ],
  },
];

/** A starter package's name or item in the reader's language. What staff wrote stays as it is. */
export const starterText = (text: string, language: Language): string =>
  language !== "en" && isStarter(text) ? TRANSLATIONS[language][text] : text;
