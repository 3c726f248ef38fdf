import IconExternal from "@material-symbols/svg-400/rounded/open_in_new.svg";
import Button from "components/Button";
import UrgentBanner from "components/inbox/UrgentBanner";
import WithJob from "components/job/WithJob";
import { Section } from "components/Layout";
import MapCard from "components/MapCard";
import StopRow from "components/navigate/StopRow";
import Plate from "components/Plate";
import Screen from "components/Screen";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { distanceM } from "core/geo";
import { isUnfinished, pinOf } from "core/job/progress";
import { MINUTE_MS } from "core/time";
import { openExternalMaps } from "device/links";
import { useOpenJob } from "hooks/job/useOpenJob";
import { useWarmFix } from "hooks/job/useWarmFix";
import { useRoute } from "hooks/navigate/useRoute";
import { useJobs, useOutbox } from "hooks/useOutbox";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { recentFix, usePosition } from "state/position";
import type { ScreenProps } from "types";
import { formatDistance, formatDuration } from "utils/format";
import { stopsOf } from "utils/stops";
import { usePalette } from "utils/theme";

/** So near that an estimate, which allows for setting off and parking, would be silly. */
const THERE_M = 50;

function Navigate({ job }: { job: Job }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const openJob = useOpenJob();
  const tracking = useOutbox((state) => state.tracking !== null);
  const position = usePosition(recentFix);
  const { direct, ...route } = useRoute(job);
  const jobs = useJobs().map((view) => view.job);
  useWarmFix();

  // Nobody should drive on to a job that has been cancelled. Its page says why.
  useEffect(() => {
    if (!isUnfinished(job)) openJob(job);
  }, [job, openJob]);

  const stops = stopsOf(route.stops, jobs);
  const pin = pinOf(job);
  const ordered = stops.length > 1 && stops.some((stop) => stop.jobs.includes(job));
  // A place that is visited twice has one pin, with the number of its first visit.
  const places = stops.map((stop) => stop.jobs[0]!.placeKey);
  const numbered = stops
    .map(({ arrival }, index) => ({
      point: arrival,
      label: `${index + 1}`,
      color: places[index] === job.placeKey ? palette.action : palette.quiet,
    }))
    .filter((_, index) => places.indexOf(places[index]!) === index);
  const alone = pin ? [{ point: pin, label: "", color: palette.action }] : [];
  const ahead = ordered ? route.line.slice(route.from ? 1 : 0) : pin ? [pin] : [];
  const metres = position && pin ? distanceM(position, pin) : null;
  const headline = !direct
    ? t(tracking ? "navigate.locating" : "navigate.offDuty")
    : metres !== null && metres <= THERE_M
      ? t("navigate.there")
      : t("navigate.eta", { time: formatDuration(direct.travelMinutes * MINUTE_MS) });

  return (
    <Screen
      noKeyboard
      title={t("job.navigate")}
      news={<UrgentBanner />}
      footer={
        pin && (
          <Button
            icon={IconExternal}
            label={t("navigate.external")}
            onPress={() => openExternalMaps(pin)}
          />
        )
      }
    >
      <MapCard
        height={250}
        label={t("navigate.map")}
        pins={ordered ? numbered : alone}
        position={position}
        line={position ? [position, ...ahead] : ahead}
      />
      <Text kind="heading">{headline}</Text>
      {metres !== null && (
        <Text quiet>{t("navigate.straight", { distance: formatDistance(metres) })}</Text>
      )}
      {job.siteName ? <Text kind="strong">{job.siteName}</Text> : <Plate small plate={job.plate} />}
      <Text selectable>{job.address}</Text>
      {stops.length > 1 && (
        <Section title={t("navigate.order")}>
          {stops.map((stop, index) => (
            <StopRow key={stop.arrival.assignmentId} stop={stop} number={index + 1} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export default function NavigateScreen({ route }: ScreenProps<"Navigate">) {
  return (
    <WithJob assignmentId={route.params.assignmentId}>
      {({ job }) => <Navigate job={job} />}
    </WithJob>
  );
}
