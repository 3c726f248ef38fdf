import Field from "components/Field";
import { useTranslation } from "react-i18next";
import type { FormWith } from "utils/typed";

export default function CustomerFields({ form }: FormWith<"customerName" | "customerPhone">) {
  const { t } = useTranslation("staff");
  return (
    <>
      <Field
        label={t("bookingForm.customerName")}
        autoCapitalize="words"
        autoComplete="off"
        {...form.field("customerName")}
      />
      <Field
        label={t("bookingForm.customerPhone")}
        inputMode="tel"
        autoComplete="off"
        {...form.field("customerPhone")}
      />
    </>
  );
}
