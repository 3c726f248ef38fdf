import { LOCALES } from "core/locales/index";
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
  // Montserrat has only Latin letters, and the phone's fallback for others would lose the weight.
  const latin = LOCALES[useLanguage()].script === "Latin";
  const style: TextStyle = {
    fontSize: textSize(!latin && size < 18 ? size + 1 : size, growth),
    lineHeight: textSize(Math.round(size * (!latin ? 1.55 : size > 20 ? 1.22 : 1.42)), growth),
    ...(latin
      ? { fontFamily: bold ? "Montserrat-Bold" : "Montserrat-Medium" }
      : { fontWeight: bold ? "700" : "400" }),
  };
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
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={type.growth}
      style={[styles.text, centred && styles.centred, type.style, { color: ink }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: "100%" },
  centred: { textAlign: "center" },
});
