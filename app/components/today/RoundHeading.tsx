import SeenAtGate from "components/job/SeenAtGate";
import { Line } from "components/Layout";
import Text from "components/Text";
import { formatRupees } from "core/money";
import { isToDo } from "core/route/visits";
import { useSeenAtGate } from "hooks/job/useSeenAtGate";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate } from "utils/format";
import { describePlace } from "utils/jobWords";
import { joined } from "utils/joined";
import { progressOf, type Round } from "utils/schedule";

interface Props {
  round: Round;
  /** Shows the date, where the part of Today that holds the round does not say it. */
  dated: boolean;
}

/** A round's place, said once, and how far the round has come. */
export default function RoundHeading({ round, dated }: Props) {
  const { t } = useTranslation();
  const { name, address } = describePlace(round.map(({ job }) => job));
  const { done, total, paise } = progressOf(round);
  const first = round[0]!.job;
  const detail = joined(dated && formatDate(first.date), address);
  const isDue = useToday() === first.date && isToDo(first);
  const lastSeenAt = useSeenAtGate(first.assignmentId);
  // At the place, the address gives up its line to the sign that it is safe to go down the ramp.
  const seenAt = isDue && lastSeenAt;
  return (
    <View>
      <Line spread style={styles.top}>
        <Text kind="strong" role="heading" aria-level={2} numberOfLines={1} style={styles.name}>
          {seenAt ? (first.siteName ?? address) : name}
        </Text>
        <Text kind="strong">{t("today.progress", { done, total, pay: formatRupees(paise) })}</Text>
      </Line>
      {seenAt && <SeenAtGate time={seenAt} />}
      {!seenAt && detail !== "" && (
        <Text quiet numberOfLines={1}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ top: { rowGap: 0 }, name: { flexGrow: 1, flexBasis: "45%" } });
