import IconEnough from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import Chip from "components/Chip";
import Photo from "components/Photo";
import Text from "components/Text";
import type { PhotoKind } from "core/job/events";
import { MIN_PHOTOS } from "core/job/thresholds";
import type { JobView } from "outbox/types";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { byAngle, nextAngle } from "utils/angles";
import { sendStateOf } from "utils/sendState";
import { FIXED } from "utils/theme";
import AngleGuide from "./AngleGuide";
import JobTimer from "./JobTimer";
import { SendDot } from "./SendMark";

interface Props {
  view: JobView;
  phase: PhotoKind;
  /** How many shots are still being saved. They count only once they are. */
  saving: number;
  /** The picture has too little height for advice. */
  short: boolean;
}

/** The count, the time left, where to stand, and the photos taken so far. */
export default function CameraOverlay({ view, phase, saving, short }: Props) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const { job } = view;
  const taken = byAngle(job, phase);
  const enough = taken.length >= MIN_PHOTOS;
  const count = t(taken.length > MIN_PHOTOS ? "capture.many" : "capture.count", {
    taken: taken.length,
    needed: MIN_PHOTOS,
  });
  const offersDamage = phase === "before" && enough && !taken.some(({ damage }) => damage);
  return (
    <>
      <View style={styles.top}>
        <View style={styles.chips}>
          <View aria-live="polite">
            <Chip
              icon={enough ? IconEnough : IconCamera}
              tone={enough ? "good" : "plain"}
              label={phase === "report" ? t("capture.optional") : count}
            />
          </View>
          {phase === "after" && job.startedAt && <JobTimer brief startedAt={job.startedAt} />}
        </View>
        {phase !== "report" && !short && (
          <AngleGuide job={job} phase={phase} angle={nextAngle(job, phase, saving)} />
        )}
      </View>
      <View>
        {offersDamage && !short && (
          <Text kind="strong" color={FIXED.white} style={styles.hint}>
            {t("capture.damageHint")}
          </Text>
        )}
        <ScrollView
          ref={strip}
          horizontal
          onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
          style={styles.strip}
          contentContainerStyle={styles.thumbs}
        >
          {taken.map((photo) => {
            const state = sendStateOf(view, photo.id);
            const name = t(`photo.${phase}Number`, { number: photo.angle });
            return (
              <Photo
                key={photo.id}
                photo={photo}
                assignmentId={job.assignmentId}
                label={`${name}, ${t(`send.${state}`)}`}
                style={styles.thumb}
              >
                <View style={styles.dot}>
                  <SendDot state={state} />
                </View>
              </Photo>
            );
          })}
          {saving > 0 && (
            <ActivityIndicator
              aria-label={t("capture.saving")}
              color={FIXED.white}
              style={styles.thumb}
            />
          )}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "flex-start", gap: 8, padding: 8 },
  chips: { flex: 1, gap: 6 },
  hint: {
    alignSelf: "flex-start",
    marginHorizontal: 8,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
    overflow: "hidden",
    backgroundColor: FIXED.ink,
  },
  strip: { flexGrow: 0, flexShrink: 0 },
  thumbs: { gap: 8, padding: 8 },
  thumb: { width: 68, height: 68, borderRadius: 12, borderWidth: 2, borderColor: FIXED.white },
  dot: { position: "absolute", right: 1, bottom: 1 },
});
