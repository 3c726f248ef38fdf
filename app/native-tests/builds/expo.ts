import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const APP = fileURLToPath(new URL("../..", import.meta.url));
const CLI = createRequire(join(APP, "package.json")).resolve("expo/bin/cli");
const OWN_SETTING = /^(EXPO_|APP_|APPLE_|GOOGLE_MAPS_|SENTRY_|NODE_ENV$)/;

/** With every optional part switched on. Nothing here is ever contacted. */
export const RELEASE = {
  EXPO_PUBLIC_SERVER_URL: "https://partners.example.com",
  EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.example.com/1",
  GOOGLE_MAPS_ANDROID_KEY: "sample-android-key",
  GOOGLE_MAPS_IOS_KEY: "sample-ios-key",
  APP_ID: "com.example.partner",
  APP_BUILD_NUMBER: "7",
};

/** Runs Expo with these settings and none of the developer's own. */
export function expo(args: string[], settings: Record<string, string>, cwd = APP) {
  const inherited = Object.entries(process.env).filter(([name]) => !OWN_SETTING.test(name));
  const quiet = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", CI: "1" };
  const env = { ...Object.fromEntries(inherited), ...quiet, ...settings };
  return promisify(execFile)(process.execPath, [CLI, ...args], { cwd, env });
}
