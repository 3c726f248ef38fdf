import IconSeen from "@material-symbols/svg-400/rounded/where_to_vote.svg";
import Icon from "components/Icon";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { FIX_MAX_AGE_MS } from "core/job/thresholds";
import { toInstant } from "core/time";
import { useMinute } from "hooks/useNow";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ageMs } from "state/position";
import { useSession } from "state/session";
import { formatClock } from "utils/format";
import { usePalette } from "utils/theme";

/** With no GPS, says that the fix at the gate covers this car. */
export default function GateLine({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { quiet } = usePalette();
  const outbox = useSession((session) => session.account?.outbox);
  // The fix grows old with no event to say so.
  useMinute();
  const time = useOutbox(() => {
    const fix = outbox?.lastFixFor(job.assignmentId);
    if (!outbox || !fix || ageMs(fix) <= FIX_MAX_AGE_MS) return null;
    return formatClock(toInstant(outbox.now() - ageMs(fix)));
  });
  if (!time) return null;
  return (
    <View style={styles.line}>
      <Icon of={IconSeen} size={20} color={quiet} />
      <Text quiet>{t("gate.seen", { time })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", alignItems: "center", gap: 6 } });
