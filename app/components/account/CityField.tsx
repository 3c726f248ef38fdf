import Choices from "components/Choices";
import Field from "components/Field";
import { cityKey } from "core/city";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";

interface Props {
  value: string;
  onChangeText(city: string): void;
  error?: string;
}

/** Offers the company's cities, so that one city has one spelling. Any other can be typed. */
export default function CityField(field: Props) {
  const { t } = useTranslation();
  const names = useRead("GET /cities").data?.items.map(({ name }) => name) ?? [];
  const typed = cityKey(field.value);
  return (
    <>
      <Field
        label={t("application.city")}
        hint={names.length > 0 ? t("application.cityHint") : null}
        autoCapitalize="words"
        {...field}
      />
      {names.length > 0 && (
        <Choices
          label={t("application.ourCities")}
          options={names.map((name) => ({ value: name, label: name }))}
          chosen={names.find((name) => cityKey(name) === typed) ?? ""}
          onChoose={field.onChangeText}
        />
      )}
    </>
  );
}
