import IconStopped from "@material-symbols/svg-400/rounded/block.svg";
import IconRunning from "@material-symbols/svg-400/rounded/event_repeat.svg";
import IconEnded from "@material-symbols/svg-400/rounded/history.svg";
import IconPaused from "@material-symbols/svg-400/rounded/pause_circle.svg";
import IconUpcoming from "@material-symbols/svg-400/rounded/schedule.svg";
import Chip, { type ChipLook } from "components/Chip";
import type { SubscriptionStatus } from "core/subscription/dates";
import { useTranslation } from "react-i18next";

const LOOKS: Record<SubscriptionStatus, ChipLook> = {
  upcoming: { icon: IconUpcoming, tone: "plain" },
  running: { icon: IconRunning, tone: "good" },
  paused: { icon: IconPaused, tone: "warn" },
  ended: { icon: IconEnded, tone: "plain" },
  stopped: { icon: IconStopped, tone: "bad" },
};

export default function SubscriptionChip({ status }: { status: SubscriptionStatus }) {
  const { t } = useTranslation("staff");
  return <Chip {...LOOKS[status]} label={t(`subscription.status.${status}`)} />;
}
