import IconTimedOut from "@material-symbols/svg-400/rounded/timer_off.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { TRACKING_MAX_MS } from "core/duty";
import { HOUR_MS } from "core/time";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { dismissTimedOut } from "state/record";

/** Says that duty, or a job's location sharing, ended by itself. */
export default function TimedOutCard() {
  const { t } = useTranslation();
  const what = useOutbox((state) => state.timedOut);
  if (!what) return null;
  return (
    <Banner
      icon={IconTimedOut}
      title={t(`duty.timedOut_${what}`, { hours: TRACKING_MAX_MS / HOUR_MS })}
    >
      <Button small kind="outline" label={t("common.ok")} onPress={dismissTimedOut} />
    </Banner>
  );
}
