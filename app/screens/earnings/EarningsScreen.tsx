import IconWallet from "@material-symbols/svg-400/rounded/account_balance_wallet.svg";
import IconPayouts from "@material-symbols/svg-400/rounded/account_balance.svg";
import { useFocusEffect } from "@react-navigation/native";
import Choices from "components/Choices";
import { EntryRow, PayoutRow, PendingRow } from "components/earnings/WalletRows";
import Hero from "components/Hero";
import { Card, Fact } from "components/Layout";
import PagedList from "components/PagedList";
import PartnerTab from "components/PartnerTab";
import Text from "components/Text";
import type { Wallet } from "core/api/wallet";
import { formatRupees } from "core/money";
import { useJobs } from "hooks/useOutbox";
import { usePages } from "hooks/usePages";
import { useRead } from "hooks/useRead";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { refreshJobs } from "state/record";
import { isDoneUnsent } from "utils/sendState";

function Totals({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: 4 }}>
      <Text kind="strong" quiet>
        {t("earnings.balance")}
      </Text>
      <Text kind="display">{formatRupees(wallet.balancePaise)}</Text>
      <Fact label={t("earnings.week")} value={formatRupees(wallet.weekPaise)} />
      <Fact label={t("earnings.month")} value={formatRupees(wallet.monthPaise)} />
      {wallet.heldPaise > 0 && (
        <Fact label={t("pay.review")} value={formatRupees(wallet.heldPaise)} />
      )}
    </Card>
  );
}

export default function EarningsScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState<"entries" | "payouts">("entries");
  const wallet = useRead("GET /wallet").data;
  const pages = usePages(`GET /wallet/${list}`);
  const jobs = useJobs();
  // A job that staff have just settled must not show as both credited and under review.
  useFocusEffect(useCallback(() => void refreshJobs(), []));
  const pending = jobs.filter(
    (view) => view.job.pay === "under_review" || (view.job.pay === "none" && isDoneUnsent(view)),
  );
  return (
    <PartnerTab fixed title={t("earnings.title")}>
      <PagedList
        pages={pages}
        keyOf={(item) => item.id}
        render={(item) =>
          "type" in item ? <EntryRow entry={item} /> : <PayoutRow payout={item} />
        }
        header={
          <>
            {wallet && <Totals wallet={wallet} />}
            {pending.map((view) => (
              <PendingRow key={view.job.assignmentId} view={view} />
            ))}
            <Choices
              label={t("earnings.title")}
              options={(["entries", "payouts"] as const).map((value) => ({
                value,
                label: t(`earnings.${value}`),
              }))}
              chosen={list}
              onChoose={setList}
            />
          </>
        }
        empty={
          <Hero
            icon={list === "entries" ? IconWallet : IconPayouts}
            title={t(`earnings.empty_${list}`)}
          />
        }
      />
    </PartnerTab>
  );
}
