import IconExternal from "@material-symbols/svg-400/rounded/open_in_new.svg";
import Button from "components/Button";
import UrgentBanner from "components/inbox/UrgentBanner";
import WithJob from "components/job/WithJob";
import { Section } from "components/Layout";
import MapCard from "components/MapCard";
import Plate from "components/Plate";
import Row from "components/Row";
import Screen from "components/Screen";
import Text from "components/Text";
import type { Job } from "core/api/job";
import type { RouteStop } from "core/api/route";
import { distanceM } from "core/geo";
import { pinOf } from "core/job/progress";
import { formatPlate } from "core/plate";
import { MINUTE_MS } from "core/time";
import { openExternalMaps } from "device/links";
import { useWarmFix } from "hooks/job/useWarmFix";
import { useNav } from "hooks/useNav";
import { useJob } from "hooks/useOutbox";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import { usePosition } from "state/position";
import { useOnline } from "state/session";
import type { ScreenProps } from "types";
import { formatClock, formatDistance, formatDuration, formatSlot } from "utils/format";
import { usePalette } from "utils/theme";

function Stop({ stop, number }: { stop: RouteStop; number: number }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { assignmentId } = stop;
  const job = useJob(assignmentId)?.job;
  if (!job) return null;
  return (
    <Row
      title={`${number}. ${formatPlate(job.plate)}`}
      detail={formatSlot(job)}
      onPress={() => navigation.popTo("Job", { assignmentId })}
    >
      <Text>
        {t(stop.late ? "navigate.late" : "navigate.reach", { time: formatClock(stop.eta) })}
      </Text>
    </Row>
  );
}

function Navigate({ job }: { job: Job }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const online = useOnline();
  const fix = usePosition((known) => known.fix);
  useWarmFix();
  // Rounded to about 100 m, so that the route is read again as the partner moves and not at each fix.
  const query = {
    bookingId: job.id,
    lat: fix && Number(fix.lat.toFixed(3)),
    lng: fix && Number(fix.lng.toFixed(3)),
  };
  const read = useRead("GET /route", { query, keepLast: true, everyMs: MINUTE_MS });
  const { stops = [], direct, from, line = [] } = read.data ?? {};
  const pin = pinOf(job);
  const position = fix ?? from;
  const ordered = stops.length > 1 && stops.some((stop) => stop.bookingId === job.id);
  const colorOf = (id: string) => (id === job.id ? palette.action : palette.quiet);
  const pins = ordered
    ? stops.map((point, index) => ({
        point,
        label: `${index + 1}`,
        color: colorOf(point.bookingId),
      }))
    : pin
      ? [{ point: pin, label: "", color: palette.action }]
      : [];
  const fromHere = from && position ? [position, ...line.slice(1)] : line;
  const straight = position && pin ? [position, pin] : [];
  const noEta =
    read.isPending && online ? "common.loading" : read.data ? "offers.locating" : "navigate.noEta";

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
        pins={pins}
        position={position}
        line={ordered ? fromHere : straight}
      />
      <Text kind="heading">
        {direct
          ? t("navigate.eta", { time: formatDuration(direct.travelMinutes * MINUTE_MS) })
          : t(noEta)}
      </Text>
      {position && pin && (
        <Text quiet>
          {t("navigate.straight", { distance: formatDistance(distanceM(position, pin)) })}
        </Text>
      )}
      <Plate small plate={job.plate} />
      <Text selectable>{job.address}</Text>
      {stops.length > 1 && (
        <Section title={t("navigate.order")}>
          {stops.map((stop, index) => (
            <Stop key={stop.assignmentId} stop={stop} number={index + 1} />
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
