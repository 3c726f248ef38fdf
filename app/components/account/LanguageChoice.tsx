import Choices from "components/Choices";
import { LANGUAGES } from "core/language";
import { LOCALES } from "core/locales/index";
import { chooseLanguage, useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LOCALES[value].name }));

export default function LanguageChoice() {
  const { t } = useTranslation();
  return (
    <Choices
      label={t("profile.language")}
      options={OPTIONS}
      chosen={useLanguage()}
      onChoose={(language) => void chooseLanguage(language)}
    />
  );
}
