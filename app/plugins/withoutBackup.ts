import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from "expo/config-plugins";

const EXCLUDED = ["root", "file", "database", "sharedpref"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED}
  </cloud-backup>
  <device-transfer>
${EXCLUDED}
  </device-transfer>
</data-extraction-rules>
`;

// expo-sqlite keeps its files in Documents/SQLite, which iCloud would copy.
const SWIFT = `    var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(noBackup)`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, "no_backup.xml"), RULES);
      return mod;
    },
  ]);

// From Android 12, `allowBackup` no longer stops a transfer to another phone.
const withRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    $["android:dataExtractionRules"] = "@xml/no_backup";
    return mod;
  });

const withExcludedFolder: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "no-backup",
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

/** The phone's database holds customers' details, so it never leaves the phone in a backup. */
const withoutBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRules, withExcludedFolder]);

export default withoutBackup;
