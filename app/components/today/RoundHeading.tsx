import { Line } from "components/Layout";
import Text from "components/Text";
import { formatRupees } from "core/money";
import type { LocalDate } from "core/time";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate } from "utils/format";
import { describePlace } from "utils/jobWords";
import { progressOf, type Round } from "utils/schedule";

interface Props {
  round: Round;
  /** Given where the part of Today that holds the round does not say it. */
  date?: LocalDate;
}

/** A round's place, said once, and how far the round has come. */
export default function RoundHeading({ round, date }: Props) {
  const { t } = useTranslation();
  const { name, address } = describePlace(round.map(({ job }) => job));
  const { done, total, paise } = progressOf(round);
  const detail = [date && formatDate(date), address].filter(Boolean).join(" · ");
  return (
    <View>
      <Line spread style={styles.top}>
        <Text kind="strong" role="heading" aria-level={2} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text kind="strong">{t("today.progress", { done, total, pay: formatRupees(paise) })}</Text>
      </Line>
      {detail ? (
        <Text quiet numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ top: { rowGap: 0 }, name: { flexGrow: 1, flexBasis: "45%" } });
