import IconDamage from "@material-symbols/svg-400/rounded/car_crash.svg";
import type { JobPhoto } from "core/api/job";
import { PHASES } from "core/job/events";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { byAngle } from "utils/angles";
import Chip from "./Chip";
import Photo from "./Photo";
import Text from "./Text";

interface Props {
  photos: JobPhoto[];
  full?: boolean;
  /** Lets an enlarged photo be removed from this job. */
  assignmentId?: string;
  /** What to show under each photo. */
  caption?(photo: JobPhoto): ReactNode;
}

/** Each before photo beside the after photo of the same angle. Until there are both, two to a row. */
export default function BeforeAfter({ photos, caption, ...each }: Props) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  const phases = [...PHASES, "report" as const].filter(
    (phase) => byAngle({ photos }, phase).length > 0,
  );
  const alone = phases.length === 1;
  return (
    <View style={styles.pair}>
      {phases.map((phase) => (
        <View key={phase} style={styles.phase}>
          <Text kind="strong" style={styles.whole}>
            {t(`photo.${phase}`)}
          </Text>
          {byAngle({ photos }, phase).map((photo) => (
            <View key={photo.id} style={alone ? styles.half : styles.whole}>
              <Photo
                {...each}
                photo={photo}
                label={t(`photo.${phase}Number`, { number: photo.angle })}
                style={styles.photo}
              />
              {photo.damage && <Chip icon={IconDamage} tone="warn" label={t("photo.damage")} />}
              {caption?.(photo)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 8 },
  phase: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 8,
  },
  whole: { width: "100%", gap: 4 },
  half: { width: "48.8%", gap: 4 },
  photo: { aspectRatio: 4 / 3 },
});
