import { formatPlate } from "core/plate";
import { textSize } from "device/textSize";
import { StyleSheet, Text, View } from "react-native";
import { plateParts } from "utils/jobWords";
import { FIXED } from "utils/theme";
import { useMaxGrowth } from "./Text";

/** A plate is in Latin letters whatever the language, so it has sizes of its own. */
function usePlateType(size: number, largest: number, leading: number) {
  const growth = useMaxGrowth(size, largest);
  const type = { fontSize: textSize(size, growth), lineHeight: textSize(size * leading, growth) };
  return { type, growth };
}

/** A plate in a row of many, where its last four digits are what the eye looks for. */
export function PlateInRow({ plate, color }: { plate: string; color: string }) {
  const rest = usePlateType(15, 24, 1.4);
  const digits = usePlateType(24, 38, 1.125);
  const [before, number, after] = plateParts(plate);
  const small = (text: string) => (
    <Text maxFontSizeMultiplier={rest.growth} style={[styles.rest, rest.type, { color }]}>
      {text}
    </Text>
  );
  return (
    <View style={styles.inRow}>
      {small(before)}
      <Text maxFontSizeMultiplier={digits.growth} style={[styles.digits, digits.type, { color }]}>
        {number}
      </Text>
      {small(after)}
    </View>
  );
}

/** Drawn like the real thing, since it is how a car is found. */
export default function Plate({ plate, small }: { plate: string; small?: boolean }) {
  const { type, growth } = usePlateType(small ? 20 : 32, small ? 32 : 36, 1.4);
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
  inRow: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  rest: { fontFamily: "Montserrat-Medium" },
  digits: { fontFamily: "Montserrat-Bold" },
  small: { alignSelf: "flex-start", paddingVertical: 0, borderRadius: 7, borderWidth: 1.5 },
});
