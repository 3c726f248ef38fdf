import { textSize } from "device/textSize";
import { StyleSheet, Text, View } from "react-native";
import { formatPlate } from "utils/format";
import { FIXED } from "utils/theme";
import { useMaxGrowth } from "./Text";

/** Drawn like the real thing, since it is how a car is found. */
export default function Plate({ plate, small }: { plate: string; small?: boolean }) {
  const size = small ? 20 : 32;
  const growth = useMaxGrowth(size, 36);
  const type = { fontSize: textSize(size, growth), lineHeight: textSize(size * 1.4, growth) };
  return (
    <View style={[styles.plate, small && styles.small]}>
      <Text maxFontSizeMultiplier={growth} style={[styles.letters, type]}>
        {formatPlate(plate)}
      </Text>
    </View>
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
  },
  small: { alignSelf: "flex-start", paddingVertical: 0, borderRadius: 7, borderWidth: 1.5 },
  letters: { fontFamily: "Montserrat-Bold", color: FIXED.ink, textAlign: "center" },
});
