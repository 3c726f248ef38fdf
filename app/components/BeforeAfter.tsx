import type { JobPhoto } from "core/api/job";
import { PHASES } from "core/job/events";
import { photosOf } from "core/job/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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

/** Each before photo beside the after photo of the same turn. Until there are both, two to a row. */
export default function BeforeAfter({ photos, caption, ...each }: Props) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  const phases = PHASES.filter((phase) => photosOf({ photos }, phase).length > 0);
  const alone = phases.length === 1;
  return (
    <View style={styles.pair}>
      {phases.map((phase) => (
        <View key={phase} style={styles.phase}>
          <Text kind="strong" style={styles.whole}>
            {t(`photo.${phase}`)}
          </Text>
          {photosOf({ photos }, phase).map((photo, index) => (
            <View key={photo.id} style={alone ? styles.half : styles.whole}>
              <Photo
                {...each}
                photo={photo}
                label={t(`photo.${phase}Number`, { number: index + 1 })}
                style={styles.photo}
              />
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
  whole: { width: "100%" },
  half: { width: "48.8%" },
  photo: { aspectRatio: 4 / 3, marginBottom: 4 },
});
