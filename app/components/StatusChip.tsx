import IconCancelled from "@material-symbols/svg-400/rounded/block.svg";
import IconCompleted from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconAccepted from "@material-symbols/svg-400/rounded/event_available.svg";
import IconArrived from "@material-symbols/svg-400/rounded/location_on.svg";
import IconOpen from "@material-symbols/svg-400/rounded/radio_button_unchecked.svg";
import IconWorking from "@material-symbols/svg-400/rounded/water_drop.svg";
import type { BookingStatus } from "core/job/progress";
import { useTranslation } from "react-i18next";
import Chip, { type ChipLook } from "./Chip";

export const STATUS_LOOKS: Record<BookingStatus, ChipLook> = {
  open: { icon: IconOpen, tone: "plain" },
  accepted: { icon: IconAccepted, tone: "plain" },
  arrived: { icon: IconArrived, tone: "warn" },
  in_progress: { icon: IconWorking, tone: "warn" },
  completed: { icon: IconCompleted, tone: "good" },
  cancelled: { icon: IconCancelled, tone: "bad" },
};

export default function StatusChip({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <Chip {...STATUS_LOOKS[status]} label={t(`status.${status}`)} />;
}
