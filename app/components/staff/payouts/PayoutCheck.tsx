import IconOpen from "@material-symbols/svg-400/rounded/chevron_right.svg";
import CheckRow from "components/CheckRow";
import IconButton from "components/IconButton";
import type { StaffPayout } from "core/api/wallet";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joined } from "utils/joined";
import { nameOf } from "utils/staffWords";
import { payToWords } from "./payToWords";

interface Props {
  payout: StaffPayout;
  checked: boolean;
  onChange(checked: boolean): void;
  onOpen(): void;
}

/** An unpaid payout of a pay run, ticked if it is to be marked paid. */
export default function PayoutCheck({ payout, onOpen, ...tick }: Props) {
  const { t } = useTranslation("staff");
  const name = nameOf(payout.partnerName);
  const where = payToWords(payout.payTo);
  const label = joined(
    name,
    formatRupees(payout.amountPaise),
    where,
    !payout.payTo && formatPhone(payout.partnerPhone),
  );
  return (
    <View style={{ flexDirection: "row", alignItems: "center", gap: 8 }}>
      <View style={{ flex: 1 }}>
        <CheckRow label={label} {...tick} />
      </View>
      <IconButton icon={IconOpen} label={t("payRun.open", { name })} onPress={onOpen} />
    </View>
  );
}
