import type { DataKind } from "core/notices/dataKinds";
import type { ConfigPlugin } from "expo/config-plugins";

/** Apple's names for each kind of data in the data-use statement (`core/notices`). */
const COLLECTED: Record<DataKind, string[]> = {
  details: ["Name", "PhoneNumber", "OtherDataTypes"],
  id_photo: ["PhotosorVideos"],
  sign_in: ["UserID"],
  location: ["PreciseLocation"],
  duty: ["ProductInteraction"],
  work: ["PhotosorVideos", "OtherUserContent"],
  pay: ["OtherFinancialInfo"],
  bank: ["PaymentInfo"],
  regular: ["ProductInteraction"],
  history: ["OtherDataTypes"],
  messages: ["ProductInteraction"],
};

/** Apple's reason codes, as the libraries' own manifests give them. */
const SYSTEM_CALLS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  SystemBootTime: ["35F9.1"],
};

const collected = (type: string, linked: boolean) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
});

const withPrivacyManifest: ConfigPlugin<{ crashReports: boolean }> = (config, props) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        ...[...new Set(Object.values(COLLECTED).flat())].map((type) => collected(type, true)),
        ...(props.crashReports ? [collected("CrashData", false)] : []),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(SYSTEM_CALLS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
});

export default withPrivacyManifest;
