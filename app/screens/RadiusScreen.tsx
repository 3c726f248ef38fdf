import FormScreen from "components/FormScreen";
import RadiusField from "components/RadiusField";
import type { Partner } from "core/api/partner";
import { applicationSchema } from "core/schemas/partner";
import { updatePartner } from "hooks/account";
import { write } from "hooks/server";
import { usePartner } from "hooks/session";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

export default function RadiusScreen({ navigation }: ScreenProps<"Radius">) {
  const { t } = useTranslation();
  const form = useForm({
    schema: applicationSchema.pick(["radiusKm"]),
    initial: { radiusKm: String(usePartner()?.radiusKm ?? "") },
    async submit(change) {
      updatePartner(await write<Partner>("/me", change, "PATCH"));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t("radius.title")} form={form} submitLabel={t("common.save")}>
      <RadiusField autoFocus selectTextOnFocus {...form.field("radiusKm")} />
    </FormScreen>
  );
}
