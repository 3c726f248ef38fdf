import Choices from "components/Choices";
import Field from "components/Field";
import type { LocalDate } from "core/time";
import { useTranslation } from "react-i18next";
import { echoDate, type TypedField, typeDate, withYear } from "utils/typed";

interface Props extends TypedField {
  label: string;
  shortcuts?: { value: LocalDate; label: string }[];
}

/** It reads "8 Jan" as the next such date, so pass its text through `withYear` in `toInput`. */
export default function DateField({ shortcuts = [], ...field }: Props) {
  const { t } = useTranslation("staff");
  const date = withYear(field.value);
  return (
    <>
      <Field hint={echoDate(date) ?? t("bookingForm.dateHint")} autoCorrect={false} {...field} />
      {shortcuts.length > 0 && (
        <Choices
          label={t("bookingForm.shortcuts")}
          options={shortcuts}
          chosen={date}
          onChoose={(chosen) => field.onChangeText(typeDate(chosen))}
        />
      )}
    </>
  );
}
