const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Only the top level may have these.
  delete preset.watchPlugins;
  return {
    ...preset,
    // Vitest runs the `.test.ts` files, which need no React Native.
    testMatch: ["<rootDir>/native-tests/**/*.test.tsx"],
    testPathIgnorePatterns: platform === "android" ? [] : ["\\.android\\.test"],
    modulePathIgnorePatterns: ["<rootDir>/(android|ios|dist)/"],
    setupFiles: [...preset.setupFiles, "<rootDir>/native-tests/phone/install.ts"],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/native-tests/phone/Icon.tsx",
      ...preset.moduleNameMapper,
    },
    // The last three are published only as ES modules.
    transformIgnorePatterns: [
      "/node_modules/(?!(@?expo|@?react-native|@react-navigation|@sentry|@shopify|standard-navigation|p-limit|p-timeout|yocto-queue))",
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

// Leaves Node's own fetch in place of Expo's native one, so that tests reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

// No test is timed. The limit only ends one that hangs.
module.exports = {
  projects: ["android", "ios"].map(project),
  testTimeout: 900_000,
  maxWorkers: "100%",
};
