import type { Fix } from "core/job/events";
import * as Location from "expo-location";
import { AppState, Platform } from "react-native";
import { withDeadline } from "./deadline";
import { toFix } from "./fix";

export type LocationPermission =
  "granted" | "undetermined" | "denied" | "approximate" | "switched_off";

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  distanceInterval: 0,
  // Otherwise Android refuses to watch, even by GPS, unless Google's network location is on.
  mayShowUserSettingsDialog: false,
};

export async function locationPermission(): Promise<LocationPermission> {
  // First, because iOS reports every app as denied while location is off.
  if (!(await withDeadline(Location.hasServicesEnabledAsync()))) return "switched_off";
  const { granted, status, android, ios } = await withDeadline(
    Location.getForegroundPermissionsAsync(),
  );
  if (!granted) return status === Location.PermissionStatus.DENIED ? "denied" : "undetermined";
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced" ? "approximate" : "granted";
}

export async function askForLocation(): Promise<LocationPermission> {
  await Location.requestForegroundPermissionsAsync();
  return locationPermission();
}

/** Delivers a fix every few seconds, moving or not, until the returned function is called. */
export function watchFixes(onFix: (fix: Fix) => void): () => void {
  let stopped = false;
  const deliver = (position: Location.LocationObject) => {
    // iOS may begin with a cached position, and dates it by the phone's clock. Android sends only
    // live ones, but may date them by satellite time.
    const atMs = Platform.OS === "ios" ? position.timestamp : Date.now();
    if (!stopped) onFix(toFix(position, atMs));
  };
  // A refusal means no permission, which the screens learn from `locationPermission`.
  const start = () => Location.watchPositionAsync(WATCH, deliver).catch(() => null);
  let watch = start();
  const end = () => void watch.then((running) => running?.remove());

  // A watch that lost its permission in the system's settings stays dead once that is back.
  const returns = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    end();
    watch = start();
  });

  return () => {
    stopped = true;
    returns.remove();
    end();
  };
}
