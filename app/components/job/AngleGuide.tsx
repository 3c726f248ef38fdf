import Photo from "components/Photo";
import Text from "components/Text";
import type { Job } from "core/api/job";
import type { Phase } from "core/job/events";
import { photosOf } from "core/job/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { FIXED, PALETTES } from "utils/theme";

const MARK = PALETTES.dark.action;

/** A car from above, with where to stand and the two sides that are seen from there. */
function Corner({ opposite }: { opposite: boolean }) {
  return (
    <Svg width={116} height={72} aria-hidden>
      <Rect x={28} y={21} width={60} height={30} rx={10} fill={FIXED.white} />
      <Path d="M43 25h8v22h-8q-4 -11 0 -22M70 26h6q2 10 0 20h-6" fill={FIXED.ink} />
      <G transform={opposite ? "rotate(180 58 36)" : undefined}>
        <Path d="M22 23v20q0 14 14 14h50" fill="none" stroke={MARK} strokeWidth={3} />
        <Circle cx={11} cy={63} r={7} fill={MARK} />
      </G>
    </Svg>
  );
}

function Frame({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.frame}>
      {children}
      <Text kind="strong" centred color={FIXED.white}>
        {label}
      </Text>
    </View>
  );
}

/** Two opposite corners show all four sides. An after photo repeats its before photo's angle. */
export default function AngleGuide({
  job,
  phase,
  angle,
}: {
  job: Job;
  phase: Phase;
  angle: number;
}) {
  const { t } = useTranslation();
  if (phase === "before") {
    if (angle > 2) return null;
    return (
      <Frame label={t(angle === 1 ? "capture.frontCorner" : "capture.oppositeCorner")}>
        <Corner opposite={angle === 2} />
      </Frame>
    );
  }
  const match = photosOf(job, "before").find((photo) => photo.angle === angle);
  if (!match) return null;
  return (
    <Frame label={t("capture.sameAngle")}>
      <Photo
        photo={match}
        label={t("photo.beforeNumber", { number: angle })}
        style={styles.photo}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { width: 124, padding: 4, borderRadius: 14, backgroundColor: FIXED.ink },
  photo: { aspectRatio: 4 / 3 },
});
