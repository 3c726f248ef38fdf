import Button from "components/Button";
import Choices from "components/Choices";
import { FieldError } from "components/Field";
import { Line } from "components/Layout";
import ReadState from "components/ReadState";
import Text from "components/Text";
import { starterText } from "core/starterPackages";
import type { BookingForm } from "hooks/staff/bookings/useBookingForm";
import { usePackages } from "hooks/staff/packages/usePackages";
import { useLanguage } from "hooks/useLanguage";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { joined } from "utils/staffWords";

export default function PackageField({ form }: { form: BookingForm }) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  const navigation = useNav();
  const { read, items } = usePackages();
  if (!items) return <ReadState read={read} />;
  const chosen = items.find(({ id }) => id === form.values.packageId);
  return (
    <>
      <Choices
        label={t("bookingForm.packageId")}
        options={items.map(({ id, name }) => ({ value: id, label: starterText(name, language) }))}
        chosen={form.values.packageId}
        onChoose={(id) => form.set("packageId", id)}
      />
      <FieldError error={form.errorAt("packageId")} />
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
    </>
  );
}
