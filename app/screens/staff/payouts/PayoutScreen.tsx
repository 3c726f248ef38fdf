import Choices from "components/Choices";
import Field, { FieldError } from "components/Field";
import FormScreen from "components/FormScreen";
import { Section } from "components/Layout";
import LoadingScreen from "components/staff/LoadingScreen";
import PayoutRow from "components/staff/payouts/PayoutRow";
import Text from "components/Text";
import { NEXT_PAYOUT_STATUSES, type StaffPayout } from "core/api/wallet";
import { payoutStatusSchema } from "core/schemas/payout";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useAllPages } from "hooks/useAllPages";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

export default function PayoutScreen({ route }: ScreenProps<"Payout">) {
  const { t } = useTranslation(["staff", "app"]);
  const send = useSendAndClose();
  const { partnerId, payoutId } = route.params;
  const find = (payouts?: StaffPayout[]) => payouts?.find(({ id }) => id === payoutId);
  const { read, items } = useAllPages<StaffPayout>(
    "/staff/payouts",
    { query: { partnerId } },
    (some) => Boolean(find(some)),
  );
  const payout = find(items);
  const form = useForm({
    schema: payoutStatusSchema,
    initial: { status: "", providerRef: "", failureReason: "" },
    toInput: ({ status, providerRef, failureReason }) => ({
      status: status || undefined,
      ...(status === "paid" && { providerRef }),
      ...(status === "failed" && { failureReason }),
    }),
    submit: (change) => send(`/staff/payouts/${payout?.id}/status`, change, t("payouts.saved")),
  });
  const title = t("payouts.one");
  if (!payout) return <LoadingScreen title={title} read={read} missing={Boolean(items)} />;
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
