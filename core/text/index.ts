import type { Language } from "../language";
import en from "./en.json";
import hi from "./hi.json";

/** The `core` namespace of i18next, on the phone and the server. */
export const coreText: Record<Language, typeof en> = { en, hi };
