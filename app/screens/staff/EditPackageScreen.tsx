import Field from "components/Field";
import FormScreen from "components/FormScreen";
import Unread from "components/staff/Unread";
import Text from "components/Text";
import type { Package } from "core/api/staff";
import { packageSchema } from "core/schemas/booking";
import { newId } from "device/ids";
import { usePackages } from "hooks/staff/reads";
import { useSend } from "hooks/staff/useSend";
import { useForm } from "hooks/useForm";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

function Form({ stored }: { stored?: Package }) {
  const { t } = useTranslation("staff");
  const send = useSend();
  const [id] = useState(() => stored?.id ?? newId());
  const form = useForm({
    schema: packageSchema,
    initial: { name: stored?.name ?? "", checklist: stored?.checklist.join("\n") ?? "" },
    toInput: ({ name, checklist }) => ({
      id,
      name,
      checklist: checklist.split("\n").filter((line) => line.trim()),
    }),
    submit: (value) => send("/staff/packages", value, t("packages.saved")),
  });
  return (
    <FormScreen
      form={form}
      title={t(stored ? "packages.editOne" : "packages.new")}
      submitLabel={t("shared.save")}
    >
      <Field label={t("packages.name")} {...form.field("name")} />
      <Field
        multiline
        numberOfLines={8}
        label={t("packages.checklist")}
        hint={t("packages.checklistHint")}
        {...form.field("checklist")}
      />
      {stored && <Text>{t("packages.effect")}</Text>}
    </FormScreen>
  );
}

export default function EditPackageScreen({ route }: ScreenProps<"EditPackage">) {
  const { t } = useTranslation("staff");
  const { read, items } = usePackages();
  const id = route.params?.packageId;
  const stored = items?.find((one) => one.id === id);
  if (!id || stored) return <Form stored={stored} />;
  return <Unread title={t("packages.editOne")} read={read} missing={Boolean(items)} />;
}
