import { Failure } from "components/Banner";
import Button from "components/Button";
import { Card, Section } from "components/Layout";
import PagedList from "components/PagedList";
import Row from "components/Row";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import PayeeWarning from "components/staff/payouts/PayeeWarning";
import RestoreBanner from "components/staff/restore/RestoreBanner";
import Text from "components/Text";
import type { PayRun } from "core/api/payRun";
import { formatRupees } from "core/money";
import { newId } from "device/ids";
import { showToast } from "device/toast";
import { useBankSheet } from "hooks/staff/payouts/useBankSheet";
import { useAction } from "hooks/useAction";
import { usePages } from "hooks/usePages";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { formatInstant } from "utils/format";

export default function NewPayRunScreen({ navigation }: ScreenProps<"NewPayRun">) {
  const { t } = useTranslation("staff");
  const read = useRead("GET /staff/pay-runs/next");
  const runs = usePages("GET /staff/pay-runs");
  const sheet = useBankSheet();
  const [id] = useState(newId);
  const start = useAction(async (seenTotalPaise: number) => {
    const run = await write("POST /staff/pay-runs", { body: { id, seenTotalPaise } });
    navigation.replace("PayRun", { payRunId: id });
    await sheet.mutateAsync(run).catch(() => showToast(t("payRun.sheetFailed")));
  });
  const next = read.data;
  const title = t("payRun.title");
  if (!next) return <LoadingScreen title={title} read={read} />;
  const { count, totalPaise } = next;

  const rowOf = (run: PayRun) => (
    <Row
      key={run.id}
      title={formatInstant(run.createdAt)}
      value={formatRupees(run.totalPaise)}
      detail={
        run.unpaidCount ? t("payRun.unpaid", { count: run.unpaidCount }) : t("payRun.settled")
      }
      onPress={() => navigation.navigate("PayRun", { payRunId: run.id })}
    />
  );
  const isOpen = (run: PayRun) => run.unpaidCount > 0;

  const header = (
    <>
      <RestoreBanner />
      {runs.items?.filter(isOpen).map(rowOf)}
      <Card>
        <Text kind="title">{formatRupees(totalPaise)}</Text>
        <Text>{count ? t("payRun.owed", { count }) : t("payRun.nothingOwed")}</Text>
        {count > 0 && <Text quiet>{t("payRun.effect")}</Text>}
      </Card>
      <PayeeWarning
        kind="withoutPayTo"
        payees={next.withoutPayTo}
        onOpen={(partnerId) => navigation.navigate("EditPayTo", { partnerId })}
      />
      <PayeeWarning
        kind="withProofToCheck"
        payees={next.withProofToCheck}
        onOpen={(partnerId) => navigation.navigate("PartnerJobs", { partnerId })}
      />
      <Section title={t("payRun.earlier")} />
    </>
  );
  const footer = (
    <>
      <Failure message={start.error?.message} />
      {count > 0 && (
        <Button
          label={t("payRun.start", { count })}
          busy={start.isPending}
          onPress={() => start.mutate(totalPaise)}
        />
      )}
    </>
  );
  return (
    <Screen fixed noKeyboard title={title} footer={footer}>
      <PagedList
        pages={{ ...runs, items: runs.items?.filter((run) => !isOpen(run)) }}
        keyOf={(run) => run.id}
        header={header}
        render={rowOf}
        empty={<Text quiet>{t("payRun.noneYet")}</Text>}
      />
    </Screen>
  );
}
