const path = require("node:path");

const appConfig = require("@spindrift/mobile/tailwind.config");

module.exports = {
  ...appConfig,
  // The development server injects styles late, and in "media" mode NativeWind then throws. No
  // class uses `dark:`, so the mode changes no style.
  darkMode: "class",
  content: [...appConfig.content, path.join(__dirname, "../fakes/src/**/*.tsx")],
};
