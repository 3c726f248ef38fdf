import IconOff from "@material-symbols/svg-400/rounded/error.svg";
import IconDone from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconNoSignal from "@material-symbols/svg-400/rounded/cloud_off.svg";
import IconWaiting from "@material-symbols/svg-400/rounded/schedule.svg";
import IconInTouch from "@material-symbols/svg-400/rounded/wifi.svg";
import type { ChipLook } from "components/Chip";
import Icon from "components/Icon";
import Text from "components/Text";
import type { PartnerDay } from "core/api/day";
import { StyleSheet, View } from "react-native";
import { contactWords } from "utils/dayWords";
import { usePalette } from "utils/theme";

const LOOKS: Record<PartnerDay["contact"], ChipLook> = {
  finished: { icon: IconDone, tone: "good" },
  not_due: { icon: IconWaiting, tone: "plain" },
  never_on_duty: { icon: IconOff, tone: "bad" },
  went_off_duty: { icon: IconOff, tone: "bad" },
  in_touch: { icon: IconInTouch, tone: "plain" },
  no_signal_since_gate: { icon: IconNoSignal, tone: "plain" },
  no_signal: { icon: IconNoSignal, tone: "warn" },
};

/** Lighter than a chip, so that two lines of it fit a table's row. */
export default function Contact({ day }: { day: PartnerDay }) {
  const { icon, tone } = LOOKS[day.contact];
  const { ink } = usePalette()[tone];
  return (
    <View style={styles.line}>
      <Icon of={icon} size={18} color={ink} />
      <Text kind={tone === "bad" ? "strong" : "body"} color={ink}>
        {contactWords(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
});
