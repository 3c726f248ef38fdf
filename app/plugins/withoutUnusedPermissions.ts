import { AndroidConfig, type ConfigPlugin } from "expo/config-plugins";

/** What the template, a library or one of Google's dependencies would bring along. */
const UNUSED = [
  ...[
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "READ_MEDIA_VIDEO",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "WRITE_EXTERNAL_STORAGE",
  ].map((name) => `android.permission.${name}`),
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.google.android.gms.permission.AD_ID",
];

/** expo-notifications can draw a count on the app's icon, with a permission for each launcher. */
const ICON_BADGES = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const withoutUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, [...UNUSED, ...ICON_BADGES]);

export default withoutUnusedPermissions;
