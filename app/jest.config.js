const { SENTRY_STAND_IN, UNUSED_SENTRY } = require("./plugins/unusedSentry");

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Only the top level may have these.
  delete preset.watchPlugins;
  return {
    ...preset,
    // Vitest runs the `.test.ts` files, which need no React Native.
    testMatch: ["<rootDir>/native-tests/**/*.test.tsx"],
    modulePathIgnorePatterns: ["<rootDir>/(android|ios|dist)/"],
    setupFiles: [...preset.setupFiles, "<rootDir>/native-tests/phone/install.ts"],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/native-tests/phone/Icon.tsx",
      [UNUSED_SENTRY]: SENTRY_STAND_IN,
      ...preset.moduleNameMapper,
    },
    // The last two are published only as ES modules.
    transformIgnorePatterns: [
      "/node_modules/(?!(@?expo|@?react-native|@react-navigation|@sentry|@shopify|standard-navigation|p-limit|yocto-queue))",
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

// Leaves Node's own fetch in place of Expo's native one, so that tests reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

module.exports = { projects: ["android", "ios"].map(project), testTimeout: 300_000 };
