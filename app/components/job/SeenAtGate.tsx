import IconSeen from "@material-symbols/svg-400/rounded/where_to_vote.svg";
import Icon from "components/Icon";
import Text from "components/Text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";

/** Tells the partner that the cars here can be done with no GPS. */
export default function SeenAtGate({ time }: { time: string }) {
  const { t } = useTranslation();
  const { good } = usePalette();
  return (
    <View style={styles.line}>
      <Icon of={IconSeen} size={20} color={good.ink} />
      <Text color={good.ink}>{t("gate.seen", { time })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", alignItems: "center", gap: 6 } });
