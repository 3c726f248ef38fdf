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
  /** What to show under each photo. */
  caption?(photo: JobPhoto): ReactNode;
}

/** Each before photo beside the after photo that was taken in the same turn. */
export default function BeforeAfter({ photos, full, caption }: Props) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View style={styles.pair}>
      {PHASES.map((phase) => (
        <View key={phase} style={styles.column}>
          <Text kind="strong">{t(`photo.${phase}`)}</Text>
          {photosOf({ photos }, phase).map((photo, index) => (
            <View key={photo.id} style={styles.item}>
              <Photo
                photo={photo}
                full={full}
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
  column: { flex: 1, gap: 8 },
  item: { gap: 2 },
  photo: { aspectRatio: 4 / 3 },
});
