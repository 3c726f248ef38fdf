import type { Point } from "core/geo";
import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { LocationPermission } from "./location";

export const canOpenSettings: boolean = Platform.OS !== "web";

export async function dial(e164: string): Promise<void> {
  await Linking.openURL(`tel:${e164}`);
}

/** The link opens Google Maps where it is installed, and otherwise the browser. */
export async function openExternalMaps({ lat, lng }: Point): Promise<void> {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  // On the web expo-linking would leave the app's own page.
  if (Platform.OS === "web") window.open(url, "_blank", "noopener,noreferrer");
  else await Linking.openURL(url);
}

/** Opens the app's page in the settings or, where the system allows it, the location switch. */
export async function openSettings(permission?: LocationPermission): Promise<void> {
  if (permission === "switched_off" && Platform.OS === "android") {
    await Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
  } else if (canOpenSettings) {
    await Linking.openSettings();
  }
}
