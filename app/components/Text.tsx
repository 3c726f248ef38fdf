import { textSize } from "device/textSize";
import { useLanguage } from "hooks/useLanguage";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { usePalette } from "utils/theme";

// With the system's large text, reading sizes double. Titles grow less, or they would fill the screen.
const KINDS = {
  display: { size: 34, largest: 40, bold: true },
  title: { size: 26, largest: 34, bold: true },
  heading: { size: 18, largest: 31, bold: true },
  lead: { size: 18, largest: 31, bold: false },
  strong: { size: 15, largest: 30, bold: true },
  body: { size: 15, largest: 30, bold: false },
};

const styles = new Map<string, TextStyle>();

/** There are few looks and many texts, and a registered style is far cheaper to draw than a new one. */
function registered(key: string, make: () => TextStyle): TextStyle {
  const style = styles.get(key) ?? StyleSheet.create({ made: make() }).made;
  styles.set(key, style);
  return style;
}

const GrowthLimit = createContext(Infinity);

/** Holds large text back where it cannot scroll, and would push the rest off the screen. */
export function Cramped({ children }: { children: ReactNode }) {
  return <GrowthLimit value={1.3}>{children}</GrowthLimit>;
}

export function useMaxGrowth(size: number, largest: number): number {
  return Math.min(largest / size, use(GrowthLimit));
}

export function useType(kind: keyof typeof KINDS) {
  const { size, largest, bold } = KINDS[kind];
  const growth = useMaxGrowth(size, largest);
  // Montserrat has no Devanagari, and the phone's fallback for it would lose the weight.
  const hindi = useLanguage() === "hi";
  const style = registered(`${kind} ${hindi} ${growth}`, () => ({
    fontSize: textSize(hindi && size < 18 ? size + 1 : size, growth),
    lineHeight: textSize(Math.round(size * (hindi ? 1.55 : size > 20 ? 1.22 : 1.42)), growth),
    ...(hindi
      ? { fontWeight: bold ? "700" : "400" }
      : { fontFamily: bold ? "Montserrat-Bold" : "Montserrat-Medium" }),
  }));
  return { style, growth };
}

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  color?: string;
  quiet?: boolean;
  centred?: boolean;
}

export default function Text({ kind = "body", color, quiet, centred, style, ...props }: Props) {
  const palette = usePalette();
  const type = useType(kind);
  const ink = color ?? (quiet ? palette.quiet : palette.text);
  const look = registered(`${ink} ${centred}`, () => ({
    color: ink,
    textAlign: centred ? "center" : "auto",
    flexShrink: 1,
    maxWidth: "100%",
  }));
  return (
    <NativeText {...props} maxFontSizeMultiplier={type.growth} style={[type.style, look, style]} />
  );
}
