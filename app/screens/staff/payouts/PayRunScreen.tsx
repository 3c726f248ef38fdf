import IconDownload from "@material-symbols/svg-400/rounded/download.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import { Card, Line } from "components/Layout";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import MarkPaidForm from "components/staff/payouts/MarkPaidForm";
import PayoutCheck from "components/staff/payouts/PayoutCheck";
import PayoutRow from "components/staff/payouts/PayoutRow";
import Text from "components/Text";
import type { PayRunWithPayouts } from "core/api/payRun";
import { isUnpaid, type StaffPayout } from "core/api/wallet";
import { formatRupees } from "core/money";
import { useBankSheet } from "hooks/staff/payouts/useBankSheet";
import { useNav } from "hooks/useNav";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { confirm } from "state/confirm";
import type { ScreenProps } from "types";
import { formatInstant } from "utils/format";
import { joined } from "utils/joined";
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
  // Each transfer gets a fresh form, so that the last one's reference is not recorded for the next.
  const [transfers, setTransfers] = useState(0);

  // The first sheet came when the run was started, perhaps to a colleague.
  async function downloadAgain() {
    const confirmed = await confirm({
      icon: IconDownload,
      tone: "warn",
      title: t("payRun.sheetQuestion"),
      lines: [t("payRun.sheetRisk")],
      main: t("payRun.sheetAgain"),
    });
    if (confirmed) sheet.mutate(run);
  }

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
            onPress={downloadAgain}
          />
          {payoutIds.length < unpaid.length && (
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
    <MarkPaidForm
      key={transfers}
      payRunId={run.id}
      payoutIds={payoutIds}
      onMarked={() => setTransfers(transfers + 1)}
    />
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
