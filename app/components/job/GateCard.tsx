import IconGate from "@material-symbols/svg-400/rounded/location_searching.svg";
import IconConfirmed from "@material-symbols/svg-400/rounded/where_to_vote.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { awaitsGps } from "core/job/gps";
import { formatRupees } from "core/money";
import { workLeft } from "core/route/visits";
import { useMinute } from "hooks/useNow";
import { useJobs, useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { dismissConfirmed } from "state/record";

/** After a place's last car: to stop at the gate, and then that the gate's fix has come. */
export default function GateCard() {
  const { t } = useTranslation();
  const confirmed = useOutbox((state) => state.confirmed);
  const jobs = useJobs().map(({ job }) => job);
  const [inHand] = workLeft(jobs, useMinute()).first;
  const leftBehind = jobs.filter(
    (job) => job.status === "completed" && awaitsGps(job) && job.placeKey !== inHand?.placeKey,
  );
  if (leftBehind.length > 0) {
    const text = t("gate.stopText", { count: leftBehind.length });
    return <Banner alert icon={IconGate} title={t("gate.stop")} lines={[text]} />;
  }
  if (!confirmed) return null;
  const title = t("gate.confirmed", { count: confirmed.cars, pay: formatRupees(confirmed.paise) });
  return (
    <Banner alert icon={IconConfirmed} tone="good" title={title}>
      <Button small kind="outline" label={t("common.ok")} onPress={dismissConfirmed} />
    </Banner>
  );
}
