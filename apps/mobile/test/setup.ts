import "../src/i18n/i18n";

import { afterEach, jest } from "@jest/globals";
import { timeoutManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native";
import fc from "fast-check";
import { ScrollView } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Nothing is laid out under Jest, so FlashList gets a 400 x 900 window of items 100 high.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The mocked ScrollView has no native tag, and Reanimated warns when an animated ref lacks one.
jest.spyOn(ScrollView.prototype, "getScrollableNode").mockReturnValue(1);

// React's development build reads the clock for each fiber, and the preset's mock records every call.
performance.now = Date.now;
// React also captures a stack trace for each element. Jest raises V8's default of 10 frames to 100.
Error.stackTraceLimit = 10;

// The library's own cleanup yields to the event loop first, so timers update the tree outside `act`.
afterEach(cleanupAsync);

setUpTests();
// The cache's five-minute timers would keep the process alive after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
// A first render loads its modules lazily, which takes seconds with a cold transform cache.
configure({ asyncUtilTimeout: 30_000 });
fc.configureGlobal({ seed: 20270110 });
