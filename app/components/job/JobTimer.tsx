import IconTimer from "@material-symbols/svg-400/rounded/timer.svg";
import Icon from "components/Icon";
import Text from "components/Text";
import { MIN_JOB_MS } from "core/job/thresholds";
import { type Instant, MINUTE_MS, SECOND_MS } from "core/time";
import { useNow } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZE, usePalette } from "utils/theme";

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, "0");

export default function JobTimer({ startedAt }: { startedAt: Instant }) {
  const { t } = useTranslation();
  const ms = Math.max(0, useNow(SECOND_MS) - Date.parse(startedAt));
  const early = ms < MIN_JOB_MS;
  const { ink, fill } = usePalette()[early ? "plain" : "good"];
  const minutes = ms / MINUTE_MS;
  const clock = [minutes >= 60 && Math.floor(minutes / 60), twoDigits(minutes % 60)];
  return (
    <View role="timer" style={[styles.timer, { backgroundColor: fill }]}>
      <Icon of={IconTimer} color={ink} />
      <Text kind="title" color={ink} style={styles.clock}>
        {[...clock.filter(Boolean), twoDigits((ms / SECOND_MS) % 60)].join(":")}
      </Text>
      <Text color={ink}>
        {t(early ? "job.timerEarly" : "job.timerEnough", { minutes: MIN_JOB_MS / MINUTE_MS })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: SIZE.corner,
  },
  clock: { fontVariant: ["tabular-nums"], flexGrow: 1, flexShrink: 0 },
});
