const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: require.resolve("@spindrift/mobile/global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
});
