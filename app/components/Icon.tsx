import { StyleSheet, View } from "react-native";
import type { Glyph } from "types";
import { type Tone, usePalette } from "utils/theme";

interface Props {
  of: Glyph;
  size?: number;
  color?: string;
}

/** Never the only sign of anything, so screen readers pass over it. */
export default function Icon({ of: Shape, size = 24, color }: Props) {
  const palette = usePalette();
  return (
    <Shape
      aria-hidden
      width={size}
      height={size}
      fill={color ?? palette.text}
      style={styles.icon}
    />
  );
}

/** An icon in a tinted circle: 44 in a row, larger at the head of a screen. */
export function IconDisc({ of, size = 44, tone = "good" }: Omit<Props, "color"> & { tone?: Tone }) {
  const { ink, fill } = usePalette()[tone];
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return (
    <View style={[circle, styles.disc]}>
      <Icon of={of} size={Math.round(size * 0.56)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  disc: { alignItems: "center", justifyContent: "center" },
});
