import Choices from "components/Choices";
import { LANGUAGE_NAMES, LANGUAGES } from "core/language";
import { chooseLanguage, useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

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
