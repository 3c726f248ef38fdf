import IconNext from "@material-symbols/svg-400/rounded/chevron_right.svg";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Glyph } from "types";
import { SIZE, type Tone, usePalette } from "utils/theme";
import Icon, { IconDisc } from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

interface Props {
  icon?: Glyph;
  tone?: Tone;
  title: string;
  /** Sets the title in the lighter weight, as for a message that has been read. */
  light?: boolean;
  detail?: string | null;
  /** A figure at the row's end. */
  value?: string;
  onPress?(): void;
  children?: ReactNode;
}

export default function Row({ icon, tone, title, light, detail, value, onPress, children }: Props) {
  const palette = usePalette();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} style={[styles.row, { backgroundColor: palette.card }]}>
      {icon && <IconDisc of={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.top}>
          <Text kind={light ? "body" : "strong"}>{title}</Text>
          {value ? <Text kind="strong">{value}</Text> : null}
        </View>
        {detail ? <Text quiet>{detail}</Text> : null}
        {children}
      </View>
      {onPress && <Icon of={IconNext} color={palette.quiet} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 12,
    borderRadius: SIZE.corner,
  },
  words: { flex: 1, gap: 2 },
  top: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});
