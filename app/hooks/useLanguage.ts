import { queryClient } from "api/queryClient";
import { type Language, pickLanguage } from "core/language";
import { setPageLanguage } from "device/pageLanguage";
import { i18n } from "i18n";
import { useTranslation } from "react-i18next";
import { saveSettings } from "./settings";

export const useLanguage = (): Language => pickLanguage([useTranslation().i18n.language]);

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  setPageLanguage(language);
  await saveSettings({ language });
  // The server words its own messages.
  await queryClient.invalidateQueries({ queryKey: ["/messages"] });
}
