// The device's time zone in every test. Workers inherit it.
process.env.TZ = "UTC";

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "@sentry",
  "@shopify/flash-list",
  "nativewind",
  "standard-navigation",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: `${__dirname}/babel.config.js`,
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")})/)`],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/emptyStylesheet.js",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
  // A worker keeps memory from every app that it has rendered.
  workerIdleMemoryLimit: "1GB",
};
