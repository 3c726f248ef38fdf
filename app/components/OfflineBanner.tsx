import IconOffline from "@material-symbols/svg-400/rounded/cloud_off.svg";
import { useAccess, useOnline } from "hooks/session";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZE, usePalette } from "utils/theme";
import Icon from "./Icon";
import Text from "./Text";

export default function OfflineBanner() {
  const { t } = useTranslation();
  const { text, ground } = usePalette();
  const queues = useAccess() === "partner";
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.strip, { backgroundColor: text }]}>
      <Icon of={IconOffline} size={20} color={ground} />
      <Text kind="strong" color={ground}>
        {t(queues ? "offline.saved" : "offline.title")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 5,
  },
});
