const { createHash } = require("node:crypto");
const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { getDefaultConfig } = require("expo/metro-config");

// Sentry's variant ties a bundle to its source map. Session replay is never used.
const config = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? getSentryExpoConfig(__dirname, { includeWebReplay: false })
  : getDefaultConfig(__dirname);
const { resolver, transformer } = config;

transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
resolver.sourceExts = [...resolver.sourceExts, "svg"];
// The wasm file is SQLite for the web build.
resolver.assetExts = [...resolver.assetExts.filter((ext) => ext !== "svg"), "wasm"];

// These settings are written into the code, so cached code is stale once one of them changes.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion = createHash("sha256").update(JSON.stringify(settings.sort())).digest("hex");

// Checked here because every phone build makes a bundle, and only Metro knows if it is a release.
const { getTransformOptions } = transformer;
transformer.getTransformOptions = (entries, options, ...rest) => {
  const address = process.env.EXPO_PUBLIC_SERVER_URL?.trim() ?? "";
  const wanted = options.dev ? /^https?:\/\/[^\s/?#]+\/*$/i : /^https:\/\/[^\s/?#]+\/*$/i;
  if (["android", "ios"].includes(options.platform) && !wanted.test(address)) {
    throw new Error(
      `Set EXPO_PUBLIC_SERVER_URL to the server's address, such as https://partners.example.com. ` +
        `Plain http is for development builds only. It is now "${address}".`,
    );
  }
  return getTransformOptions(entries, options, ...rest);
};

module.exports = config;
