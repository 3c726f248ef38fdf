import Row from "components/Row";
import Text from "components/Text";
import type { Job } from "core/api/job";
import type { RouteStop } from "core/api/route";
import { formatPlate } from "core/plate";
import { useOpenJob } from "hooks/job/useOpenJob";
import { useTranslation } from "react-i18next";
import { formatClock, formatSlot } from "utils/format";
import { describePlace } from "utils/jobWords";

/** A place on the route, and the cars that are done there before the partner moves on. */
export interface Stop {
  arrival: RouteStop;
  jobs: Job[];
}

export function stopsOf(route: RouteStop[], jobs: Job[]): Stop[] {
  const stops: Stop[] = [];
  for (const arrival of route) {
    const job = jobs.find(({ assignmentId }) => assignmentId === arrival.assignmentId);
    if (!job) continue;
    const last = stops.at(-1);
    if (last?.jobs[0]?.placeKey === job.placeKey) last.jobs.push(job);
    else stops.push({ arrival, jobs: [job] });
  }
  return stops;
}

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
