import IconRepeat from "@material-symbols/svg-400/rounded/event_repeat.svg";
import Banner from "components/Banner";
import Choices from "components/Choices";
import DateField from "components/staff/DateField";
import { LIMITS } from "core/limits";
import { addDays, type LocalDate } from "core/time";
import { readDate } from "core/typed/date";
import type { BookingForm } from "hooks/staff/bookings/useBookingForm";
import { useTranslation } from "react-i18next";
import { formatDate } from "utils/format";
import { readable, typedRepeats } from "utils/typed";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
const SPANS = [7, 14, LIMITS.repeatDays];

export default function RepeatFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation("staff");
  const days = form.values.repeatWeekdays;
  const first = readable(readDate(form.values.date));
  const dates = typedRepeats(form.values);
  const span = (from: LocalDate) => (count: number) => ({
    value: addDays(from, count - 1),
    label: t("bookingForm.days", { days: count }),
  });
  const toggled = (day: number) =>
    days.includes(day) ? days.filter((other) => other !== day) : [...days, day];
  return (
    <>
      <Choices<number>
        label={t("bookingForm.repeatWeekdays")}
        options={WEEKDAYS.map((value) => ({ value, label: t(`bookingForm.weekday.${value}`) }))}
        chosen={days}
        onChoose={(day) => form.set("repeatWeekdays", toggled(day))}
      />
      <DateField form={form} name="repeatUntil" shortcuts={first ? SPANS.map(span(first)) : []} />
      {dates && (
        <Banner
          icon={IconRepeat}
          tone="plain"
          title={t("bookingForm.makes", { count: dates.length })}
          lines={[
            dates
              .filter((_, at) => at === 0 || at === dates.length - 1)
              .map(formatDate)
              .join(" – "),
          ]}
        />
      )}
    </>
  );
}
