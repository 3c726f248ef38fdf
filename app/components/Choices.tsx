import IconChosen from "@material-symbols/svg-400/rounded/check.svg";
import { ScrollView, StyleSheet, View } from "react-native";
import { SIZE, usePalette } from "utils/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  /** A list lets several be chosen. */
  chosen: Value | Value[];
  onChoose(value: Value): void;
  /** One line that scrolls sideways, as for a filter above a list. */
  strip?: boolean;
}

export default function Choices<Value>({ label, options, chosen, onChoose, strip }: Props<Value>) {
  const palette = usePalette();
  const several = Array.isArray(chosen);
  const pills = (
    <View
      role={several ? "group" : "radiogroup"}
      aria-label={label}
      style={[styles.group, !strip && styles.wrap]}
    >
      {options.map((option) => {
        const on = several ? chosen.includes(option.value) : chosen === option.value;
        const ink = on ? palette.ground : palette.text;
        return (
          <Tappable
            key={option.label}
            role={several ? "checkbox" : "radio"}
            aria-checked={on}
            onPress={() => onChoose(option.value)}
            style={[
              styles.pill,
              on && styles.chosen,
              { backgroundColor: on ? palette.text : palette.plain.fill },
            ]}
          >
            {on && <Icon of={IconChosen} size={18} color={ink} />}
            <Text kind="strong" color={ink}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  return strip ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      {pills}
    </ScrollView>
  ) : (
    pills
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: 8 },
  wrap: { flexWrap: "wrap" },
  strip: { flexGrow: 0 },
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 19,
    paddingVertical: 4,
    borderRadius: SIZE.target / 2,
  },
  // The tick takes its room from the padding, so that choosing moves no pill.
  chosen: { paddingLeft: 7, paddingRight: 11 },
});
