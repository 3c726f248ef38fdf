import IconUrgent from "@material-symbols/svg-400/rounded/campaign.svg";
import IconNext from "@material-symbols/svg-400/rounded/chevron_right.svg";
import Icon from "components/Icon";
import Tappable from "components/Tappable";
import Text from "components/Text";
import type { Message } from "core/api/message";
import { useUrgentMessage } from "hooks/inbox/useInbox";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ViewStyle } from "react-native";
import { SIZE, usePalette } from "utils/theme";

interface Props {
  style?: ViewStyle;
}

function Urgent({ message: { id, title }, style }: Props & { message: Message }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { ink, fill } = usePalette().bad;
  return (
    <Tappable
      onPress={() => navigation.navigate("Message", { id })}
      style={[styles.strip, { backgroundColor: fill }, style]}
    >
      <Icon of={IconUrgent} color={ink} />
      <Text kind="strong" color={ink} numberOfLines={2} style={styles.title}>
        {t("inbox.urgentBanner", { title })}
      </Text>
      <Icon of={IconNext} color={ink} />
    </Tappable>
  );
}

/** Stays until the message has been opened, or its job is closed. */
export default function UrgentBanner({ style }: Props) {
  const message = useUrgentMessage();
  return message && <Urgent message={message} style={style} />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 6,
  },
  title: { flex: 1 },
});
