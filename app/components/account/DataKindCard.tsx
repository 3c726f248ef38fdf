import IconOpen from "@material-symbols/svg-400/rounded/keyboard_arrow_down.svg";
import IconClose from "@material-symbols/svg-400/rounded/keyboard_arrow_up.svg";
import Icon from "components/Icon";
import { Card } from "components/Layout";
import Tappable from "components/Tappable";
import Text from "components/Text";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE } from "utils/theme";

interface Props {
  name: string;
  facts: { label: string; text: string }[];
}

/** One kind of data. Its details stay folded, so that the statement can be read in a minute. */
export default function DataKindCard({ name, facts }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.top}>
        <Text kind="strong" style={styles.name}>
          {name}
        </Text>
        <Icon of={open ? IconClose : IconOpen} />
      </Tappable>
      {open &&
        facts.map(({ label, text }) => (
          <View key={label} style={styles.fact}>
            <Text quiet>{label}</Text>
            <Text>{text}</Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 8,
  },
  name: { flex: 1 },
  fact: { paddingHorizontal: SIZE.gutter, paddingBottom: 12 },
});
