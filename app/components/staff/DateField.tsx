import Choices from "components/Choices";
import Field from "components/Field";
import type { LocalDate } from "core/time";
import { readDate } from "core/typed/date";
import type { BookingForm } from "hooks/staff/bookings/useBookingForm";
import { useTranslation } from "react-i18next";
import { echoDate, readable, typeDate } from "utils/typed";

interface Props {
  form: BookingForm;
  name: "date" | "repeatUntil";
  shortcuts: { value: LocalDate; label: string }[];
}

export default function DateField({ form, name, shortcuts }: Props) {
  const { t } = useTranslation("staff");
  const text = form.values[name];
  const label = t(`bookingForm.${name}`);
  const hint = echoDate(text) ?? t("bookingForm.dateHint");
  return (
    <>
      <Field label={label} hint={hint} autoCorrect={false} {...form.field(name)} />
      {shortcuts.length > 0 && (
        <Choices
          label={t("bookingForm.shortcuts")}
          options={shortcuts}
          chosen={readable(readDate(text)) ?? ""}
          onChoose={(date) => form.set(name, typeDate(date))}
        />
      )}
    </>
  );
}
