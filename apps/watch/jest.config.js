module.exports = {
  preset: "jest-expo/android",
  testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    "/node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|expo[^/]*|@expo[^/]*|uuid)/)",
    "/node_modules/[^/]+/lib/commonjs/.*\\.js$",
  ],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
};
