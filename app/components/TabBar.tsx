import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text as NativeText, View } from "react-native";
import type { Glyph } from "types";
import { SIZE, usePalette } from "utils/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";
import { useType } from "./Text";

export interface Tab {
  label: string;
  icon: Glyph;
  /** How many things wait there. */
  badge?: number;
}

/** The stock bar sets its labels at 10, which cannot be read in the sun. */
export default function TabBar(props: BottomTabBarProps & { tabs: Record<string, Tab> }) {
  const { state, navigation, insets, tabs } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const type = useType("strong").style;
  const frame = { paddingBottom: insets.bottom, borderColor: palette.line };
  return (
    <View style={[styles.bar, frame, { backgroundColor: palette.ground }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon, badge } = tabs[name] as Tab;
          const selected = index === state.index;
          const ink = selected ? palette.good.ink : palette.quiet;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={badge ? t("tabs.withBadge", { label, badge }) : label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && { backgroundColor: palette.good.fill }]}>
                <Icon of={icon} color={ink} />
                {badge ? (
                  <NativeText
                    allowFontScaling={false}
                    style={[
                      styles.badge,
                      { color: palette.ground, backgroundColor: palette.bad.ink },
                    ]}
                  >
                    {badge > 99 ? "99+" : badge}
                  </NativeText>
                ) : null}
              </View>
              {/* The labels fit the width at this size only, so they do not grow with the text. */}
              <NativeText allowFontScaling={false} style={[type, styles.label, { color: ink }]}>
                {label}
              </NativeText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: "center" },
  tabs: { flexDirection: "row", width: "100%", maxWidth: SIZE.page },
  tab: { flexGrow: 1, alignItems: "center", paddingTop: 6, paddingBottom: 4 },
  icon: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: SIZE.corner },
  label: { fontSize: 15, lineHeight: 24 },
  badge: {
    position: "absolute",
    top: -3,
    right: 0,
    minWidth: 22,
    paddingHorizontal: 5,
    borderRadius: 11,
    overflow: "hidden",
    textAlign: "center",
    fontFamily: "Montserrat-Bold",
    fontSize: 15,
    lineHeight: 22,
  },
});
