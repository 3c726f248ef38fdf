import MapCard from "components/MapCard";
import Text from "components/Text";
import type { Assignment } from "core/api/flag";
import { distanceM, type Point } from "core/geo";
import type { Fix } from "core/job/events";
import { isFresh } from "core/job/flags";
import type { Instant } from "core/time";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDistance } from "utils/format";
import { distanceBetween, fromPin, joined } from "utils/staffWords";
import { usePalette } from "utils/theme";

const STEPS = ["arrive", "complete"] as const;

/** The tap that counted. Late work has none that was applied, so its last one stands. */
function tapOf({ timeline }: Assignment, type: (typeof STEPS)[number]) {
  const taps = timeline.flatMap(({ event, outcome }) =>
    event.type === type ? [{ type, at: event.at, fix: event.fix, outcome }] : [],
  );
  return (
    taps.find(({ outcome }) => outcome === "applied") ??
    taps.filter(({ outcome }) => outcome === "assignment_ended").at(-1)
  );
}

function Legend({ title, text }: { title: string; text: string }) {
  return (
    <View>
      <Text kind="strong">{title}</Text>
      <Text quiet>{text}</Text>
    </View>
  );
}

export default function LocationPoints({ job, pin }: { job: Assignment; pin: Point }) {
  const { t } = useTranslation("staff");
  const palette = usePalette();
  const taps = STEPS.flatMap((type) => tapOf(job, type) ?? []);
  const byDistance = [...job.pings].sort((a, b) => distanceM(a, pin) - distanceM(b, pin));
  const [nearest, farthest] = [byDistance[0], byDistance.at(-1)];

  const describe = (fix: Fix, tappedAt: Instant) =>
    joined(
      fromPin(fix, pin),
      t("points.accuracy", { distance: formatDistance(Math.ceil(fix.accuracyM)) }),
      !isFresh(fix, tappedAt) && t("points.stale"),
      fix.mocked && t("points.mocked"),
    );

  const marks = taps.flatMap(({ fix }, index) =>
    fix ? [{ point: fix, label: String(index + 1), color: palette.text }] : [],
  );
  return (
    <>
      <MapCard
        still
        label={t("points.map")}
        height={200}
        pins={[...marks, { point: pin, label: "", color: palette.action }]}
        line={job.pings}
      />
      <Text quiet>{t("points.key")}</Text>
      {taps.map(({ type, fix, at }, index) => (
        <Legend
          key={type}
          title={`${index + 1}. ${t(`timeline.${type}`)}`}
          text={fix ? describe(fix, at) : t("points.noFix")}
        />
      ))}
      <Legend
        title={t("points.pings", { number: job.pings.length })}
        text={
          nearest && farthest
            ? t("points.pingRange", {
                nearest: distanceBetween(nearest, pin),
                farthest: distanceBetween(farthest, pin),
              })
            : t("points.noPings")
        }
      />
    </>
  );
}
