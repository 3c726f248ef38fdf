import { Card, Fact } from "components/Layout";
import Text from "components/Text";
import type { Wallet } from "core/api/wallet";
import { formatRupees } from "core/money";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export default function WalletTotals({
  wallet,
  children,
}: {
  wallet: Wallet;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: 4 }}>
      <Text kind="strong" quiet>
        {t("earnings.balance")}
      </Text>
      <Text kind="display">{formatRupees(wallet.balancePaise)}</Text>
      <Fact label={t("earnings.week")} value={formatRupees(wallet.weekPaise)} />
      <Fact label={t("earnings.month")} value={formatRupees(wallet.monthPaise)} />
      {children}
    </Card>
  );
}
