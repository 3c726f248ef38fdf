import IconOffline from "@material-symbols/svg-400/rounded/cloud_off.svg";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccountState, useOnline, useSession } from "state/session";
import { FIXED, SIZE } from "utils/theme";
import Icon from "./Icon";
import Text, { Cramped } from "./Text";

function Offline() {
  const { t } = useTranslation();
  const queues = useAccountState() === "partner";
  const otherServer = useSession((session) => session.otherServer);
  return (
    <View style={styles.strip}>
      <Icon of={IconOffline} size={20} color={FIXED.white} />
      <Text kind="strong" color={FIXED.white}>
        {t(otherServer ? "session.otherServer" : queues ? "offline.saved" : "offline.title")}
      </Text>
    </View>
  );
}

export default function OfflineBanner() {
  if (useOnline()) return null;
  return (
    <Cramped>
      <Offline />
    </Cramped>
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
    backgroundColor: FIXED.ink,
  },
});
