import Text from "components/Text";
import { isUnfinished } from "core/job/progress";
import { dateOf, type LocalDate } from "core/time";
import Toggle from "device/Toggle";
import { useOutbox } from "hooks/useOutbox";
import type { JobView } from "outbox/types";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { switchDuty } from "state/duty";
import { useLocationSharing } from "state/locationSharing";
import { serverNow } from "state/session";
import { createTapGuard } from "state/tapGuard";
import { formatClock } from "utils/format";
import { SIZE, usePalette } from "utils/theme";

/** Whether several cars are still to do at one place that day. */
function hasRoundOn(date: LocalDate, jobs: JobView[]): boolean {
  const toDo = jobs.filter(({ job }) => job.date === date && isUnfinished(job) && !job.cannotDoAt);
  return new Set(toDo.map(({ job }) => `${job.lat},${job.lng}`)).size < toDo.length;
}

export default function DutyCard() {
  const { t } = useTranslation();
  const palette = usePalette();
  const since = useOutbox((state) => state.dutyStartAt);
  const inJob = useOutbox((state) => state.tracking === "job");
  const sharing = useLocationSharing((location) => location.running) && inJob;
  const hasRound = useOutbox((state) => hasRoundOn(dateOf(serverNow()), state.jobs));
  const [guard] = useState(createTapGuard);
  const onDuty = since !== null;
  const ink = onDuty ? palette.good.ink : palette.text;
  const change = () => guard.admit(() => switchDuty(!onDuty));
  const hint = sharing ? "duty.stillSharing" : hasRound ? "duty.beforeRamp" : "duty.hint";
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
        <Text color={ink}>{since ? t("duty.since", { time: formatClock(since) }) : t(hint)}</Text>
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
