import IconRepeat from "@material-symbols/svg-400/rounded/event_repeat.svg";
import Banner from "components/Banner";
import CheckRow from "components/CheckRow";
import Choices from "components/Choices";
import Field from "components/Field";
import { Section } from "components/Layout";
import { LIMITS } from "core/limits";
import { addDays, type LocalDate } from "core/time";
import { readDate } from "core/typed/date";
import * as typed from "hooks/staff/typed";
import type { BookingForm } from "hooks/staff/useBookingForm";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { formatDate } from "utils/format";
import Pair from "./Pair";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
const SPANS = [7, 14, LIMITS.repeatDays];

interface DateProps {
  form: BookingForm;
  name: "date" | "repeatUntil";
  shortcuts: { value: LocalDate; label: string }[];
}

function DateField({ form, name, shortcuts }: DateProps) {
  const { t } = useTranslation("staff");
  const text = form.values[name];
  const label = t(`bookingForm.${name}`);
  const hint = typed.echoDate(text) ?? t("bookingForm.dateHint");
  return (
    <>
      <Field label={label} hint={hint} autoCorrect={false} {...form.field(name)} />
      {shortcuts.length > 0 && (
        <Choices
          label={t("bookingForm.shortcuts")}
          options={shortcuts}
          chosen={typed.readable(readDate(text)) ?? ""}
          onChoose={(date) => form.set(name, typed.typeDate(date))}
        />
      )}
    </>
  );
}

function RepeatFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation("staff");
  const days = form.values.repeatWeekdays;
  const first = typed.readable(readDate(form.values.date));
  const dates = typed.typedRepeats(form.values);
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

export default function WhenFields({ form }: { form: BookingForm }) {
  const { t } = useTranslation(["staff", "app"]);
  const today = useToday();
  const { repeats } = form.values;
  const shortcuts = [
    { value: today, label: t("app:time.today") },
    { value: addDays(today, 1), label: t("app:time.tomorrow") },
  ];

  return (
    <Section title={t("bookingForm.when")}>
      <DateField form={form} name="date" shortcuts={shortcuts} />
      <Pair>
        {(["slotStart", "slotEnd"] as const).map((name) => (
          <Field
            key={name}
            label={t(`bookingForm.${name}`)}
            hint={typed.echoTime(form.values[name]) ?? t(`bookingForm.${name}Hint`)}
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field(name)}
          />
        ))}
      </Pair>
      <CheckRow
        label={t("bookingForm.repeat")}
        checked={repeats}
        onChange={(on) => form.set("repeats", on)}
      />
      {repeats && <RepeatFields form={form} />}
    </Section>
  );
}
