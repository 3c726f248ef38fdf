import RadiusField from "components/account/RadiusField";
import FormScreen from "components/FormScreen";
import { applicationSchema } from "core/schemas/partner";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { updatePartner } from "state/account";
import { usePartner } from "state/session";
import { write } from "state/write";
import type { ScreenProps } from "types";

export default function RadiusScreen({ navigation }: ScreenProps<"Radius">) {
  const { t } = useTranslation();
  const form = useForm({
    schema: applicationSchema.pick(["radiusKm"]),
    initial: { radiusKm: String(usePartner()?.radiusKm ?? "") },
    async submit(change) {
      updatePartner(await write("PATCH /me", { body: change }));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t("radius.title")} form={form} submitLabel={t("common.save")}>
      <RadiusField autoFocus selectTextOnFocus {...form.field("radiusKm")} />
    </FormScreen>
  );
}
