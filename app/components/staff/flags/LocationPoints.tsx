import MapCard from "components/MapCard";
import Text from "components/Text";
import type { Assignment } from "core/api/flag";
import { distanceM, type Point } from "core/geo";
import { type JudgedFix, judgedFixesOf } from "core/job/judgedFixes";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatClock, formatDistance } from "utils/format";
import { joined } from "utils/joined";
import { distanceBetween, fromPin } from "utils/staffWords";
import { usePalette } from "utils/theme";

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
  const fixes = judgedFixesOf(job.timeline);
  const byDistance = [...job.pings].sort((a, b) => distanceM(a, pin) - distanceM(b, pin));
  const [nearest, farthest] = [byDistance[0], byDistance.at(-1)];

  const describe = ({ fix, stale }: JudgedFix) =>
    fix
      ? joined(
          fromPin(fix, pin),
          t("points.accuracy", { distance: formatDistance(Math.ceil(fix.accuracyM)) }),
          stale && t("points.stale"),
          fix.mocked && t("points.mocked"),
        )
      : t("points.noFix");

  const placed = fixes.filter(({ fix }) => fix);
  const numberOf = (one: JudgedFix) => (one.fix ? `${placed.indexOf(one) + 1}. ` : "");
  const marks = placed.flatMap(({ fix }, index) =>
    fix ? [{ point: fix, label: String(index + 1), color: palette.text }] : [],
  );
  return (
    <>
      <MapCard
        still
        label={t("points.map")}
        height={200}
        pins={[{ point: pin, label: "", color: palette.action }, ...marks]}
        line={job.pings}
      />
      <Text quiet>{t("points.key")}</Text>
      {fixes.map((one, index) => (
        <Legend
          key={index}
          title={numberOf(one) + joined(t(`points.kind.${one.kind}`), formatClock(one.at))}
          text={describe(one)}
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
