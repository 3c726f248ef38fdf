import Button from "components/Button";
import FormScreen from "components/FormScreen";
import { Card, Fact, Line } from "components/Layout";
import AmountField from "components/staff/AmountField";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { payoutForm } from "core/schemas/payout";
import { newId } from "device/ids";
import { useStaffPartner } from "hooks/staff/partners/useStaffPartner";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { nameOf } from "utils/staffWords";

export default function NewPayoutScreen({ route }: ScreenProps<"NewPayout">) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const { partnerId } = route.params;
  const read = useStaffPartner(partnerId);
  const [id] = useState(newId);
  // Only the server checks the balance, so that a retry after a lost reply still succeeds.
  const form = useForm({
    schema: payoutForm,
    initial: { id, partnerId, amountPaise: "" },
    submit(payout) {
      const done = t("payouts.created", { amount: formatRupees(payout.amountPaise) });
      return send(write("POST /staff/payouts", { body: payout }), done);
    },
  });
  const partner = read.data;
  const title = t("payouts.create");
  if (!partner) return <LoadingScreen title={title} read={read} />;
  const balance = formatRupees(partner.balancePaise);

  return (
    <FormScreen form={form} title={title} submitLabel={title}>
      <Card>
        <Text kind="heading">{nameOf(partner.fullName)}</Text>
        <Fact label={t("partner.phone")} value={formatPhone(partner.phone)} />
        <Fact label={t("payouts.balance")} value={balance} />
      </Card>
      <AmountField
        label={t("shared.amount")}
        hint={t("shared.upTo", { amount: balance })}
        {...form.field("amountPaise")}
      />
      <Line>
        <Button
          small
          kind="outline"
          label={t("payouts.whole")}
          onPress={() => form.set("amountPaise", balance)}
        />
      </Line>
      <Text>{t("payouts.effect")}</Text>
    </FormScreen>
  );
}
