import Field from "components/Field";
import Filter from "components/staff/Filter";
import { addDays, type LocalDate } from "core/time";
import { readRecentDate } from "core/typed/date";
import { useTranslation } from "react-i18next";
import { echoDate, readable, withRecentYear } from "utils/typed";

const DAYS = ["today", "tomorrow", "other"] as const;

export interface DateChoice {
  day: (typeof DAYS)[number] | null;
  typed: string;
}

/** Undefined for every date, and null while what was typed is no date. */
export function chosenDate({ day, typed }: DateChoice, today: LocalDate) {
  if (day === "other") return readable(readRecentDate(typed, today)) ?? null;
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
          hint={echoDate(withRecentYear(choice.typed)) ?? t("bookingForm.dateHint")}
        />
      )}
    </>
  );
}
