import CityField from "components/account/CityField";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import PartnerRow from "components/staff/partners/PartnerRow";
import WithPartner from "components/staff/partners/WithPartner";
import type { StaffPartner } from "core/api/partner";
import { formatPhone } from "core/phone";
import { partnerEditSchema } from "core/schemas/partner";
import { useSeen } from "hooks/staff/useSeen";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";

function DetailsForm({ partner }: { partner: StaffPartner }) {
  const { t } = useTranslation(["staff", "app"]);
  const send = useSendAndClose();
  const asSeen = useSeen(partner.version);
  const { fullName, phone, signInPhone, city } = partner;
  // An account with two numbers keeps both, until one is typed.
  const [initial] = useState({ fullName, city, phone: signInPhone ? "" : formatPhone(phone) });
  const form = useForm({
    schema: partnerEditSchema,
    initial,
    toInput: (typed) =>
      Object.fromEntries(
        Object.entries(typed).filter(
          ([name, text]) => text !== initial[name as keyof typeof typed],
        ),
      ),
    submit: (edit) =>
      send(
        asSeen((seenVersion) =>
          write("PATCH /staff/partners/{id}", {
            params: { id: partner.id },
            body: { ...edit, seenVersion },
          }),
        ),
        t("editPartner.done"),
      ),
  });
  const phoneHint = signInPhone
    ? t("editPartner.twoNumbers", { signIn: formatPhone(signInPhone), other: formatPhone(phone) })
    : t("editPartner.phoneHint");
  return (
    <FormScreen form={form} title={t("editPartner.action")} submitLabel={t("shared.save")}>
      <PartnerRow partner={partner} />
      <Field
        label={t("app:application.fullName")}
        autoCapitalize="words"
        {...form.field("fullName")}
      />
      <Field label={t("partner.phone")} hint={phoneHint} inputMode="tel" {...form.field("phone")} />
      {partner.role === "partner" && <CityField {...form.field("city")} />}
    </FormScreen>
  );
}

export default function EditPartnerScreen({ route }: ScreenProps<"EditPartner">) {
  const { t } = useTranslation("staff");
  return (
    <WithPartner {...route.params} title={t("editPartner.action")}>
      {(partner) => <DetailsForm partner={partner} />}
    </WithPartner>
  );
}
