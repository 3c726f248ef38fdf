import { textSize } from "device/textSize";
import { useLanguage } from "hooks/useLanguage";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { usePalette } from "utils/theme";

const KINDS = {
  display: { size: 34, bold: true },
  title: { size: 26, bold: true },
  heading: { size: 18, bold: true },
  lead: { size: 18, bold: false },
  strong: { size: 15, bold: true },
  body: { size: 15, bold: false },
};

export type TextKind = keyof typeof KINDS;

export function useTextStyle(kind: TextKind): TextStyle {
  const { size, bold } = KINDS[kind];
  // Montserrat has no Devanagari, and the phone's fallback for it would lose the weight.
  const hindi = useLanguage() === "hi";
  return {
    fontSize: textSize(hindi && size < 18 ? size + 1 : size),
    lineHeight: textSize(Math.round(size * (hindi ? 1.55 : size > 20 ? 1.22 : 1.42))),
    ...(hindi
      ? { fontWeight: bold ? "700" : "400" }
      : { fontFamily: bold ? "Montserrat-Bold" : "Montserrat-Medium" }),
  };
}

interface Props extends TextProps {
  kind?: TextKind;
  color?: string;
  quiet?: boolean;
  centred?: boolean;
}

export default function Text({ kind = "body", color, quiet, centred, style, ...props }: Props) {
  const palette = usePalette();
  const look: TextStyle = {
    color: color ?? (quiet ? palette.quiet : palette.text),
    textAlign: centred ? "center" : undefined,
    flexShrink: 1,
    maxWidth: "100%",
  };
  return <NativeText {...props} style={[useTextStyle(kind), look, style]} />;
}
