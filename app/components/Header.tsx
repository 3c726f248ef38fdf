import IconBack from "@material-symbols/svg-400/rounded/arrow_back.svg";
import IconClose from "@material-symbols/svg-400/rounded/close.svg";
import { useNav } from "hooks/useNav";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZE } from "utils/theme";
import IconButton from "./IconButton";
import Text from "./Text";

export interface HeaderProps {
  title?: string;
  /** How the screen is left. A tab has no way out, and a larger title. */
  exit?: "back" | "close" | "none";
  action?: ReactNode;
}

export default function Header({ title, exit = "back", action }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNav();
  return (
    <View style={styles.header}>
      <View style={styles.lead}>
        {exit !== "none" && (
          <IconButton
            icon={exit === "back" ? IconBack : IconClose}
            label={t(`common.${exit}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        {title ? (
          <Text kind={exit === "none" ? "title" : "heading"} role="heading" aria-level={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 8,
  },
  lead: { flexGrow: 1, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 12 },
  action: { maxWidth: "100%", marginLeft: "auto" },
});
