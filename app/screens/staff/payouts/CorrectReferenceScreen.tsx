import FormScreen from "components/FormScreen";
import PayoutRow from "components/staff/payouts/PayoutRow";
import ReferenceField from "components/staff/payouts/ReferenceField";
import WithPayout from "components/staff/payouts/WithPayout";
import Text from "components/Text";
import type { StaffPayout } from "core/api/wallet";
import { referenceSchema } from "core/schemas/payout";
import { useSeen } from "hooks/staff/useSeen";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";

function ReferenceForm({ payout }: { payout: StaffPayout }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const asSeen = useSeen(payout.providerRef);
  const form = useForm({
    schema: referenceSchema,
    initial: { providerRef: payout.providerRef ?? "" },
    submit: ({ providerRef }) =>
      send(
        asSeen((seenProviderRef) =>
          write("POST /staff/payouts/{id}/reference", {
            params: { id: payout.id },
            body: { providerRef, seenProviderRef },
          }),
        ),
        t("payouts.corrected"),
      ),
  });
  return (
    <FormScreen form={form} title={t("payouts.correct")} submitLabel={t("shared.save")}>
      <PayoutRow payout={payout} />
      <ReferenceField {...form.field("providerRef")} />
      <Text>{t("payouts.correctEffect")}</Text>
    </FormScreen>
  );
}

export default function CorrectReferenceScreen({ route }: ScreenProps<"CorrectReference">) {
  const { t } = useTranslation("staff");
  return (
    <WithPayout {...route.params} title={t("payouts.correct")}>
      {(payout) => <ReferenceForm payout={payout} />}
    </WithPayout>
  );
}
