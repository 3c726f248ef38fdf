import CheckRow from "components/CheckRow";
import Field from "components/Field";
import { Section } from "components/Layout";
import DateField from "components/staff/DateField";
import { addDays } from "core/time";
import type { BookingForm } from "hooks/staff/bookings/useBookingForm";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { echoTime } from "utils/typed";
import RepeatFields from "./RepeatFields";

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
      <View style={styles.slot}>
        {(["slotStart", "slotEnd"] as const).map((name) => (
          <View key={name} style={styles.half}>
            <Field
              label={t(`bookingForm.${name}`)}
              hint={echoTime(form.values[name]) ?? t(`bookingForm.${name}Hint`)}
              autoCapitalize="none"
              autoCorrect={false}
              {...form.field(name)}
            />
          </View>
        ))}
      </View>
      <CheckRow
        label={t("bookingForm.repeat")}
        checked={repeats}
        onChange={(on) => form.set("repeats", on)}
      />
      {repeats && <RepeatFields form={form} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: "row", gap: 12 },
  half: { flex: 1 },
});
