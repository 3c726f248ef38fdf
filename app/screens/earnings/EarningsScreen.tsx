import IconWallet from "@material-symbols/svg-400/rounded/account_balance_wallet.svg";
import IconPayouts from "@material-symbols/svg-400/rounded/account_balance.svg";
import { useFocusEffect } from "@react-navigation/native";
import Choices from "components/Choices";
import KeptAge from "components/duty/KeptAge";
import { EntryRow, PayoutRow, PendingRow } from "components/earnings/WalletRows";
import WalletTotals from "components/earnings/WalletTotals";
import Hero from "components/Hero";
import { Fact } from "components/Layout";
import PagedList from "components/PagedList";
import PartnerTab from "components/PartnerTab";
import type { Payout, WalletEntry } from "core/api/wallet";
import { formatRupees } from "core/money";
import { useWallet } from "hooks/earnings/useWallet";
import { useKeptList } from "hooks/useKeptList";
import { useJobs } from "hooks/useOutbox";
import { usePages } from "hooks/usePages";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { pollNow } from "state/push";
import { PENDING_STAGES, pendingPay, type PendingPay } from "utils/earnings";

type Item = PendingPay | WalletEntry | Payout;

function row(item: Item) {
  if ("stage" in item) return <PendingRow pending={item} />;
  return "type" in item ? <EntryRow entry={item} /> : <PayoutRow payout={item} />;
}

function PendingTotals({ pending }: { pending: PendingPay[] }) {
  const { t } = useTranslation();
  return PENDING_STAGES.map((stage) => {
    const jobs = pending.filter((each) => each.stage === stage);
    const paise = jobs.reduce((sum, { job }) => sum + job.payoutAmountPaise, 0);
    if (paise === 0) return null;
    return <Fact key={stage} label={t(`earnings.pending.${stage}`)} value={formatRupees(paise)} />;
  });
}

export default function EarningsScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState<"entries" | "payouts">("entries");
  const wallet = useWallet();
  const pending = pendingPay(useJobs());
  const fromServer = usePages(`GET /wallet/${list}`);
  const { read, items, asOf } = useKeptList<Item>("wallet", fromServer, wallet?.[list].items);
  const onTop = list === "entries" ? pending : [];
  useFocusEffect(useCallback(() => void pollNow(), []));
  return (
    <PartnerTab fixed title={t("earnings.title")}>
      <PagedList
        pages={{ read, items: onTop.length > 0 ? [...onTop, ...(items ?? [])] : items }}
        keyOf={(item) => item.id}
        render={row}
        header={
          <>
            {asOf && <KeptAge readAt={asOf} />}
            {wallet && (
              <WalletTotals wallet={wallet}>
                <PendingTotals pending={pending} />
              </WalletTotals>
            )}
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
