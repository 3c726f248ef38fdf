import IconPaid from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconFailed from "@material-symbols/svg-400/rounded/error.svg";
import IconRequested from "@material-symbols/svg-400/rounded/schedule.svg";
import IconProcessing from "@material-symbols/svg-400/rounded/sync.svg";
import type { PayoutStatus } from "core/api/wallet";
import { useTranslation } from "react-i18next";
import Chip, { type ChipLook } from "./Chip";

const LOOKS: Record<PayoutStatus, ChipLook> = {
  requested: { icon: IconRequested, tone: "plain" },
  processing: { icon: IconProcessing, tone: "warn" },
  paid: { icon: IconPaid, tone: "good" },
  failed: { icon: IconFailed, tone: "bad" },
};

export default function PayoutChip({ status }: { status: PayoutStatus }) {
  const { t } = useTranslation();
  return <Chip {...LOOKS[status]} label={t(`payout.${status}`)} />;
}
