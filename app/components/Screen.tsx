import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, use, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, usePalette } from "utils/theme";
import Header, { type HeaderProps } from "./Header";
import OfflineBanner from "./OfflineBanner";
import { Cramped } from "./Text";

export interface ScreenFrame extends HeaderProps {
  /** Goes just above the footer, where it can come and go without moving anything. */
  news?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the main button, and the answer to its last tap. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list, or fills the screen. */
  fixed?: boolean;
  /** A screen with nothing to type opens sooner if it does not follow the keyboard. */
  noKeyboard?: boolean;
  /** For a table, which takes the width of a laptop. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export default function Screen(props: ScreenFrame) {
  const { title, exit, action, news, footer, fixed, noKeyboard, wide, scrollRef, children } = props;
  const insets = useSafeAreaInsets();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const frame = {
    backgroundColor: usePalette().ground,
    paddingTop: insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  const column = [styles.page, wide && styles.wide];
  const [footerHeight, setFooterHeight] = useState(0);
  const measureFooter = noKeyboard
    ? undefined
    : (event: LayoutChangeEvent) => setFooterHeight(event.nativeEvent.layout.height);
  const scrolling = {
    ref: scrollRef as Ref<KeyboardAwareScrollViewRef>,
    tabIndex: 0,
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: styles.body,
    children,
  } as const;
  const page = (
    <>
      <Cramped>
        <Header title={title} exit={exit} action={action} />
      </Cramped>
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : noKeyboard ? (
        <ScrollView {...scrolling} />
      ) : (
        <KeyboardAwareScrollView {...scrolling} bottomOffset={footerHeight + SIZE.gutter} />
      )}
      <Cramped>
        {news}
        {footer ? (
          <View onLayout={measureFooter} style={[styles.footer, wide && styles.centred]}>
            {footer}
          </View>
        ) : null}
      </Cramped>
    </>
  );
  return (
    <View style={[styles.fill, frame]}>
      <OfflineBanner />
      {noKeyboard ? (
        <View style={column}>{page}</View>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={column}>
          {page}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: "100%", maxWidth: SIZE.page, alignSelf: "center" },
  wide: { maxWidth: SIZE.widePage },
  body: { flexGrow: 1, gap: 12, paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  centred: { width: "100%", maxWidth: SIZE.page, alignSelf: "center" },
  footer: { gap: 8, paddingHorizontal: SIZE.gutter, paddingTop: 8, paddingBottom: 12 },
});
