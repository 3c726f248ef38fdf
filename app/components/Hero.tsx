import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Glyph } from "types";
import type { Tone } from "utils/theme";
import { IconDisc } from "./Icon";
import Text from "./Text";

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  text?: string | null;
  children?: ReactNode;
}

/** The large tinted circle and few words of an empty or a status screen. */
export default function Hero({ icon, tone, title, text, children }: Props) {
  return (
    <View style={styles.hero}>
      <IconDisc of={icon} size={112} tone={tone} />
      <Text kind="title" role="heading" aria-level={2} centred style={styles.title}>
        {title}
      </Text>
      {text ? (
        <Text quiet centred>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 16,
  },
  title: { marginTop: 8 },
});
