import Text from "components/Text";
import Toggle from "device/Toggle";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { switchDuty } from "state/duty";
import { useLocationSharing } from "state/locationSharing";
import { formatClock } from "utils/format";
import { SIZE, usePalette } from "utils/theme";

export default function DutyCard() {
  const { t } = useTranslation();
  const palette = usePalette();
  const since = useOutbox((state) => state.dutyStartAt);
  const inJob = useOutbox((state) => state.tracking === "job");
  const sharing = useLocationSharing((location) => location.running) && inJob;
  const onDuty = since !== null;
  const ink = onDuty ? palette.good.ink : palette.text;
  const change = () => void switchDuty(!onDuty);
  return (
    // The whole card takes the tap. Screen readers get the switch alone.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={change}
      style={[styles.card, { backgroundColor: onDuty ? palette.good.fill : palette.card }]}
    >
      <View style={styles.words}>
        <Text kind="heading" color={ink}>
          {t(onDuty ? "duty.on" : "duty.off")}
        </Text>
        <Text color={ink}>
          {since
            ? t("duty.since", { time: formatClock(since) })
            : t(sharing ? "duty.stillSharing" : "duty.hint")}
        </Text>
      </View>
      <Toggle
        label={t("duty.on")}
        value={onDuty}
        onChange={change}
        colors={{ on: palette.action, off: palette.quiet, thumb: palette.ground }}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SIZE.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 10,
    borderRadius: SIZE.corner,
  },
  words: { flex: 1 },
});
