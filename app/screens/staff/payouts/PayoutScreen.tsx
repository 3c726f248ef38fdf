import IconDeleted from "@material-symbols/svg-400/rounded/delete.svg";
import Button from "components/Button";
import Choices from "components/Choices";
import Field, { FieldError } from "components/Field";
import FormScreen from "components/FormScreen";
import { Fact, Line, Section } from "components/Layout";
import Screen from "components/Screen";
import History from "components/staff/history/History";
import PayoutRow from "components/staff/payouts/PayoutRow";
import { payToWords } from "components/staff/payouts/payToWords";
import ReferenceField from "components/staff/payouts/ReferenceField";
import WithPayout from "components/staff/payouts/WithPayout";
import Text from "components/Text";
import { isUnpaid, NEXT_PAYOUT_STATUSES, type StaffPayout } from "core/api/wallet";
import { formatRupees } from "core/money";
import { payoutStatusSchema } from "core/schemas/payout";
import { useSeen } from "hooks/staff/useSeen";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { confirmWarily } from "state/confirm";
import { write } from "state/write";
import type { ScreenProps } from "types";

function PayoutPage({ payout }: { payout: StaffPayout }) {
  const { t } = useTranslation(["staff", "app"]);
  const navigation = useNav();
  const send = useSendAndClose();
  const payoutId = payout.id;

  const confirmReturn = () =>
    confirmWarily({
      icon: IconDeleted,
      tone: "bad",
      title: t("payouts.deletedQuestion", { amount: formatRupees(payout.amountPaise) }),
      lines: [t("payouts.deletedText")],
      main: t("payouts.markFailed"),
    });

  const form = useForm({
    schema: payoutStatusSchema,
    initial: { status: "", providerRef: "", failureReason: "" },
    toInput: ({ status, providerRef, failureReason }) => ({
      status: status || undefined,
      ...(status === "paid" && { providerRef }),
      ...(status === "failed" && { failureReason }),
    }),
    async submit(change): Promise<void> {
      const toDeletedAccount = change.status === "failed" && payout.partnerDeletedAt !== null;
      if (toDeletedAccount && !(await confirmReturn())) return;
      const sending = asSeen((seenStatus) =>
        write("POST /staff/payouts/{id}/status", {
          params: { id: payoutId },
          body: { ...change, seenStatus, toDeletedAccount },
        }),
      );
      await send(sending, t("payouts.saved"));
    },
  });
  const asSeen = useSeen(payout.status, form.dirty);
  const { status } = form.values;
  const title = t("payouts.one");

  if (payout.status === "failed") {
    return (
      <Screen title={title}>
        <PayoutRow payout={payout} />
        <History payoutId={payoutId} />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={title} submitLabel={t("shared.save")}>
      <PayoutRow payout={payout} />
      {isUnpaid(payout) ? (
        <Fact label={t("payTo.title")} value={payToWords(payout.payTo)} />
      ) : (
        <Line>
          <Button
            small
            kind="outline"
            label={t("payouts.correct")}
            onPress={() => navigation.navigate("CorrectReference", { payoutId })}
          />
        </Line>
      )}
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
      {status === "paid" && <ReferenceField {...form.field("providerRef")} />}
      {status === "failed" && (
        <>
          <Field label={t("shared.reason")} {...form.field("failureReason")} />
          <Text>{t("payouts.failedEffect")}</Text>
        </>
      )}
      <History payoutId={payoutId} />
    </FormScreen>
  );
}

export default function PayoutScreen({ route }: ScreenProps<"Payout">) {
  const { t } = useTranslation("staff");
  return (
    <WithPayout {...route.params} title={t("payouts.one")}>
      {(payout) => <PayoutPage payout={payout} />}
    </WithPayout>
  );
}
