import IconDownload from "@material-symbols/svg-400/rounded/download.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import { Card, Line } from "components/Layout";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import PayoutCheck from "components/staff/payouts/PayoutCheck";
import PayoutRow from "components/staff/payouts/PayoutRow";
import ReferenceField from "components/staff/payouts/ReferenceField";
import Text from "components/Text";
import type { PayRunWithPayouts } from "core/api/payRun";
import { isUnpaid, type StaffPayout } from "core/api/wallet";
import { formatRupees } from "core/money";
import { payRunPaidSchema } from "core/schemas/payRun";
import { showToast } from "device/toast";
import { useBankSheet } from "hooks/staff/payouts/useBankSheet";
import { useForm } from "hooks/useForm";
import { useNav } from "hooks/useNav";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { formatInstant } from "utils/format";
import { joined } from "utils/staffWords";
import { SIZE } from "utils/theme";

const idOf = ({ id }: StaffPayout) => id;

function PayRunPage({ run }: { run: PayRunWithPayouts }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const sheet = useBankSheet();
  const unpaid = run.payouts.filter(isUnpaid);
  // The bank cannot have paid those who have no details.
  const [excepted, setExcepted] = useState(() => unpaid.filter(({ payTo }) => !payTo).map(idOf));
  const payoutIds = unpaid.map(idOf).filter((id) => !excepted.includes(id));
  const count = payoutIds.length;

  const form = useForm({
    schema: payRunPaidSchema,
    initial: { providerRef: "" },
    async submit({ providerRef }) {
      const params = { id: run.id };
      await write("POST /staff/pay-runs/{id}/paid", { params, body: { providerRef, payoutIds } });
      showToast(t("payRun.marked", { count }));
    },
  });

  function renderPayout({ item: payout }: { item: StaffPayout }) {
    const { id } = payout;
    const open = () => navigation.navigate("Payout", { payoutId: id });
    if (!isUnpaid(payout)) return <PayoutRow payout={payout} onPress={open} />;
    return (
      <PayoutCheck
        payout={payout}
        checked={!excepted.includes(id)}
        onChange={(on) =>
          setExcepted((ids) => (on ? ids.filter((other) => other !== id) : [...ids, id]))
        }
        onOpen={open}
      />
    );
  }

  const header = (
    <Card>
      <Text kind="title">{formatRupees(run.totalPaise)}</Text>
      <Text quiet>
        {joined(formatInstant(run.createdAt), t("payRun.payouts", { count: run.count }))}
      </Text>
      <Text>{t(unpaid.length > 0 ? "payRun.howTo" : "payRun.settled")}</Text>
      {unpaid.length > 0 && (
        <Line>
          <Button
            small
            kind="outline"
            icon={IconDownload}
            label={t("payRun.sheet")}
            busy={sheet.isPending}
            onPress={() => sheet.mutate(run)}
          />
          {count < unpaid.length && (
            <Button
              small
              kind="outline"
              label={t("payRun.tickAll")}
              onPress={() => setExcepted([])}
            />
          )}
        </Line>
      )}
      <Failure message={sheet.error?.message} />
    </Card>
  );
  const footer = (
    <>
      <Failure message={form.failure} />
      {count > 0 && (
        <>
          <ReferenceField {...form.field("providerRef")} />
          <Button label={t("payRun.markPaid", { count })} busy={form.busy} onPress={form.submit} />
        </>
      )}
    </>
  );
  return (
    <Screen fixed title={t("payRun.title")} footer={footer}>
      <FlatList
        data={[...unpaid, ...run.payouts.filter((payout) => !isUnpaid(payout))]}
        keyExtractor={idOf}
        renderItem={renderPayout}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: SIZE.gutter }}
      />
    </Screen>
  );
}

export default function PayRunScreen({ route }: ScreenProps<"PayRun">) {
  const { t } = useTranslation("staff");
  const read = useRead("GET /staff/pay-runs/{id}", { params: { id: route.params.payRunId } });
  return read.data ? (
    <PayRunPage run={read.data} />
  ) : (
    <LoadingScreen title={t("payRun.title")} read={read} />
  );
}
