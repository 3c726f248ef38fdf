import Field from "components/Field";
import { Section } from "components/Layout";
import { useTranslation } from "react-i18next";
import type { FormWith } from "utils/typed";

type Name = "carMake" | "carModel" | "carColour" | "plate" | "bay";

export default function CarFields({ form }: FormWith<Name>) {
  const { t } = useTranslation("staff");
  const field = (name: Name) => ({ ...form.field(name), label: t(`bookingForm.${name}`) });
  return (
    <Section title={t("bookingForm.car")}>
      <Field autoCapitalize="words" {...field("carMake")} />
      <Field autoCapitalize="words" {...field("carModel")} />
      <Field autoCapitalize="words" {...field("carColour")} />
      <Field autoCapitalize="characters" autoCorrect={false} {...field("plate")} />
      <Field autoCapitalize="characters" autoCorrect={false} {...field("bay")} />
    </Section>
  );
}
