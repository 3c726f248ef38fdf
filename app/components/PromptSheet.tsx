import IconClose from "@material-symbols/svg-400/rounded/close.svg";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePrompt } from "state/prompt";
import { FIXED, SIZE, usePalette } from "utils/theme";
import Button from "./Button";
import { IconDisc } from "./Icon";
import IconButton from "./IconButton";
import { Line } from "./Layout";
import Text, { Cramped } from "./Text";

/** Shows the open question. A tap outside it does nothing, since that is often a drop of water. */
export default function PromptSheet() {
  const question = usePrompt((prompt) => prompt.open);
  const { t } = useTranslation();
  const { ground } = usePalette();
  const { bottom } = useSafeAreaInsets();
  if (!question) return null;
  const { icon, tone, title, lines, main, other, closable, answer } = question;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(null)}>
      <View style={styles.scrim}>
        <View style={[styles.sheet, { backgroundColor: ground, paddingBottom: bottom + 12 }]}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <Line spread>
              <IconDisc of={icon} tone={tone} size={56} />
              {closable && (
                <IconButton
                  icon={IconClose}
                  label={t("common.close")}
                  onPress={() => answer(null)}
                />
              )}
            </Line>
            <Text kind="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {lines?.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </ScrollView>
          <Cramped>
            {other && (
              <Button
                kind={tone === "bad" ? "danger" : "outline"}
                label={other}
                onPress={() => answer("other")}
              />
            )}
            <Button label={main} onPress={() => answer("main")} />
          </Cramped>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: FIXED.scrim,
  },
  sheet: {
    width: "100%",
    maxWidth: 480,
    maxHeight: "92%",
    gap: 8,
    padding: SIZE.gutter,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  words: { gap: 10, padding: 8 },
});
