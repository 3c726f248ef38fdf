import { ShownErrors } from "hooks/useFirstError";
import { use, useEffect, useRef } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { SIZE, usePalette } from "utils/theme";
import Text, { useType } from "./Text";

interface Props extends TextInputProps {
  label: string;
  hint?: string | null;
  error?: string;
}

export function FieldError({ error }: { error?: string }) {
  const { bad } = usePalette();
  const shown = use(ShownErrors);
  const holder = useRef<View>(null);
  useEffect(() => {
    const view = holder.current;
    if (!view || !error) return undefined;
    shown?.set(view, error);
    return () => void shown?.delete(view);
  }, [shown, error]);
  if (!error) return null;
  return (
    <View ref={holder} collapsable={false} aria-live="polite">
      <Text kind="strong" color={bad.ink}>
        {error}
      </Text>
    </View>
  );
}

export default function Field({ label, hint, error, ...input }: Props) {
  const palette = usePalette();
  const type = useType("lead");
  const look = { color: palette.text, borderColor: error ? palette.bad.ink : palette.quiet };
  return (
    <View style={styles.field}>
      <Text kind="strong">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.quiet}
        maxFontSizeMultiplier={type.growth}
        {...input}
        style={[styles.input, type.style, look, input.multiline && styles.tall]}
      />
      <FieldError error={error} />
      {hint && !error ? <Text quiet>{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    minHeight: SIZE.button,
    borderWidth: 1.5,
    borderRadius: SIZE.corner,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 12,
  },
  tall: { minHeight: 112, textAlignVertical: "top" },
});
