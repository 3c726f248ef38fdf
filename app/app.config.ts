import type { ExpoConfig } from "expo/config";

export default {
  name: "Service Partner",
  slug: "service-partner",
  scheme: "partnerworkforce",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
} satisfies ExpoConfig;
