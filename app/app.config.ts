import { readdirSync } from "node:fs";
import { join, parse } from "node:path";
import type { ExpoConfig } from "expo/config";
import texts from "./i18n/native/en.json";

const { env } = process;

const GREEN = "#087A25";
const NAVY = "#0B1230";
const LANGUAGES = readdirSync(join(__dirname, "i18n/native")).map((file) => parse(file).name);

const APP_ID = env.APP_ID || "org.example.servicepartner";
const BUILD_NUMBER = env.APP_BUILD_NUMBER || "1";
if (!/^[a-z]\w*(\.[a-z]\w*)+$/i.test(APP_ID)) {
  throw new Error(`APP_ID must look like com.company.partner, and is "${APP_ID}".`);
}
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error(`APP_BUILD_NUMBER must be a whole number from 1, and is "${BUILD_NUMBER}".`);
}

const FONTS = [
  { family: "Montserrat-Medium", weight: 500, file: "500Medium/Montserrat_500Medium.ttf" },
  { family: "Montserrat-Bold", weight: 700, file: "700Bold/Montserrat_700Bold.ttf" },
].map((font) => ({ ...font, path: `@expo-google-fonts/montserrat/${font.file}` }));

// The plugin only uploads source maps, and fails a build that has nowhere to send them.
const sentryUpload: ExpoConfig["plugins"] = env.SENTRY_AUTH_TOKEN
  ? [["@sentry/react-native/expo", { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }]]
  : [];

export default {
  name: "Service Partner",
  slug: "service-partner",
  scheme: "partnerworkforce",
  version: "0.2.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: GREEN,
  locales: Object.fromEntries(LANGUAGES.map((tag) => [tag, `./i18n/native/${tag}.json`])),
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: GREEN,
    },
    permissions: [
      "ACCESS_NETWORK_STATE",
      // For urgent messages, and the notice that location is being shared.
      "POST_NOTIFICATIONS",
      // expo-task-manager schedules a lasting job for each fix, and crashes without this.
      "RECEIVE_BOOT_COMPLETED",
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: texts.ios,
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { baseUrl: "/app", reactCompiler: true },
  extra: {
    hasMapsKey: { android: !!env.GOOGLE_MAPS_ANDROID_KEY, ios: !!env.GOOGLE_MAPS_IOS_KEY },
  },
  plugins: [
    "./plugins/withoutUnusedServices.ts",
    "./plugins/withoutUnusedPermissions.ts",
    "./plugins/withoutBackup.ts",
    "./plugins/withoutHttp2.ts",
    ["./plugins/withPrivacyManifest.ts", { crashReports: !!env.EXPO_PUBLIC_SENTRY_DSN }],
    "expo-background-task",
    [
      "expo-build-properties",
      {
        // expo-location starts no foreground service before Android 8.
        android: { minSdkVersion: 26 },
        // A build from Xcode 27 does not launch without a scene manifest.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      "expo-camera",
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      "expo-font",
      {
        // iOS knows a font by the name inside its file, which is the same.
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: {
          fonts: FONTS.map(({ family, path, weight }) => ({
            fontFamily: family,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-location",
      {
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
        isIosBackgroundLocationEnabled: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // It always links the motion framework, and Apple refuses an upload with no text for that.
        motionUsagePermission: texts.ios.NSMotionUsageDescription,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: GREEN }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: GREEN,
        dark: { image: "./assets/splash.png", backgroundColor: NAVY },
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    ...sentryUpload,
  ],
} satisfies ExpoConfig;
