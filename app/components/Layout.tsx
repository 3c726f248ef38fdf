import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SIZE, usePalette } from "utils/theme";
import Text from "./Text";

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, { backgroundColor: usePalette().card }, style]} />;
}

/** Side by side, wrapping when the text is large. `spread` pushes the ends apart. */
export function Line({ spread, style, ...props }: ViewProps & { spread?: boolean }) {
  return <View {...props} style={[styles.line, spread && styles.spread, style]} />;
}

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text kind="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A label and its value. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Line spread style={styles.fact}>
      <Text quiet>{label}</Text>
      <Text kind="strong" selectable>
        {value}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: SIZE.corner, padding: SIZE.gutter, gap: 8 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  spread: { justifyContent: "space-between" },
  section: { gap: 8, marginTop: 8 },
  fact: { rowGap: 0 },
});
