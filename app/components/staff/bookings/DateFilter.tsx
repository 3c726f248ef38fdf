import Field from "components/Field";
import Filter from "components/staff/Filter";
import { addDays, type LocalDate } from "core/time";
import { readDate } from "core/typed/date";
import { useTranslation } from "react-i18next";
import { echoDate, readable } from "utils/typed";

const DAYS = ["today", "tomorrow", "other"] as const;

export interface DateChoice {
  day: (typeof DAYS)[number] | null;
  typed: string;
}

export function chosenDate({ day, typed }: DateChoice, today: LocalDate): LocalDate | undefined {
  if (day === "other") return readable(readDate(typed));
  return day ? addDays(today, day === "today" ? 0 : 1) : undefined;
}

interface Props {
  choice: DateChoice;
  onChange(choice: DateChoice): void;
}

export default function DateFilter({ choice, onChange }: Props) {
  const { t } = useTranslation(["staff", "app"]);
  return (
    <>
      <Filter
        strip
        label={t("bookingForm.date")}
        all={t("bookings.anyDate")}
        values={DAYS}
        labelOf={(day) => (day === "other" ? t("bookings.otherDate") : t(`app:time.${day}`))}
        chosen={choice.day}
        onChoose={(day) => onChange({ ...choice, day })}
      />
      {choice.day === "other" && (
        <Field
          autoFocus
          label={t("bookings.onDate")}
          value={choice.typed}
          onChangeText={(typed) => onChange({ ...choice, typed })}
          hint={echoDate(choice.typed) ?? t("bookingForm.dateHint")}
        />
      )}
    </>
  );
}
