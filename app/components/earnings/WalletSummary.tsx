import KeptAge from "components/duty/KeptAge";
import { Fact } from "components/Layout";
import { formatRupees } from "core/money";
import { useOutbox } from "hooks/useOutbox";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import { keptIn } from "state/kept";
import { LIVE } from "utils/live";
import { PayoutRow } from "./WalletRows";
import WalletTotals from "./WalletTotals";

const PAYOUTS_SHOWN = 3;

/** For a suspended partner, who has no Earnings tab: what they are owed, and the latest payouts. */
export default function WalletSummary() {
  const { t } = useTranslation();
  const { data } = useRead("GET /wallet", LIVE);
  const kept = useOutbox((state) => keptIn(state, "wallet"));
  const wallet = data ?? kept?.value;
  if (!wallet) return null;
  return (
    <>
      {!data && kept && <KeptAge readAt={kept.readAt} />}
      <WalletTotals wallet={wallet}>
        {wallet.heldPaise > 0 && (
          <Fact label={t("earnings.pending.review")} value={formatRupees(wallet.heldPaise)} />
        )}
      </WalletTotals>
      {wallet.payouts.items.slice(0, PAYOUTS_SHOWN).map((payout) => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
    </>
  );
}
