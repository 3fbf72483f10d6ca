// The app's Babel configuration, with each import inside a library loaded on first use. A test then
// transforms and evaluates only the parts of a library that it reaches.
module.exports = {
  extends: "../babel.config.js",
  inputSourceMap: false,
  overrides: [
    {
      test: /\/node_modules\//,
      presets: [["babel-preset-expo", { jsxImportSource: "nativewind", lazyImports: () => true }]],
    },
  ],
};
