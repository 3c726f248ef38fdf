import Field from "components/Field";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { echoTime, type TypedField } from "utils/typed";

type Labelled = TypedField & { label: string };

/** The start and end of a slot or window, side by side. */
export default function TimeFields({ start, end }: { start: Labelled; end: Labelled }) {
  const { t } = useTranslation("staff");
  const half = (field: Labelled, example: string) => (
    <View style={styles.half}>
      <Field
        hint={echoTime(field.value) ?? example}
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
      />
    </View>
  );
  return (
    <View style={styles.pair}>
      {half(start, t("bookingForm.slotStartHint"))}
      {half(end, t("bookingForm.slotEndHint"))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 12 },
  half: { flex: 1 },
});
