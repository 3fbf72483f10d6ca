const path = require("node:path");

const tokens = require("@spindrift/theme/tokens.json");

function mapTokens(group, getValue) {
  return Object.fromEntries(
    Object.keys(group).map((name) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      getValue(name),
    ]),
  );
}

module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: {
        // ThemeScope sets these variables.
        ...mapTokens(tokens.light, (name) => `rgb(var(--${name.toLowerCase()}) / <alpha-value>)`),
        ...mapTokens(tokens.fixed, (name) => tokens.fixed[name]),
      },
      fontFamily: mapTokens(tokens.fonts, (name) => [tokens.fonts[name]]),
      borderRadius: { panel: "20px" },
    },
  },
};
