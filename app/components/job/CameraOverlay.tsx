import IconEnough from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import Chip from "components/Chip";
import Photo from "components/Photo";
import Text from "components/Text";
import type { Phase } from "core/job/events";
import { photosOf } from "core/job/progress";
import { MIN_PHOTOS } from "core/job/thresholds";
import type { JobView } from "outbox/types";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { sendStateOf } from "utils/sendState";
import { FIXED } from "utils/theme";
import { SendDot } from "./SendMark";

interface Props {
  view: JobView;
  phase: Phase;
  /** How many shots are still being saved. They count only once they are. */
  saving: number;
  /** The picture has too little height for the photo to match. */
  short: boolean;
}

/** The count, the before photo to match, and the photos taken so far. */
export default function CameraOverlay({ view, phase, saving, short }: Props) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const { job } = view;
  const taken = photosOf(job, phase);
  const count = taken.length;
  const enough = count >= MIN_PHOTOS;
  const match = phase === "after" && !short ? photosOf(job, "before")[count + saving] : undefined;
  return (
    <>
      <View style={styles.top}>
        <View aria-live="polite" style={styles.count}>
          <Chip
            icon={enough ? IconEnough : IconCamera}
            tone={enough ? "good" : "plain"}
            label={t(count > MIN_PHOTOS ? "capture.many" : "capture.count", {
              taken: count,
              needed: MIN_PHOTOS,
            })}
          />
        </View>
        {match && (
          <View style={styles.match}>
            <Photo
              photo={match}
              label={t("photo.beforeNumber", { number: count + saving + 1 })}
              style={styles.matchPhoto}
            />
            <Text kind="strong" centred color={FIXED.white}>
              {t("capture.sameAngle")}
            </Text>
          </View>
        )}
      </View>
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
        style={styles.strip}
        contentContainerStyle={styles.thumbs}
      >
        {taken.map((photo, index) => {
          const state = sendStateOf(view, photo.id);
          const name = t(`photo.${phase}Number`, { number: index + 1 });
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
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "flex-start", gap: 8, padding: 8 },
  count: { flex: 1 },
  match: { width: 124, padding: 4, borderRadius: 14, backgroundColor: FIXED.ink },
  matchPhoto: { aspectRatio: 4 / 3 },
  strip: { flexGrow: 0, flexShrink: 0 },
  thumbs: { gap: 8, padding: 8 },
  thumb: { width: 68, height: 68, borderRadius: 12, borderWidth: 2, borderColor: FIXED.white },
  dot: { position: "absolute", right: 1, bottom: 1 },
});
