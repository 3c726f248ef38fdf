const { createHash } = require("node:crypto");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { resolver, transformer } = config;

transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
resolver.sourceExts = [...resolver.sourceExts, "svg"];
// The wasm file is SQLite for the web build.
resolver.assetExts = [...resolver.assetExts.filter((ext) => ext !== "svg"), "wasm"];

// These settings are written into the code, so cached code is stale once one of them changes.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion = createHash("sha256").update(JSON.stringify(settings.sort())).digest("hex");

module.exports = config;
