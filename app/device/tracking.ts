import type { Fix } from "core/job/events";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { withDeadline } from "./deadline";
import { toFix } from "./fix";

export interface TrackingNotification {
  title: string;
  body: string;
  color: string;
}

const TASK = "duty-location";
const FIX_INTERVAL_MS = 10_000;
const LAGS_KEPT = 4;

/** Whether fixes should keep coming after the app has been closed. */
export const tracksWhileClosed: boolean = true;

let lags: number[] = [];

/**
 * Android may date a position by satellite time, and may run the task late. The least of the last
 * few lags is the phone clock's error, and the rest is the position's age.
 */
function onPhoneClock(timestamp: number): number {
  if (Platform.OS === "ios") return timestamp;
  lags = [...lags, Date.now() - timestamp].slice(-LAGS_KEPT);
  return timestamp + Math.min(...lags);
}

/** Call it as the bundle loads: the system may start the app for this task alone, with no screen. */
export function onTrackedFix(handler: (fix: Fix) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    const newest = data?.locations?.at(-1);
    if (newest) await handler(toFix(newest, onPhoneClock(newest.timestamp)));
  });
}

/**
 * Starting again is harmless, and revives a task that the system has killed. Rejects with no
 * permission, and on Android while the app is hidden.
 */
export const startTracking = (notification: TrackingNotification): Promise<void> =>
  withDeadline(
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: FIX_INTERVAL_MS,
      // iOS ignores `timeInterval`, and would wake the task every second.
      deferredUpdatesInterval: Platform.OS === "ios" ? FIX_INTERVAL_MS : 0,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        notificationColor: notification.color,
      },
    }),
  );

export async function stopTracking(): Promise<void> {
  if (await withDeadline(Location.hasStartedLocationUpdatesAsync(TASK))) {
    await withDeadline(Location.stopLocationUpdatesAsync(TASK));
  }
}
