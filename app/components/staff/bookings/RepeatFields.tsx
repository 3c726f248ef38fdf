import IconRepeat from "@material-symbols/svg-400/rounded/event_repeat.svg";
import Banner from "components/Banner";
import CheckRow from "components/CheckRow";
import DateField from "components/staff/DateField";
import { LIMITS } from "core/limits";
import { addDays, type LocalDate } from "core/time";
import { readDate } from "core/typed/date";
import type { BookingForm } from "hooks/staff/bookings/useBookingForm";
import { useTranslation } from "react-i18next";
import { formatDate } from "utils/format";
import { readable, typedRepeats, withYear } from "utils/typed";
import WeekdaysField from "./WeekdaysField";

const SPANS = [7, 14, LIMITS.repeatDays];

export default function RepeatFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation("staff");
  const { repeats, repeatWeekdays, date } = form.values;
  const first = readable(readDate(withYear(date)));
  const dates = typedRepeats(form.values);
  const span = (from: LocalDate) => (count: number) => ({
    value: addDays(from, count - 1),
    label: t("bookingForm.days", { days: count }),
  });
  return (
    <>
      <CheckRow
        label={t("bookingForm.repeat")}
        checked={repeats}
        onChange={(on) => form.set("repeats", on)}
      />
      {repeats && (
        <>
          <WeekdaysField
            days={repeatWeekdays}
            onChange={(days) => form.set("repeatWeekdays", days)}
          />
          <DateField
            label={t("bookingForm.repeatUntil")}
            shortcuts={first ? SPANS.map(span(first)) : []}
            {...form.field("repeatUntil")}
          />
        </>
      )}
      {repeats && dates && (
        <Banner
          icon={IconRepeat}
          tone="plain"
          title={t("bookingForm.makes", { count: dates.length })}
          lines={[
            dates
              .filter((_, at) => at === 0 || at === dates.length - 1)
              .map(formatDate)
              .join(" – "),
            t("bookingForm.laterDates"),
          ]}
        />
      )}
    </>
  );
}
