import Field from "components/Field";
import { Section } from "components/Layout";
import AmountField from "components/staff/AmountField";
import { useTranslation } from "react-i18next";
import type { FormWith } from "utils/typed";

export default function PayFields({ form }: FormWith<"payoutAmountPaise" | "notes">) {
  const { t } = useTranslation("staff");
  return (
    <Section title={t("bookingForm.forPartner")}>
      <AmountField
        label={t("bookingForm.payoutAmountPaise")}
        hint={t("bookingForm.payoutHint")}
        {...form.field("payoutAmountPaise")}
      />
      <Field multiline label={t("bookingForm.notes")} {...form.field("notes")} />
    </Section>
  );
}
