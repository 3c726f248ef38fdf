import Field from "components/Field";
import FormScreen from "components/FormScreen";
import { showCode } from "components/staff/partners/showCode";
import Text from "components/Text";
import { memberSchema } from "core/schemas/member";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";

export default function AddMemberScreen({ navigation }: ScreenProps<"AddMember">) {
  const { t } = useTranslation("staff");
  const form = useForm({
    schema: memberSchema,
    initial: { name: "", phone: "" },
    async submit(body) {
      const member = await write("POST /staff/members", { body });
      await showCode(member, member.phone);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t("members.add")} submitLabel={t("members.add")}>
      <Field label={t("members.name")} autoCapitalize="words" {...form.field("name")} />
      <Field label={t("partner.phone")} inputMode="tel" {...form.field("phone")} />
      <Text>{t("members.addEffect")}</Text>
    </FormScreen>
  );
}
