import Choices from "components/Choices";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import Row from "components/Row";
import { numbersOf } from "components/staff/partners/PartnerRow";
import WithPartner from "components/staff/partners/WithPartner";
import { payToWords } from "components/staff/payouts/payToWords";
import Text from "components/Text";
import type { StaffPartner } from "core/api/partner";
import { payToForm } from "core/schemas/payTo";
import { useSeen } from "hooks/staff/useSeen";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { nameOf } from "utils/staffWords";

const FIELDS = {
  upi: [{ name: "upiId", inputMode: "email", autoCapitalize: "none" }],
  account: [
    { name: "accountNumber", inputMode: "numeric", autoCapitalize: "none" },
    { name: "ifsc", inputMode: "text", autoCapitalize: "characters" },
  ],
  none: [],
} as const;

type Way = keyof typeof FIELDS;

function PayToForm({ partner }: { partner: StaffPartner }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const asSeen = useSeen(partner.version);
  const way: Way = partner.payTo?.accountNumber ? "account" : "upi";
  const form = useForm({
    schema: payToForm,
    initial: { way: way as Way, upiId: "", accountNumber: "", ifsc: "", ...partner.payTo },
    submit: (payTo) =>
      send(
        asSeen((seenVersion) =>
          write("PATCH /staff/partners/{id}", {
            params: { id: partner.id },
            body: { payTo, seenVersion },
          }),
        ),
        t("payTo.done"),
      ),
  });
  const ways: Way[] = partner.payTo ? ["upi", "account", "none"] : ["upi", "account"];
  return (
    <FormScreen form={form} title={t("payTo.title")} submitLabel={t("shared.save")}>
      <Row title={nameOf(partner.fullName)} detail={numbersOf(partner)}>
        <Text>{payToWords(partner.payTo)}</Text>
      </Row>
      <Choices
        label={t("payTo.title")}
        options={ways.map((value) => ({ value, label: t(`payTo.ways.${value}`) }))}
        chosen={form.values.way}
        onChoose={(value) => form.set("way", value)}
      />
      {FIELDS[form.values.way].map(({ name, ...keypad }) => (
        <Field
          key={name}
          label={t(`payTo.${name}`)}
          autoCorrect={false}
          {...keypad}
          {...form.field(name)}
        />
      ))}
      <Text>{t("payTo.effect")}</Text>
    </FormScreen>
  );
}

export default function EditPayToScreen({ route }: ScreenProps<"EditPayTo">) {
  const { t } = useTranslation("staff");
  return (
    <WithPartner {...route.params} title={t("payTo.title")}>
      {(partner) => <PayToForm partner={partner} />}
    </WithPartner>
  );
}
