const path = require("node:path");

const appConfig = require("@spindrift/mobile/tailwind.config");

module.exports = {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, "../fakes/src/**/*.tsx")],
};
