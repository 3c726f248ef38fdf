import IconTimedOut from "@material-symbols/svg-400/rounded/timer_off.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { TRACKING_MAX_MS } from "core/duty";
import { HOUR_MS } from "core/time";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { dismissTimedOut } from "state/record";

/** Says why duty, or a job's location sharing, ended with no tap on this phone. */
export default function TimedOutCard() {
  const { t } = useTranslation();
  const what = useOutbox((state) => state.timedOut ?? state.dutyEndedBy);
  if (!what) return null;
  const cause = what === "duty" ? "time_limit" : what;
  return (
    <Banner
      alert
      icon={IconTimedOut}
      title={t(`dutyEnded.${cause}`, { hours: TRACKING_MAX_MS / HOUR_MS })}
    >
      <Button small kind="outline" label={t("common.ok")} onPress={dismissTimedOut} />
    </Banner>
  );
}
