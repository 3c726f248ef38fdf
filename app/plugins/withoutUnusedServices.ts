import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

/**
 * What libraries would merge into the manifest. expo-camera has Google Play download a barcode
 * scanner. expo-notifications brings Firebase Messaging, which without these can never start.
 */
const UNUSED_COMPONENTS = {
  "meta-data": ["com.google.mlkit.vision.DEPENDENCIES"],
  provider: ["com.google.firebase.provider.FirebaseInitProvider"],
  receiver: ["com.google.firebase.iid.FirebaseInstanceIdReceiver"],
  service: [
    "com.google.firebase.components.ComponentDiscoveryService",
    "com.google.firebase.messaging.FirebaseMessagingService",
    "expo.modules.notifications.service.ExpoFirebaseMessagingService",
  ],
};

type Components = Partial<Record<string, { $: Record<string, string | undefined> }[]>>;

const withoutComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application: object = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const components = application as Components;
    for (const [tag, names] of Object.entries(UNUSED_COMPONENTS)) {
      components[tag] = [
        ...(components[tag] ?? []).filter(({ $ }) => !names.includes($["android:name"] ?? "")),
        ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      ];
    }
    return mod;
  });

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

// expo-task-manager adds background fetch. Processing is the mode that sends unsent work.
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ["location", "processing"];
    return mod;
  });

/** List it first: a plugin's changes are made after those of the plugins below it. */
const withoutUnusedServices: ConfigPlugin = (config) =>
  withPlugins(config, [withoutComponents, withoutPush, withoutBackgroundFetch]);

export default withoutUnusedServices;
