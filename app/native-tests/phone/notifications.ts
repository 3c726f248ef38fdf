import { nativeModule } from "./process";
import { isAndroid, permission } from "./system";

export const notifications = { permission: permission(), channels: new Map(), shown: [] };

/** Calls that would tell a push service of the app. */
export const pushRegistrations = [];

export const notificationModules = {
  ExpoNotificationPermissionsModule: nativeModule("ExpoNotificationPermissionsModule", {
    getPermissionsAsync: () => notifications.permission.get(),
    requestPermissionsAsync: () => notifications.permission.request(),
  }),
  ExpoNotificationChannelManager: nativeModule("ExpoNotificationChannelManager", {
    setNotificationChannelAsync: (id, channel) => void notifications.channels.set(id, channel),
  }),
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationScheduler: nativeModule("ExpoNotificationScheduler", {
    scheduleNotificationAsync(id, content, trigger) {
      const channel = isAndroid ? notifications.channels.get(trigger?.channelId) : undefined;
      if (notifications.permission.status === "granted")
        notifications.shown.push({ ...content, channel });
      return id;
    },
  }),
  ExpoNotificationPresenter: nativeModule("ExpoNotificationPresenter", {
    dismissAllNotificationsAsync: () => void (notifications.shown = []),
  }),
  ExpoPushTokenManager: nativeModule("ExpoPushTokenManager", {
    getDevicePushTokenAsync: () => pushRegistrations.push("token"),
  }),
  NotificationsServerRegistrationModule: {
    getRegistrationInfoAsync: async () => null,
    setRegistrationInfoAsync: async () => pushRegistrations.push("server"),
  },
};
