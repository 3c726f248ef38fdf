import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { withDeadline } from "./deadline";

// The app posts these itself. It never asks for a push token, so no push service learns of it.

const CHANNEL = "urgent";

/** From Android 13, the notice that location is being shared needs this too. */
export async function askToNotify(): Promise<void> {
  const { granted, canAskAgain } = await withDeadline(Notifications.getPermissionsAsync());
  if (granted || !canAskAgain) return;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** `kind` names these notifications in Android's settings. */
export async function notify(message: { id: string; title: string; body: string }, kind: string) {
  const { id, title, body } = message;
  if (Platform.OS === "android") {
    const channel = { name: kind, importance: Notifications.AndroidImportance.HIGH };
    await withDeadline(Notifications.setNotificationChannelAsync(CHANNEL, channel));
  }
  await withDeadline(
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    }),
  );
}

export const clearNotifications = (): Promise<void> =>
  withDeadline(Notifications.dismissAllNotificationsAsync());
