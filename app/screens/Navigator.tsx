import { DefaultTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { APP_PATH } from "core/api/common";
import { useLanguage } from "hooks/useLanguage";
import { type ComponentType, Fragment, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";
import type { AccountState } from "state/session";
import type { Routes } from "types";
import { usePalette } from "utils/theme";
import { SCREENS, TABS } from "./index";

const Stack = createNativeStackNavigator<Routes>();

/** Gives each screen a web address, so that a browser's Back and Reload work. Phones take no links. */
function linkingFor(accountState: AccountState): LinkingOptions<Routes> {
  const pathOf = (name: string) => name.replace(/\B[A-Z]/g, "-$&").toLowerCase();
  const pathsOf = (names: string[]) =>
    Object.fromEntries(names.map((name) => [name, pathOf(name)]));
  const [firstTab, ...otherTabs] = TABS[accountState] ?? [];
  const Home = firstTab ? { screens: { ...pathsOf(otherTabs), [firstTab]: "" } } : "";
  const screens = { ...pathsOf(Object.keys(SCREENS[accountState])), Home };
  return { prefixes: [], config: { path: APP_PATH, initialRouteName: "Home", screens } };
}

/** Dates and amounts are worded outside React, so a new language draws each screen afresh. */
function InLanguage({ children }: { children: ReactNode }) {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}

const inLanguage = ({ children }: { children: ReactNode }) => <InLanguage>{children}</InLanguage>;

export default function Navigator({ accountState }: { accountState: AccountState }) {
  const { t } = useTranslation();
  const { ground } = usePalette();
  const animation = useReducedMotion() ? "none" : "default";
  const screens = SCREENS[accountState];
  const linking = useMemo(() => linkingFor(accountState), [accountState]);
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }}
      documentTitle={{ formatter: () => t("signIn.title") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }} screenLayout={inLanguage}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
            // A typed web address may leave its params out.
            initialParams={{}}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
