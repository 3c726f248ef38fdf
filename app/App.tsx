import IconStorage from "@material-symbols/svg-400/rounded/sd_card_alert.svg";
import IconUpdate from "@material-symbols/svg-400/rounded/system_update_alt.svg";
import IconTab from "@material-symbols/svg-400/rounded/tab_duplicate.svg";
import { QueryClientProvider } from "@tanstack/react-query";
import { queryClient } from "api/queryClient";
import Button from "components/Button";
import CrashGuard from "components/CrashGuard";
import Interruption from "components/Interruption";
import PromptSheet from "components/PromptSheet";
import { Loading } from "components/ReadState";
import { useAppFonts } from "device/fonts";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Navigator from "screens/Navigator";
import { restoreAccount } from "state/account";
import { useAccountState, useSession } from "state/session";
import { PaletteContext, PALETTES } from "utils/theme";

const OBSTACLE_ICONS = { other_tab: IconTab, newer_format: IconUpdate, storage: IconStorage };

function Content() {
  const { t } = useTranslation();
  const accountState = useAccountState();
  const obstacle = useSession((session) => session.obstacle);
  const ready = useAppFonts() && obstacle !== "starting";
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return <Loading />;
  if (!obstacle) return <Navigator key={accountState} accountState={accountState} />;
  return (
    <Interruption
      icon={OBSTACLE_ICONS[obstacle]}
      title={t(`obstacle.${obstacle}`)}
      text={t(`obstacle.${obstacle}Text`)}
    >
      {obstacle === "storage" && <Button label={t("common.tryAgain")} onPress={restoreAccount} />}
    </Interruption>
  );
}

export default function App() {
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.ground }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <PaletteContext value={palette}>
              <CrashGuard>
                <Content />
                <PromptSheet />
              </CrashGuard>
            </PaletteContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
