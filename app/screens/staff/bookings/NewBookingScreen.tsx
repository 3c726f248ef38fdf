import Field from "components/Field";
import FormScreen from "components/FormScreen";
import { Section } from "components/Layout";
import AmountField from "components/staff/AmountField";
import WhenFields from "components/staff/bookings/WhenFields";
import LoadingScreen from "components/staff/LoadingScreen";
import PackageField from "components/staff/packages/PackageField";
import PinField from "components/staff/PinField";
import type { Booking } from "core/api/booking";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { useBookingForm } from "hooks/staff/bookings/useBookingForm";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { typedRepeats } from "utils/typed";

function Form({ earlier }: { earlier?: Booking }) {
  const { t } = useTranslation("staff");
  const form = useBookingForm(earlier);
  type Name = Exclude<keyof typeof form.values, "repeats" | "repeatWeekdays">;
  const field = (name: Name) => ({ ...form.field(name), label: t(`bookingForm.${name}`) });
  const count = (form.values.repeats && typedRepeats(form.values)?.length) || 1;

  return (
    <FormScreen
      form={form}
      title={t("bookingForm.title")}
      submitLabel={t("bookingForm.create", { count })}
    >
      <Section title={t("bookingForm.customer")}>
        <Field autoCapitalize="words" autoComplete="off" {...field("customerName")} />
        <Field inputMode="tel" autoComplete="off" {...field("customerPhone")} />
        <Field multiline {...field("address")} />
        <PinField {...form.field("pin")} />
      </Section>
      <Section title={t("bookingForm.car")}>
        <Field autoCapitalize="words" {...field("carMake")} />
        <Field autoCapitalize="words" {...field("carModel")} />
        <Field autoCapitalize="characters" autoCorrect={false} {...field("plate")} />
      </Section>
      <Section title={t("bookingForm.packageId")}>
        <PackageField form={form} />
      </Section>
      <WhenFields form={form} />
      <Section title={t("bookingForm.forPartner")}>
        <AmountField hint={t("bookingForm.payoutHint")} {...field("payoutAmountPaise")} />
        <Field multiline {...field("notes")} />
      </Section>
    </FormScreen>
  );
}

function BookAgain({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("staff");
  const read = useBooking(bookingId);
  return read.data ? (
    <Form earlier={read.data} />
  ) : (
    <LoadingScreen title={t("bookingForm.title")} read={read} />
  );
}

export default function NewBookingScreen({ route }: ScreenProps<"NewBooking">) {
  const bookingId = route.params?.bookingId;
  return bookingId ? <BookAgain bookingId={bookingId} /> : <Form />;
}
