import { queryClient } from "api/queryClient";
import type { Language } from "core/language";
import { setPageLanguage } from "device/pageLanguage";
import { currentLanguage, i18n } from "i18n";
import { saveSettings } from "state/settings";
import { create } from "zustand";

// Every piece of text asks for the language, and `useTranslation` is too heavy for that.
const useLanguageStore = create(() => ({ language: currentLanguage() }));
i18n.on("languageChanged", () => useLanguageStore.setState({ language: currentLanguage() }));

export const useLanguage = (): Language => useLanguageStore((store) => store.language);

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  setPageLanguage(language);
  await saveSettings({ language });
  // The server words its own messages.
  await queryClient.invalidateQueries({ queryKey: ["GET /messages"] });
}
