// The device's time zone in every test. Workers inherit it.
process.env.TZ = "UTC";
// test/setup.ts unmounts instead.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "@sentry",
  "@shopify/flash-list",
  "standard-navigation",
  "uuid",
];

// Files of those packages that are plain CommonJS already.
const COMPILED_PATHS = [
  "/node_modules/[^/]+/lib/commonjs/.*\\.js$",
  "/node_modules/react-native-css-interop/dist/runtime/",
  "/node_modules/react-native/Libraries/Renderer/implementations/",
];

// The code that differs by platform. Only its tests also run as Android.
const PLATFORM_DIRECTORIES = ["src/adapters", "src/components", "src/features/bag/reveal"];

function createProject(platform, testRoots) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testRoots.map((testRoot) => `<rootDir>/${testRoot}/**/*.test.{ts,tsx}`),
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: `${__dirname}/test/babel.config.js`,
          caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")})/)`,
      ...COMPILED_PATHS,
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/emptyStylesheet.js",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

module.exports = {
  projects: [createProject("ios", ["src"]), createProject("android", PLATFORM_DIRECTORIES)],
  // The default is one worker on two cores.
  maxWorkers: "100%",
  testTimeout: 120_000,
  // A worker keeps memory from every app that it has rendered.
  workerIdleMemoryLimit: "1GB",
};
