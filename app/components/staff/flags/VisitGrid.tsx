import Photo from "components/Photo";
import Tappable from "components/Tappable";
import Text from "components/Text";
import type { FlaggedJob } from "core/api/flag";
import { PHASES } from "core/job/events";
import { photosOf } from "core/job/progress";
import { MIN_PHOTOS } from "core/job/thresholds";
import { formatPlate } from "core/plate";
import { useNav } from "hooks/useNav";
import { useWide } from "hooks/useWide";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";

const CELLS = Array.from({ length: MIN_PHOTOS }, (_, index) => index);

function Headings() {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.cell} />
      {PHASES.map((phase) => (
        <Text key={phase} quiet style={styles.phase}>
          {t(`photo.${phase}`)}
        </Text>
      ))}
    </>
  );
}

function Car({ job }: { job: FlaggedJob }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { action } = usePalette();
  const plate = formatPlate(job.plate);
  return (
    <>
      <Tappable
        aria-label={plate}
        onPress={() => navigation.navigate("Booking", { bookingId: job.bookingId })}
        style={[styles.cell, styles.plate]}
      >
        <Text kind="strong" color={action}>
          {useWide() ? plate : job.plate.slice(-4)}
        </Text>
      </Tappable>
      {PHASES.flatMap((phase) =>
        CELLS.map((index) => {
          const photo = photosOf(job, phase)[index];
          const label = `${plate}: ${t(`photo.${phase}Number`, { number: index + 1 })}`;
          return (
            <View key={phase + index} style={styles.cell}>
              {photo && <Photo photo={photo} label={label} style={styles.photo} />}
            </View>
          );
        }),
      )}
    </>
  );
}

/** A line for each car: its plate, which opens the job, and two photos from before and after. */
export default function VisitGrid({ jobs }: { jobs: FlaggedJob[] }) {
  const wide = useWide();
  const line = [styles.line, wide && styles.half];
  return (
    <View style={styles.grid}>
      <View style={line}>
        <Headings />
      </View>
      {wide && (
        <View aria-hidden style={line}>
          <Headings />
        </View>
      )}
      {jobs.map((job) => (
        <View key={job.assignmentId} style={line}>
          <Car job={job} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 4 },
  line: { width: "100%", flexDirection: "row", gap: 4 },
  half: { width: "49%" },
  cell: { flex: 1 },
  phase: { flex: MIN_PHOTOS },
  plate: { justifyContent: "center" },
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: 8 },
});
