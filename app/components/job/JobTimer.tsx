import IconEnough from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconTimer from "@material-symbols/svg-400/rounded/timer.svg";
import Chip from "components/Chip";
import { MIN_JOB_MS } from "core/job/thresholds";
import { type Instant, MINUTE_MS, SECOND_MS } from "core/time";
import { useNow } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDuration } from "utils/format";

/** How long is left until Complete holds no pay, and after that how long the job has taken. */
export default function JobTimer({ startedAt, brief }: { startedAt: Instant; brief?: boolean }) {
  const { t } = useTranslation();
  const ms = Math.max(0, useNow(SECOND_MS) - Date.parse(startedAt));
  const leftS = Math.ceil((MIN_JOB_MS - ms) / SECOND_MS);
  const left = `${Math.floor(leftS / 60)}:${String(leftS % 60).padStart(2, "0")}`;
  const minutes = MIN_JOB_MS / MINUTE_MS;
  return (
    <View role="timer">
      {leftS > 0 ? (
        <Chip
          icon={IconTimer}
          tone="warn"
          label={t(brief ? "job.timeLeftBrief" : "job.timeLeft", { left, minutes })}
        />
      ) : (
        <Chip
          icon={IconEnough}
          tone="good"
          label={t("job.timeTaken", { time: formatDuration(ms) })}
        />
      )}
    </View>
  );
}
