import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { buttonGuard } from "state/tapGuard";
import type { Glyph } from "types";
import { SIZE, usePalette } from "utils/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

interface Props {
  label: string;
  onPress(): unknown;
  kind?: "main" | "outline" | "danger" | "bare";
  icon?: Glyph;
  /** 48 high and only as wide as its label, for use inside a card or a header. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a label that would not say, out of context, what it acts on. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button(props: Props) {
  const { label, kind = "main", icon, small, busy, disabled } = props;
  const palette = usePalette();
  const tint = disabled ? palette.quiet : kind === "danger" ? palette.bad.ink : palette.action;
  const filled = kind === "main" && !disabled;
  const ink = filled ? palette.onAction : tint;

  return (
    <Tappable
      testID="pill"
      onPress={() => buttonGuard.admit(props.onPress)}
      disabled={disabled || busy}
      aria-label={props.spoken}
      aria-busy={busy}
      style={[
        styles.pill,
        small && styles.small,
        {
          backgroundColor: filled ? tint : undefined,
          borderColor: kind === "bare" ? "transparent" : disabled ? palette.line : tint,
        },
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon of={icon} color={ink} />
      )}
      <Text kind={small ? "strong" : "heading"} color={ink} centred>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZE.button,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: SIZE.button / 2,
    borderWidth: 2,
  },
  small: { minHeight: SIZE.target, paddingHorizontal: 14, gap: 6 },
});
