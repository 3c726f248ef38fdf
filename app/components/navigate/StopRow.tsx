import Row from "components/Row";
import Text from "components/Text";
import { formatPlate } from "core/plate";
import { useOpenJob } from "hooks/job/useOpenJob";
import { useTranslation } from "react-i18next";
import { formatClock, formatSlot } from "utils/format";
import { describePlace } from "utils/jobWords";
import type { Stop } from "utils/stops";

export default function StopRow({
  stop: { arrival, jobs },
  number,
}: {
  stop: Stop;
  number: number;
}) {
  const { t } = useTranslation();
  const openJob = useOpenJob();
  const first = jobs[0]!;
  const starts = jobs.map(({ slotStart }) => slotStart).sort();
  const ends = jobs.map(({ slotEnd }) => slotEnd).sort();
  const slot = formatSlot({ slotStart: starts[0]!, slotEnd: ends.at(-1)! });
  const lone = jobs.length === 1;
  const cars = !lone && first.siteName && t("today.cars", { count: jobs.length });
  return (
    <Row
      title={`${number}. ${lone ? formatPlate(first.plate) : describePlace(jobs).name}`}
      detail={cars ? `${cars} · ${slot}` : slot}
      onPress={() => openJob(first)}
    >
      <Text>
        {t(arrival.late ? "navigate.late" : "navigate.reach", { time: formatClock(arrival.eta) })}
      </Text>
    </Row>
  );
}
