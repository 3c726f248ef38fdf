import { Pressable, StyleSheet, View } from "react-native";
import SystemSwitch from "./SystemSwitch";

export interface ToggleProps {
  value: boolean;
  onChange(value: boolean): void;
  /** For screen readers. */
  label: string;
  colors: { on: string; off: string; thumb: string };
}

/** The system's switch is only shown. Left to itself it would flip before a change is allowed. */
export default function Toggle({ value, onChange, label, colors }: ToggleProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View aria-hidden pointerEvents="none">
        <SystemSwitch value={value} colors={colors} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 64, minHeight: 56, alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.7 },
});
