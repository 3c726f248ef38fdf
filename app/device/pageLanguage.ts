import type { Language } from "core/language";

/** Tells a browser which language the page is in. A phone has no page. */
export const setPageLanguage: (language: Language) => void = () => {};
