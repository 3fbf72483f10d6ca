import { expect, it } from "vitest";

import { findDevelopmentSources } from "./development-sources";

it.each([
  "/dev/fakes/src/clock.ts",
  "/apps/mobile/test/setup.ts",
  "/packages/domain/src/bag/bag.test.ts",
])("finds %s", (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

it.each(["/apps/mobile/src/App.tsx", "/node_modules/some-library/dev/index.js"])(
  "accepts %s",
  (source) => {
    expect(findDevelopmentSources([source])).toEqual([]);
  },
);
