import Choices from "components/Choices";
import Field, { FieldError } from "components/Field";
import FormScreen from "components/FormScreen";
import { Section } from "components/Layout";
import LoadingScreen from "components/staff/LoadingScreen";
import PayoutRow from "components/staff/payouts/PayoutRow";
import Text from "components/Text";
import { NEXT_PAYOUT_STATUSES } from "core/api/wallet";
import { payoutStatusSchema } from "core/schemas/payout";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";

export default function PayoutScreen({ route }: ScreenProps<"Payout">) {
  const { t } = useTranslation(["staff", "app"]);
  const send = useSendAndClose();
  const params = { id: route.params.payoutId };
  const read = useRead("GET /staff/payouts/{id}", { params });
  const payout = read.data;
  const form = useForm({
    schema: payoutStatusSchema,
    initial: { status: "", providerRef: "", failureReason: "" },
    toInput: ({ status, providerRef, failureReason }) => ({
      status: status || undefined,
      ...(status === "paid" && { providerRef }),
      ...(status === "failed" && { failureReason }),
    }),
    submit: (change) =>
      send(write("POST /staff/payouts/{id}/status", { params, body: change }), t("payouts.saved")),
  });
  const title = t("payouts.one");
  if (!payout) return <LoadingScreen title={title} read={read} />;
  const { status } = form.values;

  return (
    <FormScreen form={form} title={title} submitLabel={t("shared.save")}>
      <PayoutRow payout={payout} />
      <Section title={t("payouts.newStatus")}>
        <Choices<string>
          label={t("payouts.newStatus")}
          options={NEXT_PAYOUT_STATUSES[payout.status].map((value) => ({
            value,
            label: t(`app:payout.${value}`),
          }))}
          chosen={status}
          onChoose={(value) => form.set("status", value)}
        />
        <FieldError error={form.errorAt("status")} />
      </Section>
      {status === "paid" && (
        <Field
          label={t("payouts.reference")}
          hint={t("payouts.referenceHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field("providerRef")}
        />
      )}
      {status === "failed" && (
        <>
          <Field label={t("shared.reason")} {...form.field("failureReason")} />
          <Text>{t("payouts.failedEffect")}</Text>
        </>
      )}
    </FormScreen>
  );
}
