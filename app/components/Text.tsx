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

type Kind = keyof typeof KINDS;

const GrowthLimit = createContext(Infinity);

/** Holds large text back where it cannot scroll, and would push the rest off the screen. */
export function Cramped({ children }: { children: ReactNode }) {
  return <GrowthLimit value={1.3}>{children}</GrowthLimit>;
}

export function useMaxGrowth(size: number, largest: number): number {
  return Math.min(largest / size, use(GrowthLimit));
}

function typeStyle(kind: Kind, growth: number, latin: boolean): TextStyle {
  const { size, bold } = KINDS[kind];
  return {
    fontSize: textSize(!latin && size < 18 ? size + 1 : size, growth),
    lineHeight: textSize(Math.round(size * (!latin ? 1.55 : size > 20 ? 1.22 : 1.42)), growth),
    // Montserrat has only Latin letters, and the phone's fallback for others would lose the weight.
    ...(latin
      ? { fontFamily: bold ? "Montserrat-Bold" : "Montserrat-Medium" }
      : { fontWeight: bold ? "700" : "400" }),
  };
}

/** Each is made once, so that the web shares a class where it would write every text's own style. */
const typeStyles = new Map<string, TextStyle>();

function sharedTypeStyle(...variant: Parameters<typeof typeStyle>): TextStyle {
  const key = variant.join();
  const style = typeStyles.get(key) ?? StyleSheet.create({ type: typeStyle(...variant) }).type;
  typeStyles.set(key, style);
  return style;
}

export function useType(kind: Kind) {
  const growth = useMaxGrowth(KINDS[kind].size, KINDS[kind].largest);
  const latin = LOCALES[useLanguage()].script === "Latin";
  return { style: sharedTypeStyle(kind, growth, latin), growth };
}

interface Props extends TextProps {
  kind?: Kind;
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
