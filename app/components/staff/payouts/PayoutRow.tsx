import PayoutChip from "components/PayoutChip";
import Row from "components/Row";
import Text from "components/Text";
import type { StaffPayout } from "core/api/wallet";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";
import { joined } from "utils/joined";
import { nameOf } from "utils/staffWords";

export default function PayoutRow({ payout, onPress }: { payout: StaffPayout; onPress?(): void }) {
  const { t } = useTranslation("staff");
  const { providerRef, failureReason } = payout;
  return (
    <Row
      title={nameOf(payout.partnerName)}
      value={formatRupees(payout.amountPaise)}
      detail={joined(formatPhone(payout.partnerPhone), formatInstant(payout.createdAt))}
      onPress={onPress}
    >
      <PayoutChip status={payout.status} />
      {providerRef ? <Text>{t("payouts.referenceIs", { providerRef })}</Text> : null}
      {failureReason ? <Text>{failureReason}</Text> : null}
    </Row>
  );
}
