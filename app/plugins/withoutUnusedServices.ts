import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

const SCANNER = "com.google.mlkit.vision.DEPENDENCIES";

// expo-camera's manifest has Google Play download a barcode scanner along with the app.
const withoutScanner: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, SCANNER);
    const removal = { "android:name": SCANNER, "tools:node": "remove" };
    (application["meta-data"] ??= []).push({ $: removal });
    return mod;
  });

// expo-task-manager adds background fetch.
const withLocationModeOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ["location"];
    return mod;
  });

const withoutUnusedServices: ConfigPlugin = (config) =>
  withPlugins(config, [withoutScanner, withLocationModeOnly]);

export default withoutUnusedServices;
