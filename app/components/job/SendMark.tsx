import IconSent from "@material-symbols/svg-400/rounded/cloud_done.svg";
import IconSending from "@material-symbols/svg-400/rounded/cloud_upload.svg";
import IconRetry from "@material-symbols/svg-400/rounded/error.svg";
import IconWaiting from "@material-symbols/svg-400/rounded/schedule.svg";
import Chip, { type ChipLook } from "components/Chip";
import { IconDisc } from "components/Icon";
import { useTranslation } from "react-i18next";
import type { SendState } from "utils/sendState";

const LOOKS: Record<SendState, ChipLook> = {
  waiting: { icon: IconWaiting, tone: "warn" },
  sending: { icon: IconSending, tone: "plain" },
  sent: { icon: IconSent, tone: "good" },
  retry: { icon: IconRetry, tone: "bad" },
};

export default function SendMark({ state }: { state: SendState }) {
  const { t } = useTranslation();
  return <Chip {...LOOKS[state]} label={t(`send.${state}`)} />;
}

/** For the corner of a thumbnail, whose own label says the word. */
export function SendDot({ state }: { state: SendState }) {
  return <IconDisc of={LOOKS[state].icon} tone={LOOKS[state].tone} size={28} />;
}
