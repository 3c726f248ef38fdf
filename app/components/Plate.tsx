import { formatPlate } from "core/plate";
import { textSize } from "device/textSize";
import { StyleSheet, Text } from "react-native";
import { FIXED } from "utils/theme";
import { useMaxGrowth } from "./Text";

/** Drawn like the real thing, since it is how a car is found. */
export default function Plate({ plate, small }: { plate: string; small?: boolean }) {
  const size = small ? 20 : 32;
  const growth = useMaxGrowth(size, small ? 32 : 36);
  const type = { fontSize: textSize(size, growth), lineHeight: textSize(size * 1.4, growth) };
  return (
    <Text maxFontSizeMultiplier={growth} style={[styles.plate, small && styles.small, type]}>
      {formatPlate(plate)}
    </Text>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 10,
    borderWidth: 2.5,
    borderColor: FIXED.ink,
    backgroundColor: FIXED.white,
    overflow: "hidden",
    fontFamily: "Montserrat-Bold",
    color: FIXED.ink,
    textAlign: "center",
  },
  small: { alignSelf: "flex-start", paddingVertical: 0, borderRadius: 7, borderWidth: 1.5 },
});
