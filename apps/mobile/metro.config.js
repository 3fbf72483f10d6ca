const path = require("node:path");

const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withNativeWind } = require("nativewind/metro");

// Expo's default configuration, with the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
});
