import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { APP_SCHEME } from "core/api/common";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { APP, expo, RELEASE } from "./expo";

const require = createRequire(join(APP, "package.json"));
const { XML } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const root = mkdtempSync(join(tmpdir(), "prebuild-"));
symlinkSync(join(APP, "../node_modules"), join(root, "node_modules"), "junction");
afterAll(() => rmSync(root, { recursive: true, force: true }));

/** Generates the native projects in a copy, so that a developer's own are left alone. */
async function prebuild(name, settings) {
  const folder = join(root, name);
  for (const path of ["app.config.ts", "package.json", "assets", "i18n/native", "plugins"]) {
    cpSync(join(APP, path), join(folder, path), { recursive: true });
  }
  await expo(["prebuild", "--no-install"], settings, folder);
  const read = (path) => readFileSync(join(folder, path), "utf8");
  const { manifest } = await XML.parseXMLAsync(read("android/app/src/main/AndroidManifest.xml"));
  const ios = (path) => read(`ios/ServicePartner/${path}`);
  return {
    read,
    ios,
    manifest,
    info: plist.parse(ios("Info.plist")),
    privacy: plist.parse(ios("PrivacyInfo.xcprivacy")),
  };
}

const permissionsIn = (manifest, removed) =>
  (manifest["uses-permission"] ?? [])
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

async function librariesPermissions() {
  const { packages } = JSON.parse(readFileSync(join(APP, "../package-lock.json"), "utf8"));
  const files = Object.keys(packages)
    .map((folder) => join(APP, "..", folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  const parsed = await Promise.all(files.map((path) => XML.readXMLAsync({ path })));
  return parsed.flatMap(({ manifest }) => permissionsIn(manifest ?? {}, false));
}

const collectedTypes = ({ privacy }) =>
  privacy.NSPrivacyCollectedDataTypes.map((data) =>
    data.NSPrivacyCollectedDataType.replace("NSPrivacyCollectedDataType", ""),
  );

let release;
beforeAll(async () => {
  release = await prebuild("release", RELEASE);
});

describe("Android", () => {
  const MAIN_APPLICATION = "android/app/src/main/java/com/example/partner/MainApplication.kt";

  test("asks for the permissions that it uses and no others, counting its libraries'", async () => {
    const fromLibraries = await librariesPermissions();
    expect(fromLibraries).toContain("WRITE_EXTERNAL_STORAGE");
    const removed = permissionsIn(release.manifest, true);
    const asked = new Set([...permissionsIn(release.manifest, false), ...fromLibraries]);
    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
    expect(removed).toContain("com.google.android.gms.permission.AD_ID");
  });

  test("speaks only HTTP/1.1, from before React Native makes its client", () => {
    expect(release.read(MAIN_APPLICATION)).toMatch(
      /protocols\(listOf\(okhttp3.Protocol.HTTP_1_1\)\)[^]*setOkHttpClientFactory[^]*loadReactNative\(this\)/,
    );
  });

  test("needs Android 8, the first with a foreground service for location", () => {
    expect(release.read("android/gradle.properties")).toContain("android.minSdkVersion=26");
  });

  test("has no part that could start Firebase or receive a push", () => {
    const { provider, receiver, service } = release.manifest.application[0];
    const parts = [...provider, ...receiver, ...service].map(({ $ }) => $);
    const firebase = parts.filter((part) => /firebase/i.test(part["android:name"]));
    expect(firebase.map((part) => part["tools:node"])).toEqual(Array(5).fill("remove"));
    const removed = permissionsIn(release.manifest, true);
    expect(removed).toContain("com.google.android.c2dm.permission.RECEIVE");
    expect(release.read("android/app/build.gradle")).not.toContain("google-services");
  });

  test("allows no backup, no transfer to another phone and no plain http", () => {
    const { $ } = release.manifest.application[0];
    expect($["android:allowBackup"]).toBe("false");
    expect($["android:usesCleartextTraffic"]).toBeUndefined();
    const rules = $["android:dataExtractionRules"].replace("@", "android/app/src/main/res/");
    expect(release.read(`${rules}.xml`)).toMatch(/<device-transfer>\s*<exclude domain="root"/);
  });

  test("has the sign-in scheme, the Maps key, the id, the build number and both fonts", () => {
    const manifest = release.read("android/app/src/main/AndroidManifest.xml");
    expect(manifest).toContain(`android:scheme="${APP_SCHEME}"`);
    expect(manifest).toContain('geo.API_KEY" android:value="sample-android-key"');
    expect(release.read("android/app/build.gradle")).toMatch(
      /applicationId 'com.example.partner'[^]*versionCode 7\b/,
    );
    expect(release.read(MAIN_APPLICATION)).toMatch(/"Montserrat-Medium"[^]*"Montserrat-Bold"/);
  });
});

describe("iOS", () => {
  const EXPLAINED = [
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    // Apple refuses an upload that links the motion framework without it (ITMS-90683).
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ];

  test("explains each thing that its libraries can ask for, in both languages", () => {
    const keys = Object.keys(release.info).filter((key) => key.endsWith("UsageDescription"));
    expect(keys.sort()).toEqual(EXPLAINED);
    for (const key of EXPLAINED) {
      expect(release.ios("Supporting/en.lproj/InfoPlist.strings")).toContain(release.info[key]);
      expect(release.ios("Supporting/hi.lproj/InfoPlist.strings")).toMatch(
        new RegExp(`${key}"? = "\\p{Script=Devanagari}`, "u"),
      );
    }
  });

  test("runs in the background for location and sending only, with no push and no plain http", () => {
    expect(release.info.UIBackgroundModes).toEqual(["location", "processing"]);
    expect(release.info.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    expect(release.info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(release.ios("ServicePartner.entitlements")).not.toContain("<key>");
  });

  test("starts through a scene, as a build from Xcode 27 must", () => {
    const scenes = release.info.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName).toBeTruthy();
    expect(release.ios("AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
    expect(release.ios("AppDelegate.swift")).not.toContain("UIWindow(frame:");
  });

  test("has the sign-in scheme and the Maps key, and keeps the database out of backups", () => {
    expect(release.info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
    expect(release.ios("AppDelegate.swift")).toContain('provideAPIKey("sample-ios-key")');
    expect(release.ios("AppDelegate.swift")).toMatch(/"SQLite"[^]*isExcludedFromBackup = true/);
  });

  test("declares what the data-use statement lists, and nothing for tracking or advertising", () => {
    expect(release.privacy.NSPrivacyTracking).toBe(false);
    expect(collectedTypes(release)).toEqual(
      expect.arrayContaining(["Name", "PhoneNumber", "PreciseLocation", "PhotosorVideos"]),
    );
    for (const data of release.privacy.NSPrivacyCollectedDataTypes) {
      expect(data).toMatchObject({
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypeLinked: !data.NSPrivacyCollectedDataType.endsWith("CrashData"),
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      });
    }
  });
});

test("with no settings there is no Google map and no crash data", async () => {
  const plain = await prebuild("plain", {});
  expect(plain.read("android/app/src/main/AndroidManifest.xml")).not.toContain("geo.API_KEY");
  expect(plain.read("ios/Podfile")).not.toContain("react-native-maps/Google");
  expect(collectedTypes(plain)).not.toContain("CrashData");
  expect(collectedTypes(release)).toContain("CrashData");
});

test("a bad app id is refused by name", () =>
  expect(prebuild("bad", { APP_ID: "Service Partner" })).rejects.toThrow("APP_ID must look like"));
