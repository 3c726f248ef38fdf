import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, usePalette } from "utils/theme";
import Header, { type HeaderProps } from "./Header";
import OfflineBanner from "./OfflineBanner";
import { Cramped } from "./Text";

export interface ScreenFrame extends HeaderProps {
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the main button, and the answer to its last tap. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list, or fills the screen. */
  fixed?: boolean;
  /** When this changes, the page goes back to its top. */
  step?: unknown;
  children?: ReactNode;
}

export default function Screen({ pinned, footer, fixed, step, children, ...header }: ScreenFrame) {
  const insets = useSafeAreaInsets();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const page = useRef<ScrollView>(null);
  const firstStep = useRef(step);
  useEffect(() => {
    if (step !== firstStep.current) page.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  const frame = {
    backgroundColor: usePalette().ground,
    paddingTop: insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, frame]}>
      <Cramped>
        <OfflineBanner />
      </Cramped>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Cramped>
          <Header {...header} />
          {pinned}
        </Cramped>
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={page}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={styles.footer}>
            <Cramped>{footer}</Cramped>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: "100%", maxWidth: SIZE.page, alignSelf: "center" },
  body: { flexGrow: 1, gap: 12, paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  footer: { gap: 8, paddingHorizontal: SIZE.gutter, paddingTop: 8, paddingBottom: 12 },
});
