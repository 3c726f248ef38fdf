import Choices from "components/Choices";
import Field from "components/Field";
import type { LocalDate } from "core/time";
import { typeDate } from "core/typed/date";
import { useTranslation } from "react-i18next";
import { echoDate, type TypedField, withYear } from "utils/typed";

interface Props extends TypedField {
  label: string;
  /** Gives "8 Jan" its year. The form's `toInput` must use the same. */
  yearOf?: typeof withYear;
  shortcuts?: { value: LocalDate; label: string }[];
}

export default function DateField({ shortcuts = [], yearOf = withYear, ...field }: Props) {
  const { t } = useTranslation("staff");
  const date = yearOf(field.value);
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
