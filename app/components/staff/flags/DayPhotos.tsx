import IconDamage from "@material-symbols/svg-400/rounded/car_crash.svg";
import IconLook from "@material-symbols/svg-400/rounded/visibility.svg";
import BeforeAfter from "components/BeforeAfter";
import Chip from "components/Chip";
import { Line } from "components/Layout";
import Photo from "components/Photo";
import Text from "components/Text";
import type { JobPhoto } from "core/api/job";
import { photosOf } from "core/job/progress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

interface Props {
  photos: JobPhoto[];
  /** Whole photos across the page, in place of thumbnails. */
  full?: boolean;
  caption?(photo: JobPhoto): ReactNode;
}

/** A job's photos for staff, each with its damage mark and any doubt about it. */
export default function DayPhotos({ photos, full, caption }: Props) {
  const { t } = useTranslation("staff");
  const reported = photosOf({ photos }, "report");
  const under = (photo: JobPhoto) => (
    <>
      {photo.damage && <Chip icon={IconDamage} tone="warn" label={t("job.damage")} />}
      {photo.doubt && <Chip icon={IconLook} tone="warn" label={t(`doubt.photo.${photo.doubt}`)} />}
      {caption?.(photo)}
    </>
  );
  return (
    <View style={[styles.all, !full && styles.small]}>
      <BeforeAfter
        full={full}
        photos={photos.filter(({ phase }) => phase !== "report")}
        caption={under}
      />
      {reported.length > 0 && (
        <>
          <Text kind="strong">{t("job.reportPhotos")}</Text>
          <Line style={styles.top}>
            {reported.map((photo) => (
              <View key={photo.id} style={styles.half}>
                <Photo
                  full={full}
                  photo={photo}
                  label={t("job.reportPhotos")}
                  style={styles.photo}
                />
                {under(photo)}
              </View>
            ))}
          </Line>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: 8 },
  // Any wider, and a card would not fit a desktop window.
  small: { maxWidth: 400 },
  top: { alignItems: "flex-start" },
  half: { width: "48%" },
  photo: { aspectRatio: 4 / 3, marginBottom: 4 },
});
