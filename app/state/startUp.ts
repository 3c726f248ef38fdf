import { focusManager } from "@tanstack/react-query";
import { announce } from "device/announce";
import { onBackgroundTurn } from "device/backgroundSending";
import { reportCrash } from "device/crashReports";
import { isInFront, onFocus, onFrontChange } from "device/foreground";
import { onNetworkChange } from "device/network";
import { clearNotifications } from "device/notifications";
import { setPageLanguage } from "device/pageLanguage";
import { onTrackedFix } from "device/tracking";
import { currentLanguage, i18n } from "i18n";
import { refreshUnlessPolled, restoreAccount } from "./account";
import { followUnsentWork, syncBackgroundSending } from "./backgroundSending";
import { recheckLocationPermission } from "./locationPermission";
import {
  followTracking,
  syncTracking,
  tellIfTrackingStopped,
  trackingSettled,
} from "./locationSharing";
import { keepFix } from "./position";
import { followMessages, pollIfDue, pollNow } from "./push";
import { revokeOldToken } from "./revoke";
import { useSession } from "./session";
import { loadSettings, useSettings } from "./settings";

let hasBeenOpened = false;

function onOpened() {
  if (!hasBeenOpened) void tellIfTrackingStopped();
  hasBeenOpened = true;
  // The banner takes over.
  clearNotifications().catch(reportCrash);
}

async function start() {
  // If this fails, `restoreAccount` tries again and says so.
  await loadSettings().catch(() => {});
  const { language } = useSettings.getState();
  if (language) await i18n.changeLanguage(language);
  setPageLanguage(currentLanguage());
  await Promise.all([restoreAccount(), recheckLocationPermission()]);
  if (isInFront()) onOpened();
  void revokeOldToken();
}

async function onReturn() {
  const { account } = useSession.getState();
  if (account && !account.link.isOnline()) account.link.probe();
  void pollNow();
  refreshUnlessPolled();
  await Promise.all([restoreAccount(), recheckLocationPermission()]);
  onOpened();
  await syncTracking();
}

/** Android ends an app with no screen two seconds after its task returns, so all of it is awaited. */
async function sendAndPoll() {
  await Promise.all([useSession.getState().account?.outbox?.drain(), pollIfDue()]);
  // Sending may have called for another poll, and the poll may have ended duty.
  await pollIfDue();
  await trackingSettled();
}

/** Runs outside React, because the system wakes its two tasks with no screen. */
export function startUp(): void {
  followTracking();
  followMessages();
  followUnsentWork();
  const started = start();
  // If the account could not be opened at first, each turn of a task tries again.
  const ready = () => started.then(() => (isInFront() ? undefined : restoreAccount()));

  onTrackedFix(async (fix) => {
    await ready();
    await keepFix(fix);
    await sendAndPoll();
  });
  onBackgroundTurn(async () => {
    await ready();
    await sendAndPoll();
    await syncBackgroundSending();
  });
  onNetworkChange(() => {
    useSession.getState().account?.link.probe();
    void started.then(revokeOldToken);
  });
  onFrontChange((inFront) => {
    focusManager.setFocused(inFront);
    if (inFront) void started.then(onReturn);
  });
  onFocus(() => void recheckLocationPermission());
  // Said here, since iOS reads no live region.
  useSession.subscribe(({ online }, before) => {
    if (before.online && !online) announce(i18n.t("offline.title"));
  });
}
