import { focusManager } from "@tanstack/react-query";
import { announce } from "device/announce";
import { reportCrash } from "device/crashReports";
import { onNetworkChange } from "device/network";
import { setPageLanguage } from "device/pageLanguage";
import { onTrackedFix } from "device/tracking";
import { currentLanguage, i18n } from "i18n";
import { AppState } from "react-native";
import { refreshAccount, restoreAccount } from "./account";
import { recheckLocationPermission } from "./locationPermission";
import { followTracking, syncTracking } from "./locationSharing";
import { revokeOldTokens } from "./revoke";
import { useSession } from "./session";
import { useSettings } from "./settings";

async function restore() {
  await useSettings.persist.rehydrate();
  const { language } = useSettings.getState();
  if (language) await i18n.changeLanguage(language);
  setPageLanguage(currentLanguage());
  await Promise.all([restoreAccount(), recheckLocationPermission()]);
  followTracking();
  void revokeOldTokens();
}

async function onReturn() {
  const { account } = useSession.getState();
  account?.link.probe();
  void account?.outbox?.refresh();
  void refreshAccount();
  await recheckLocationPermission();
  syncTracking();
}

/** Runs outside React, because Android wakes the location task with no screen. */
export function startUp(): void {
  const restored = restore().catch((error: unknown) => {
    reportCrash(error);
    useSession.setState({ obstacle: "storage" });
  });
  onTrackedFix(async (fix) => {
    await restored;
    await useSession.getState().account?.outbox?.offerFix(fix);
  });
  onNetworkChange(() => {
    useSession.getState().account?.link.probe();
    void revokeOldTokens();
  });
  // Said here, since iOS reads no live region.
  useSession.subscribe(({ online }, before) => {
    if (before.online && !online) announce(i18n.t("offline.title"));
  });
  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") void restored.then(onReturn);
  });
}
