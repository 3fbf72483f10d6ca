import "../src/i18n/i18n";

import { jest } from "@jest/globals";
import fc from "fast-check";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

setUpTests();
fc.configureGlobal({ seed: 20270110 });
