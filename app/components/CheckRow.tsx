import IconDone from "@material-symbols/svg-400/rounded/check_circle-fill.svg";
import IconUndone from "@material-symbols/svg-400/rounded/radio_button_unchecked.svg";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { buttonGuard, createTapGuard } from "state/tapGuard";
import { SIZE, usePalette } from "utils/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

interface Props {
  label: string;
  checked: boolean;
  /** Without it the row only shows its state. */
  onChange?(checked: boolean): void;
  children?: ReactNode;
}

export default function CheckRow({ label, checked, onChange, children }: Props) {
  const palette = usePalette();
  // A second tap would undo the first, but its neighbours may be tapped at once.
  const [guard] = useState(createTapGuard);
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={!onChange}
      onPress={() => buttonGuard.isPaused() || guard.admit(() => onChange?.(!checked))}
      style={[styles.row, { backgroundColor: checked ? palette.good.fill : palette.card }]}
    >
      <Icon
        of={checked ? IconDone : IconUndone}
        size={30}
        color={checked ? palette.action : palette.quiet}
      />
      <Text kind="strong" style={styles.label}>
        {label}
      </Text>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: SIZE.corner,
  },
  label: { flex: 1, minWidth: 0 },
});
