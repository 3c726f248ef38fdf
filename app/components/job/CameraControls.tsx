import IconNote from "@material-symbols/svg-400/rounded/edit_note.svg";
import IconTorchOff from "@material-symbols/svg-400/rounded/flashlight_off.svg";
import IconTorchOn from "@material-symbols/svg-400/rounded/flashlight_on-fill.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera-fill.svg";
import Icon, { IconDisc } from "components/Icon";
import Tappable from "components/Tappable";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { saveSettings, useSettings } from "state/settings";
import { buttonGuard, createTapGuard } from "state/tapGuard";
import { SIZE, usePalette } from "utils/theme";

interface Props {
  ready: boolean;
  onShoot(): void;
  onNote(): void;
}

export default function CameraControls({ ready, onShoot, onNote }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const torch = useSettings((settings) => settings.torch);
  const [guard] = useState(createTapGuard);
  return (
    <View testID="camera-controls" style={styles.controls}>
      <Tappable
        role="switch"
        aria-label={t("capture.torch")}
        aria-checked={torch}
        onPress={() => guard.admit(() => saveSettings({ torch: !torch }))}
      >
        <IconDisc
          of={torch ? IconTorchOn : IconTorchOff}
          tone={torch ? "warn" : "plain"}
          size={SIZE.button}
        />
      </Tappable>
      <Tappable
        aria-label={t("capture.shutter")}
        disabled={!ready}
        onPress={() => buttonGuard.isPaused() || guard.admit(onShoot)}
        style={[styles.ring, { borderColor: palette.text }]}
      >
        <View style={[styles.shutter, { backgroundColor: ready ? palette.text : palette.line }]}>
          <Icon of={IconCamera} size={32} color={palette.ground} />
        </View>
      </Tappable>
      <Tappable aria-label={t("note.add")} onPress={onNote}>
        <IconDisc of={IconNote} tone="plain" size={SIZE.button} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingTop: 10,
    paddingBottom: 6,
  },
  ring: { padding: 4, borderWidth: 3, borderRadius: 44 },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: "center",
    justifyContent: "center",
  },
});
