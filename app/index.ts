import { startCrashReports } from "device/crashReports";
import { installOfflineShell } from "device/offlineShell";
import { finishSignInPopup } from "device/signIn";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { startUp } from "state/startUp";
import App from "./App";

// The sign-in popup loads this same page, and must not open the database.
if (!finishSignInPopup()) {
  startCrashReports();
  void preventAutoHideAsync();
  startUp();
  installOfflineShell();
  registerRootComponent(App);
}
