import IconDenied from "@material-symbols/svg-400/rounded/no_photography.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import Hero from "components/Hero";
import { Loading } from "components/ReadState";
import { Cramped } from "components/Text";
import { SECOND_MS } from "core/time";
import { useCameraPermission } from "device/camera";
import { canOpenSettings, openSettings } from "device/links";
import Viewfinder, { type ViewfinderHandle } from "device/Viewfinder";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { FIXED, SIZE } from "utils/theme";

/** A camera that has not opened by then may never say so. */
const OPENING_MS = 10 * SECOND_MS;

interface Props {
  camera: Ref<ViewfinderHandle>;
  torch: boolean;
  /** Laid over the picture. */
  overlay: ReactNode;
  /** Takes its room from the picture, so that the shutter never moves. */
  message: ReactNode;
  /** Goes under the picture, and is told whether a photo can be taken yet. */
  controls(ready: boolean): ReactNode;
}

/** The live picture, or why there is none and what to do about it. */
export default function CameraPane({ camera, torch, overlay, message, controls }: Props) {
  const { t } = useTranslation();
  const { permission, ask } = useCameraPermission();
  const [state, setState] = useState<"opening" | "slow" | "ready" | "failed">("opening");
  const [tries, setTries] = useState(0);
  const opening = state === "opening" && permission === "granted";
  useEffect(() => {
    const timer = opening ? setTimeout(() => setState("slow"), OPENING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [opening]);

  function tryAgain() {
    setState("opening");
    setTries(tries + 1);
    ask();
  }

  if (permission === "checking") return <Loading />;
  if (permission === "denied" || state === "failed") {
    const cause = permission === "denied" ? "denied" : "failed";
    const how = cause === "denied" && !canOpenSettings ? ` ${t("capture.allowInBrowser")}` : "";
    return (
      <View style={styles.problem}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.explanation}>
          <Hero
            icon={IconDenied}
            tone="warn"
            title={t(`capture.${cause}`)}
            text={t(`capture.${cause}Text`) + how}
          />
          {message}
        </ScrollView>
        <Cramped>
          {cause === "denied" && canOpenSettings ? (
            <Button
              kind="outline"
              label={t("common.openSettings")}
              onPress={() => openSettings()}
            />
          ) : (
            <Button kind="outline" label={t("common.tryAgain")} onPress={tryAgain} />
          )}
        </Cramped>
      </View>
    );
  }
  const shownMessage =
    state === "slow" ? (
      <Banner alert title={t("capture.failed")}>
        <Button small kind="outline" label={t("common.tryAgain")} onPress={tryAgain} />
      </Banner>
    ) : (
      message
    );
  return (
    <Cramped>
      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <Viewfinder
            key={tries}
            ref={camera}
            torch={torch}
            onReady={() => setState("ready")}
            onError={() => setState("failed")}
          />
        </View>
        {overlay}
      </View>
      {shownMessage ? <View style={styles.message}>{shownMessage}</View> : null}
      {controls(state === "ready")}
    </Cramped>
  );
}

const styles = StyleSheet.create({
  problem: { flex: 1, gap: 8, paddingHorizontal: SIZE.gutter },
  explanation: { flexGrow: 1, gap: 8 },
  message: { gap: 8, margin: 8, marginBottom: 0 },
  picture: {
    flex: 1,
    justifyContent: "space-between",
    marginHorizontal: 8,
    borderRadius: SIZE.corner,
    overflow: "hidden",
    backgroundColor: FIXED.black,
  },
});
