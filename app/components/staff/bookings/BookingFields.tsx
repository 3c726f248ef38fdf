import Field from "components/Field";
import { Section } from "components/Layout";
import DateField from "components/staff/DateField";
import PackageField from "components/staff/packages/PackageField";
import PinField from "components/staff/PinField";
import { addDays } from "core/time";
import type { BookingForm } from "hooks/staff/bookings/useBookingForm";
import { useToday } from "hooks/useNow";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import CarFields from "./CarFields";
import CustomerFields from "./CustomerFields";
import PayFields from "./PayFields";
import TimeFields from "./TimeFields";

interface Props {
  form: BookingForm;
  /** Goes below the date and the slot. */
  children?: ReactNode;
}

export default function BookingFields({ form, children }: Props) {
  const { t } = useTranslation(["staff", "app"]);
  const today = useToday();
  const field = (name: "address" | "date" | "slotStart" | "slotEnd") => ({
    ...form.field(name),
    label: t(`bookingForm.${name}`),
  });
  const shortcuts = [
    { value: today, label: t("app:time.today") },
    { value: addDays(today, 1), label: t("app:time.tomorrow") },
  ];
  return (
    <>
      <Section title={t("bookingForm.customer")}>
        <CustomerFields form={form} />
        <Field multiline {...field("address")} />
        <PinField {...form.field("pin")} />
      </Section>
      <CarFields form={form} />
      <PackageField form={form} />
      <Section title={t("bookingForm.when")}>
        <DateField shortcuts={shortcuts} {...field("date")} />
        <TimeFields start={field("slotStart")} end={field("slotEnd")} />
        {children}
      </Section>
      <PayFields form={form} />
    </>
  );
}
