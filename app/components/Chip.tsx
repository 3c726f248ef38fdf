import { StyleSheet, View } from "react-native";
import type { Glyph } from "types";
import { SIZE, type Tone, usePalette } from "utils/theme";
import Icon from "./Icon";
import Text from "./Text";

export interface ChipLook {
  icon: Glyph;
  tone: Tone;
}

/** A status: always a word and an icon, since colour washes out in the sun. */
export default function Chip({ icon, tone, label }: ChipLook & { label: string }) {
  const { ink, fill } = usePalette()[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <Icon of={icon} size={18} color={ink} />
      <Text kind="strong" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 3,
    borderRadius: SIZE.corner,
  },
});
