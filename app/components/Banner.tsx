import IconError from "@material-symbols/svg-400/rounded/error.svg";
import { announce } from "device/announce";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import type { Glyph } from "types";
import { SIZE, type Tone, usePalette } from "utils/theme";
import Icon from "./Icon";
import Text from "./Text";

interface Props {
  icon?: Glyph;
  tone?: Tone;
  title: string;
  lines?: (string | null | undefined | false)[];
  /** Read out as it appears. For the answer to a tap. */
  alert?: boolean;
  children?: ReactNode;
}

export default function Banner(props: Props) {
  const { icon = IconError, tone = "warn", title, lines = [], alert, children } = props;
  const { ink, fill } = usePalette()[tone];
  useEffect(() => {
    if (alert) announce(title);
  }, [alert, title]);
  return (
    <View role={alert ? "alert" : undefined} style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.top}>
        <Icon of={icon} color={ink} />
        <View style={styles.words}>
          <Text kind="strong" color={ink}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} color={ink}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Why the last tap failed, if it did. */
export function Failure({ message }: { message: string | null | undefined }) {
  return message ? <Banner alert tone="bad" title={message} /> : null;
}

const styles = StyleSheet.create({
  banner: { borderRadius: SIZE.corner, padding: 12, gap: 10 },
  top: { flexDirection: "row", gap: 10 },
  words: { flex: 1, gap: 2 },
});
