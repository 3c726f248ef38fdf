import IconRejected from "@material-symbols/svg-400/rounded/block.svg";
import IconApproved from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconSuspended from "@material-symbols/svg-400/rounded/pause_circle.svg";
import IconPending from "@material-symbols/svg-400/rounded/schedule.svg";
import Chip, { type ChipLook } from "components/Chip";
import type { PartnerStatus, StaffPartner } from "core/api/partner";
import { useTranslation } from "react-i18next";

const LOOKS: Record<PartnerStatus, ChipLook> = {
  pending: { icon: IconPending, tone: "warn" },
  approved: { icon: IconApproved, tone: "good" },
  rejected: { icon: IconRejected, tone: "bad" },
  suspended: { icon: IconSuspended, tone: "bad" },
};

export default function PartnerChip({ partner }: { partner: StaffPartner }) {
  const { status, deletedAt, canSignIn } = partner;
  const { t } = useTranslation("staff");
  if (!canSignIn) {
    const label = t(deletedAt ? "partners.deleted" : "members.former");
    return <Chip icon={IconRejected} tone="plain" label={label} />;
  }
  return <Chip {...LOOKS[status]} label={t(`partners.status.${status}`)} />;
}
