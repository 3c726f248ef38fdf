import RadiusField from "components/account/RadiusField";
import FormScreen from "components/FormScreen";
import type { Partner } from "core/api/partner";
import { applicationSchema } from "core/schemas/partner";
import { write } from "hooks/server";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { updatePartner } from "state/account";
import { usePartner } from "state/session";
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
