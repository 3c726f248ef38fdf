import Choices from "components/Choices";
import { FieldError } from "components/Field";
import { useTranslation } from "react-i18next";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

interface Props {
  days: number[];
  onChange(days: number[]): void;
  error?: string;
}

export default function WeekdaysField({ days, onChange, error }: Props) {
  const { t } = useTranslation("staff");
  const toggled = (day: number) =>
    WEEKDAYS.filter((each) => days.includes(each) !== (each === day));
  return (
    <>
      <Choices<number>
        label={t("bookingForm.repeatWeekdays")}
        options={WEEKDAYS.map((value) => ({ value, label: t(`bookingForm.weekday.${value}`) }))}
        chosen={days}
        onChoose={(day) => onChange(toggled(day))}
      />
      <FieldError error={error} />
    </>
  );
}
