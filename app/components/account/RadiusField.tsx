import Field from "components/Field";
import { LIMITS } from "core/limits";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

export default function RadiusField(field: Omit<ComponentProps<typeof Field>, "label">) {
  const { t } = useTranslation();
  const hint = t("radius.hint", LIMITS.radiusKm);
  return <Field label={t("radius.label")} hint={hint} inputMode="numeric" {...field} />;
}
