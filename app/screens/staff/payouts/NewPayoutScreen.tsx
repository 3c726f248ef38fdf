import Button from "components/Button";
import FormScreen from "components/FormScreen";
import { Card, Fact, Line } from "components/Layout";
import AmountField from "components/staff/AmountField";
import WithPartner from "components/staff/partners/WithPartner";
import { payToWords } from "components/staff/payouts/payToWords";
import RestoreBanner from "components/staff/restore/RestoreBanner";
import Text from "components/Text";
import type { StaffPartner } from "core/api/partner";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { payoutForm } from "core/schemas/payout";
import { newId } from "device/ids";
import { showToast } from "device/toast";
import { useSeen } from "hooks/staff/useSeen";
import { useForm } from "hooks/useForm";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createOnce } from "state/createOnce";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { nameOf } from "utils/staffWords";

type Props = ScreenProps<"NewPayout">;

function PayoutForm({
  partner,
  navigation,
}: { partner: StaffPartner } & Pick<Props, "navigation">) {
  const { t } = useTranslation("staff");
  const [id] = useState(newId);
  // Only the server checks the balance, so that a retry after a lost reply still succeeds.
  const form = useForm({
    schema: payoutForm,
    initial: { id, partnerId: partner.id, amountPaise: "" },
    async submit(payout): Promise<void> {
      const created = await createOnce(
        asSeen((seenBalancePaise) =>
          write("POST /staff/payouts", {
            body: { ...payout, seenBalancePaise },
            rereads: ["GET /staff/partners/{id}"],
          }),
        ),
      );
      if (!created) return navigation.replace("Payout", { payoutId: id });
      showToast(t("payouts.created", { amount: formatRupees(created.amountPaise) }));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const asSeen = useSeen(partner.balancePaise, form.dirty);
  const title = t("payouts.create");
  const balance = formatRupees(partner.balancePaise);

  return (
    <FormScreen form={form} title={title} submitLabel={title}>
      <RestoreBanner />
      <Card>
        <Text kind="heading">{nameOf(partner.fullName)}</Text>
        <Fact label={t("partner.phone")} value={formatPhone(partner.phone)} />
        <Fact label={t("payTo.title")} value={payToWords(partner.payTo)} />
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

export default function NewPayoutScreen({ route, navigation }: Props) {
  const { t } = useTranslation("staff");
  return (
    <WithPartner {...route.params} title={t("payouts.create")}>
      {(partner) => <PayoutForm partner={partner} navigation={navigation} />}
    </WithPartner>
  );
}
