import Button from "components/Button";
import Choices from "components/Choices";
import { FieldError } from "components/Field";
import { Line, Section } from "components/Layout";
import ReadState from "components/ReadState";
import Text from "components/Text";
import { starterText } from "core/starterPackages";
import { usePackages } from "hooks/staff/packages/usePackages";
import { useLanguage } from "hooks/useLanguage";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { joined } from "utils/joined";
import type { FormWith } from "utils/typed";

export default function PackageField({ form }: FormWith<"packageId">) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  const navigation = useNav();
  const { read, items } = usePackages();
  const { value, onChangeText, error } = form.field("packageId");
  const offered = items?.filter(({ id, retired }) => !retired || id === value);
  const chosen = offered?.find(({ id }) => id === value);
  return (
    <Section title={t("bookingForm.packageId")}>
      {offered ? (
        <Choices
          label={t("bookingForm.packageId")}
          options={offered.map(({ id, name }) => ({
            value: id,
            label: starterText(name, language),
          }))}
          chosen={value}
          onChoose={onChangeText}
        />
      ) : (
        <ReadState read={read} />
      )}
      <FieldError error={error} />
      {chosen && (
        <Text quiet>{joined(...chosen.checklist.map((item) => starterText(item, language)))}</Text>
      )}
      <Line>
        <Button
          small
          kind="outline"
          label={t("packages.edit")}
          onPress={() => navigation.navigate("Packages")}
        />
      </Line>
    </Section>
  );
}
