import Field from "components/Field";
import { Section } from "components/Layout";
import CarFields from "components/staff/bookings/CarFields";
import CustomerFields from "components/staff/bookings/CustomerFields";
import PayFields from "components/staff/bookings/PayFields";
import WeekdaysField from "components/staff/bookings/WeekdaysField";
import DateField from "components/staff/DateField";
import PackageField from "components/staff/packages/PackageField";
import PinField from "components/staff/PinField";
import SiteField from "components/staff/sites/SiteField";
import Text from "components/Text";
import { readWindow } from "core/typed/window";
import type { SubscriptionForm } from "hooks/staff/subscriptions/useSubscriptionForm";
import { useTranslation } from "react-i18next";
import { formatWindow } from "utils/termsWords";
import { readable, withRecentYear } from "utils/typed";
import PartnerField from "./PartnerField";

export default function SubscriptionFields({ form }: { form: SubscriptionForm }) {
  const { t } = useTranslation("staff");
  const { values } = form;
  const window = readable(readWindow(values.window));
  const pick = (name: "siteId" | "partnerId") => ({
    chosen: values[name],
    onChoose: (chosen: typeof values.siteId) => form.set(name, chosen),
    error: form.errorAt(name),
  });
  return (
    <>
      <CustomerFields form={form} />
      <CarFields form={form} />
      <Section title={t("subscriptionForm.where")}>
        <SiteField {...pick("siteId")} />
        {!values.siteId && (
          <>
            <Field multiline label={t("bookingForm.address")} {...form.field("address")} />
            <PinField {...form.field("pin")} />
          </>
        )}
      </Section>
      <PackageField form={form} />
      <Section title={t("bookingForm.when")}>
        <WeekdaysField
          days={values.weekdays}
          onChange={(days) => form.set("weekdays", days)}
          error={form.errorAt("weekdays")}
        />
        <Field
          label={t("subscriptionForm.window")}
          hint={
            window
              ? t("shared.readAs", { value: formatWindow(window) })
              : t("subscriptionForm.windowHint")
          }
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field("window")}
        />
        <DateField
          yearOf={withRecentYear}
          label={t("subscriptionForm.startDate")}
          {...form.field("startDate")}
        />
        <DateField
          yearOf={withRecentYear}
          label={t("subscriptionForm.endDate")}
          {...form.field("endDate")}
        />
      </Section>
      <PayFields form={form} />
      <Section title={t("subscription.partner")}>
        <Text quiet>{t("subscriptionForm.partnerHint")}</Text>
        <PartnerField {...pick("partnerId")} />
      </Section>
    </>
  );
}
